import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Scene } from './scene';

/** Returns the `scenes` export of every file in ./scenes, each named `<file>-<name>`. */
export function loadScenes(): Scene[] {
  const directory = path.join(__dirname, 'scenes');
  return readdirSync(directory).flatMap(fileName => {
    const { scenes }: { scenes: Scene[] } = require(
      path.join(directory, fileName),
    );
    return scenes.map(scene => ({
      ...scene,
      name: `${path.parse(fileName).name}-${scene.name}`,
    }));
  });
}

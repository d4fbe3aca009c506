/** `npm run check:native`: runs the steps of both release builds that need only Node. */
import { mkdirSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { checkAutolinking } from './native/checkAutolinking';
import { checkBundle } from './native/checkBundle';
import { PLATFORMS, runNode } from './native/runNode';

const outputDirectory = resolve('.cache/native');
rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });

runNode('react-native/scripts/generate-codegen-artifacts.js', [
  ...['--path', '.'],
  ...['--targetPlatform', 'all'],
  ...['--outputPath', join(outputDirectory, 'codegen')],
  // Otherwise React Native's own artifacts are written into node_modules.
  '--forceOutputPath',
]);
console.log('codegen: generated the Android and iOS sources');

for (const platform of PLATFORMS) {
  console.log(`${platform}: linked ${checkAutolinking(platform)} packages`);
  const megabytes = checkBundle(platform, outputDirectory) / 1e6;
  console.log(`${platform}: compiled ${megabytes.toFixed(1)} MB of bytecode`);
}

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { runNode, type NativePlatform } from './runNode';

interface ProjectConfig {
  dependencies: Record<
    string,
    { platforms: Partial<Record<NativePlatform, null>> }
  >;
}

const projectConfig: ProjectConfig = require('../../react-native.config');

function runAutolinking<Result>(command: string, platform: string): Result {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(runNode('expo/bin/autolinking', args));
}

function getLinkedPackages(platform: NativePlatform): Set<string> {
  const reactNativeConfig = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  const expoConfig = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return new Set([
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }) => packageName),
  ]);
}

function getNativeDependencies(platform: NativePlatform): string[] {
  return Object.keys(dependencies).filter(name => {
    const hasNativeCode = existsSync(
      join('node_modules', name, 'android/build.gradle'),
    );
    const isExcluded =
      projectConfig.dependencies[name]?.platforms[platform] === null;
    return hasNativeCode && !isExcluded;
  });
}

/** Checks that every dependency with native code is linked. Returns the number of linked packages. */
export function checkAutolinking(platform: NativePlatform): number {
  const linkedPackages = getLinkedPackages(platform);
  const unlinkedPackages = getNativeDependencies(platform).filter(
    name => !linkedPackages.has(name),
  );
  assert(
    unlinkedPackages.length === 0,
    `Autolinking for ${platform} omits ${unlinkedPackages.join(', ')}`,
  );
  return linkedPackages.size;
}

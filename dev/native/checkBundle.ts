import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { EMULATOR_PROJECT_ID } from '../emulators/settings';
import { getSampleEmail, SAMPLE_PASSWORD } from '../sample/logins';
import { findBundleViolations, type Bundle } from './findBundleViolations';
import { runNode, type NativePlatform } from './runNode';

/** The bundle is never run, so any value satisfies metro.config.js. */
const PLACEHOLDER_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
};

const SAMPLE_EMAIL_SUFFIX = getSampleEmail('');
const FORBIDDEN_STRINGS = [
  SAMPLE_EMAIL_SUFFIX,
  SAMPLE_PASSWORD,
  EMULATOR_PROJECT_ID,
];

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Runs the command that Gradle and Xcode run for a release build. */
function buildBundle(platform: NativePlatform, bundlePath: string): Bundle {
  const sourceMapPath = `${bundlePath}.map`;
  runNode(
    'expo/bin/cli',
    [
      'export:embed',
      ...['--platform', platform],
      ...['--dev', 'false'],
      ...['--minify', 'false'],
      ...['--entry-file', 'index.js'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', sourceMapPath],
    ],
    PLACEHOLDER_SETTINGS,
  );
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    code: readFileSync(bundlePath, 'utf8'),
    sources: sourceMap.sources.map(source => source.replace(/^\//, '')),
  };
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerManifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  const hermescPath = join(
    dirname(compilerManifestPath),
    'hermesc',
    HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin',
    'hermesc',
  );
  execFileSync(hermescPath, [
    ...['-O', '-w', '-emit-binary'],
    ...['-out', bytecodePath],
    bundlePath,
  ]);
}

/** Builds, inspects and compiles the release bundle. Returns the size of its bytecode in bytes. */
export function checkBundle(
  platform: NativePlatform,
  outputDirectory: string,
): number {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const bundle = buildBundle(platform, bundlePath);
  assert(
    bundle.sources.includes('index.js'),
    `The ${platform} source map has no index.js, so its paths are not relative to the project root`,
  );

  const violations = findBundleViolations(bundle, FORBIDDEN_STRINGS);
  assert(
    violations.length === 0,
    `The ${platform} release bundle contains ${violations.join(', ')}`,
  );

  const bytecodePath = join(outputDirectory, `${platform}.hbc`);
  compileBytecode(bundlePath, bytecodePath);
  return statSync(bytecodePath).size;
}

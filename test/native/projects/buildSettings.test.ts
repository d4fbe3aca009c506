import { spawnSync } from 'node:child_process';
import { join, resolve } from 'node:path';
import { createTemporaryDirectory, readText } from '../support/files';

function runCommand(command: string, args: string[], env: object, cwd = '.') {
  return spawnSync(command, args, {
    cwd,
    encoding: 'utf8',
    env: { PATH: process.env.PATH, ...env },
  });
}

describe('metro.config.js', () => {
  function loadConfig(env: object) {
    return runCommand(
      process.execPath,
      ['--print', 'require("./metro.config").cacheVersion'],
      env,
    );
  }

  it('loads for a debug build without any setting', () => {
    expect(loadConfig({ NODE_ENV: 'development' }).status).toBe(0);
  });

  it('names the missing setting of a release build', () => {
    const { status, stderr } = loadConfig({
      NODE_ENV: 'production',
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    });

    expect(status).toBe(1);
    expect(stderr).toContain(
      'A release build requires EXPO_PUBLIC_FIREBASE_API_KEY in .env',
    );
  });

  it('keys the cache of a release build by its settings', () => {
    const { stdout } = loadConfig({
      NODE_ENV: 'production',
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'staging-project',
      EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    });

    expect(stdout).toContain('staging-project');
  });
});

describe('printPublicSettings.js', () => {
  function getSettings(files: Record<string, string>, env = {}) {
    const { stdout } = runCommand(
      process.execPath,
      [resolve('android/printPublicSettings.js')],
      { NODE_ENV: 'production', ...env },
      createTemporaryDirectory(files),
    );
    return JSON.parse(stdout);
  }

  it('prints no setting without .env', () => {
    expect(getSettings({})).toEqual({});
  });

  it('prints only the public settings of .env', () => {
    const files = {
      '.env':
        'EXPO_PUBLIC_GOOGLE_MAPS_API_KEY="maps-key"\r\nPASSWORD=secret\r\n',
    };

    expect(getSettings(files)).toEqual({
      EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: 'maps-key',
    });
  });

  it('prefers the environment to .env', () => {
    const env = { EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: 'ci-key' };

    expect(
      getSettings({ '.env': 'EXPO_PUBLIC_GOOGLE_MAPS_API_KEY=maps-key' }, env),
    ).toEqual(env);
  });
});

describe('copy-crashlytics-config.sh', () => {
  const CONFIG_FILE = { 'GoogleService-Info.plist': '<plist/>' };
  const CRASHLYTICS_POD = { 'Pods/FirebaseCrashlytics/run': '' };

  function runBuildPhase(configuration: string, files: Record<string, string>) {
    const directory = createTemporaryDirectory(files);
    const result = runCommand('ios/scripts/copy-crashlytics-config.sh', [], {
      CONFIGURATION: configuration,
      SRCROOT: directory,
      PODS_ROOT: join(directory, 'Pods'),
      TARGET_BUILD_DIR: directory,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Mohona.app',
    });
    return { ...result, appDirectory: join(directory, 'Mohona.app') };
  }

  it('passes a debug build without the file', () => {
    expect(runBuildPhase('Debug', {}).status).toBe(0);
  });

  it('copies the file into the app', () => {
    const { appDirectory } = runBuildPhase('Release', {
      ...CONFIG_FILE,
      ...CRASHLYTICS_POD,
    });

    expect(readText(join(appDirectory, 'GoogleService-Info.plist'))).toBe(
      '<plist/>',
    );
  });

  it.each([
    ['Release', 'A release build requires ios/GoogleService-Info.plist', {}],
    ['Release', 'Run pod install after adding', CONFIG_FILE],
    ['Debug', 'Run pod install after removing', CRASHLYTICS_POD],
  ])('fails a %s build with "%s"', (configuration, expectedMessage, files) => {
    expect(runBuildPhase(configuration, files)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

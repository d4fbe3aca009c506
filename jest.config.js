// Far from Asia/Dhaka, so that any use of the device's time zone fails a test.
process.env.TZ = 'America/Los_Angeles';

function createNodeProject(name, options = {}) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: [`<rootDir>/test/${name}`],
    testMatch: ['**/*.test.ts'],
    transform: { '\\.ts$': '<rootDir>/test/jest/esbuildTransformer.js' },
    ...options,
  };
}

const emulatorSetup = {
  setupFiles: ['<rootDir>/dev/emulators/environment.ts'],
};

module.exports = {
  // The test files share one set of emulators, so they run one at a time.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 90_000,
  projects: [
    createNodeProject('domain'),
    createNodeProject('rules', emulatorSetup),
    createNodeProject('functions', {
      ...emulatorSetup,
      setupFilesAfterEnv: ['<rootDir>/test/jest/functionsSetup.ts'],
    }),
  ],
};

const nativeConfig = require('./test/native/jest.config');
const {
  nodeTransform,
  reactNativeTransform,
} = require('./test/jest/esbuildTransforms');

// Far from Asia/Dhaka, so that any use of the device's time zone fails a test.
process.env.TZ = 'America/Los_Angeles';

/** Each lookup of a global crosses Jest's sandbox boundary, unless the global is injected. */
const sandboxInjectedGlobals = ['Array', 'Math', 'Object', 'String'];

function createNodeProject(name, options = {}) {
  return {
    displayName: name,
    testEnvironment: 'node',
    sandboxInjectedGlobals,
    roots: [`<rootDir>/test/${name}`],
    testMatch: ['**/*.test.ts'],
    transform: nodeTransform,
    ...options,
  };
}

const emulatorSetup = {
  setupFiles: ['<rootDir>/dev/emulators/environment.ts'],
};

const acceptanceProject = {
  displayName: 'acceptance',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/acceptance'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/jest/acceptanceEnvironment.js',
  sandboxInjectedGlobals,
  resolver: '<rootDir>/test/jest/acceptanceResolver.js',
  transform: {
    '/test/fixtures/.+\\.ts$': '<rootDir>/test/jest/fixtureTransformer.js',
    ...reactNativeTransform,
    '\\.[jt]sx?$': 'babel-jest',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify|standard-navigation))',
  ],
  clearMocks: true,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/acceptanceSetup.ts'],
};

module.exports = {
  // The test files share one set of emulators, so they run one at a time.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  testSequencer: './test/jest/sequencer.js',
  testTimeout: 90_000,
  projects: [
    createNodeProject('domain'),
    createNodeProject('rules', emulatorSetup),
    createNodeProject('functions', {
      ...emulatorSetup,
      setupFilesAfterEnv: ['<rootDir>/test/jest/functionsSetup.ts'],
    }),
    acceptanceProject,
    createNodeProject('preview', emulatorSetup),
    createNodeProject('production', emulatorSetup),
    ...nativeConfig.projects,
  ],
};

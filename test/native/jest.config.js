const { resolve } = require('node:path');
const {
  nodeTransform,
  reactNativeTransform,
} = require('../jest/esbuildTransforms');

const rootDir = resolve(__dirname, '../..');

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  '@shopify',
];

/** Each test runs under both platforms' module resolution, unless it is named `*.<platform>.test.*`. */
function createProject(platform, otherPlatform) {
  return {
    displayName: `native-${platform}`,
    preset: `jest-expo/${platform}`,
    rootDir,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [
      '/test/native/projects/',
      `\\.${otherPlatform}\\.test\\.`,
    ],
    setupFiles: ['<rootDir>/test/native/support/mockLibraries.ts'],
    transform: reactNativeTransform,
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

/** Tests of the Gradle and Xcode projects and of the build scripts. */
const buildProject = {
  displayName: 'native-projects',
  rootDir,
  roots: ['<rootDir>/test/native/projects'],
  transform: nodeTransform,
};

module.exports = {
  projects: [
    buildProject,
    createProject('android', 'ios'),
    createProject('ios', 'android'),
  ],
};

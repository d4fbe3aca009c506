const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { register } = require('tsx/cjs/api');

const nodeLoader = register({ namespace: 'fixtures' });
const requireFixture = modulePath =>
  nodeLoader.require(modulePath, module.filename);

requireFixture('../../dev/emulators/environment.ts');

/**
 * firebase-admin cannot load under the React Native preset, so the modules in
 * test/fixtures are loaded here, in plain Node. See fixtureTransformer.js.
 */
module.exports = class AcceptanceEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.requireFixture = requireFixture;
    // WebChannel leaves a 45 s timer after closing, which must not keep the worker alive.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
  }
};

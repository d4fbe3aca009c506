const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

/** Selects the Firebase SDK's CommonJS browser builds, which use a phone's WebChannel transport. */
module.exports = (request, options) => {
  const isFirebase =
    /^@?firebase\//.test(request) && request !== '@firebase/auth';
  return resolveForReactNative(
    request,
    isFirebase
      ? { ...options, conditions: ['browser', 'require', 'default'] }
      : options,
  );
};

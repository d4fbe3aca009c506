const { existsSync } = require('node:fs');
const { join } = require('node:path');

// The Crashlytics pod adds a build phase that fails without this file.
const hasIosCrashlyticsConfig = existsSync(
  join(__dirname, 'ios/GoogleService-Info.plist'),
);
const UNLINKED_ON_IOS = { platforms: { ios: null } };

module.exports = {
  dependencies: hasIosCrashlyticsConfig
    ? {}
    : {
        '@react-native-firebase/app': UNLINKED_ON_IOS,
        '@react-native-firebase/crashlytics': UNLINKED_ON_IOS,
      },
};

const { getDefaultConfig } = require('expo/metro-config');

const REQUIRED_RELEASE_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
];

const config = getDefaultConfig(__dirname);

// Expo CLI sets NODE_ENV and loads .env before it reads this file.
if (process.env.NODE_ENV === 'production') {
  const missingNames = REQUIRED_RELEASE_SETTINGS.filter(
    name => !process.env[name],
  );
  if (missingNames.length > 0) {
    throw new Error(
      `A release build requires ${missingNames.join(', ')} in .env. See docs/phone.md.`,
    );
  }
  // A release bundle inlines the settings, so a cached module must not outlive their values.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) =>
      name.startsWith('EXPO_PUBLIC_'),
    ),
  );
}

module.exports = config;

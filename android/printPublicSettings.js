// Prints the EXPO_PUBLIC_ variables as JSON for Gradle. It loads them as the bundler does,
// from the environment and the working directory's .env files for NODE_ENV.
const { loadProjectEnv } = require('@expo/env');

loadProjectEnv(process.cwd(), { silent: true });

const publicEntries = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
console.log(JSON.stringify(Object.fromEntries(publicEntries)));

// Installs Expo's fetch and URL globals before any other module reads them.
import 'expo';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createAuthPersistence } from './src/platform/native/authPersistence';
import { getBuildSettings } from './src/platform/native/buildSettings';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { createFirebaseClients } from './src/services/firebaseClients';

const { firebaseOptions, forceLongPolling } = getBuildSettings();

const adapters = createNativeAdapters();
const clients = createFirebaseClients({
  options: firebaseOptions,
  authPersistence: createAuthPersistence(),
  forceLongPolling,
});

function Root() {
  return <App adapters={adapters} clients={clients} />;
}

AppRegistry.registerComponent(appName, () => Root);

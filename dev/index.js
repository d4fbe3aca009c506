// The entry point of both debug builds. It differs from ../index.js only in its backend.
import 'expo';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createAuthPersistence } from '../src/platform/native/authPersistence';
import { createNativeAdapters } from '../src/platform/native/createNativeAdapters';
import { createEmulatorClients } from './emulators/clients';
import { getPorts } from './emulators/settings';

// The Firebase emulators run on the machine whose Metro served this bundle.
const { scriptURL } = NativeModules.SourceCode.getConstants();

const adapters = createNativeAdapters();
const clients = createEmulatorClients({
  host: new URL(scriptURL).hostname,
  ports: getPorts(0),
  authPersistence: createAuthPersistence(),
});

function Root() {
  return <App adapters={adapters} clients={clients} />;
}

AppRegistry.registerComponent(appName, () => Root);

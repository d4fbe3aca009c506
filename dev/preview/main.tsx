/** The browser preview's entry point: fake adapters and the emulators. */
import { deleteApp } from 'firebase/app';
import {
  browserLocalPersistence,
  inMemoryPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type {
  KeyValueStorage,
  PlatformAdapters,
} from '../../src/platform/types';
import { createEmulatorClients, flushUnsubscribes } from '../emulators/clients';
import { getPorts } from '../emulators/settings';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeDevice, setConnected } from '../fakes/fakeDevice';
import { browserDatePicker, browserPhotos } from './browserPickers';
import type { PreviewSetup } from './previewSetup';
import { emulateTextScale } from './textScale';

/** Defined by dev/preview/server.ts. */
declare const PORT_OFFSET: number;

const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** Renders the app and resolves a function that stops it. A scene's app keeps all state in memory. */
async function startApp(setup?: PreviewSetup): Promise<() => void> {
  const device = createFakeDevice({
    isConnected: navigator.onLine,
    ...setup?.device,
  });
  device.storage = new Map(Object.entries(setup?.storageItems ?? {}));
  window.ononline = () => setConnected(device, true);
  window.onoffline = () => setConnected(device, false);

  const adapters: PlatformAdapters = {
    ...createFakeAdapters(device),
    ...(!setup && {
      datePicker: browserDatePicker,
      photos: browserPhotos,
      storage: browserStorage,
    }),
    crashReporter: { recordError: error => window.reportError(error) },
  };
  const clients = createEmulatorClients({
    host: '127.0.0.1',
    ports: getPorts(PORT_OFFSET),
    appName: setup && crypto.randomUUID(),
    authPersistence: setup ? inMemoryPersistence : browserLocalPersistence,
  });
  if (setup?.login) {
    await signInWithEmailAndPassword(
      clients.auth,
      setup.login.email,
      setup.login.password,
    );
  }

  const root = createRoot(document.getElementById('root')!);
  root.render(<App adapters={adapters} clients={clients} />);
  return () => {
    root.unmount();
    void flushUnsubscribes(clients).then(() => deleteApp(clients.app));
  };
}

let runningApp = startApp();

window.emulateTextScale = emulateTextScale;
window.restartPreview = async setup => {
  await runningApp.then(stopApp => stopApp(), console.error);
  history.replaceState(null, '', `/${setup.path}`);
  runningApp = startApp(setup);
  await runningApp;
};

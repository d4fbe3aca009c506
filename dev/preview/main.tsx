/** The browser preview's entry point: fake adapters and the emulators. */
import {
  browserLocalPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { PlatformAdapters } from '../../src/platform/types';
import { createEmulatorClients } from '../emulators/clients';
import { getPorts } from '../emulators/settings';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeDevice, setConnected } from '../fakes/fakeDevice';
import { browserDatePicker, browserPhotos } from './browserPickers';

/** Defined by dev/preview/server.ts. */
declare const PORT_OFFSET: number;

async function startPreview() {
  const setup = window.previewSetup;
  const device = createFakeDevice({
    isConnected: navigator.onLine,
    ...setup?.device,
  });
  window.addEventListener('online', () => setConnected(device, true));
  window.addEventListener('offline', () => setConnected(device, false));

  const adapters: PlatformAdapters = {
    ...createFakeAdapters(device),
    // A scene answers the pickers from the device's queues.
    ...(!setup && { datePicker: browserDatePicker, photos: browserPhotos }),
    crashReporter: { recordError: error => window.reportError(error) },
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
  };
  const clients = createEmulatorClients({
    host: '127.0.0.1',
    ports: getPorts(PORT_OFFSET),
    authPersistence: browserLocalPersistence,
  });
  if (setup?.login) {
    await signInWithEmailAndPassword(
      clients.auth,
      setup.login.email,
      setup.login.password,
    );
  }
  createRoot(document.getElementById('root')!).render(
    <App adapters={adapters} clients={clients} />,
  );
}

void startPreview();

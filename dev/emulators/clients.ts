import { connectAuthEmulator } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDocFromServer,
} from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../src/domain/callables/contract';
import {
  createFirebaseClients,
  type FirebaseClients,
  type FirebaseSettings,
} from '../../src/services/firebaseClients';
import { EMULATOR_PROJECT_ID, type Ports } from './settings';

interface EmulatorSettings extends Omit<FirebaseSettings, 'options'> {
  host: string;
  ports: Ports;
}

export function createEmulatorClients({
  host,
  ports,
  ...settings
}: EmulatorSettings): FirebaseClients {
  const clients = createFirebaseClients({
    ...settings,
    options: { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' },
  });
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return {
    ...clients,
    functionsOrigin: `http://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}

/**
 * Resolves once the emulator has received every earlier unsubscribe. Call it before
 * `deleteApp`: the emulator keeps a closed connection's listeners and reruns each on
 * every write to its collection. The rules refuse this read, so it leaves no listener.
 */
export async function flushUnsubscribes({
  firestore,
}: FirebaseClients): Promise<void> {
  await Promise.allSettled([
    getDocFromServer(doc(firestore, 'unreadable/document')),
  ]);
}

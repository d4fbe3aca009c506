import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { FirebaseClients } from './firebaseClients';

/** Makes reads fail at once while offline, and skips the SDK's backoff on reconnection. */
export function setFirestoreConnected(
  { firestore }: FirebaseClients,
  isConnected: boolean,
): Promise<void> {
  return isConnected ? enableNetwork(firestore) : disableNetwork(firestore);
}

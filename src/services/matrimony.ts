import { doc } from 'firebase/firestore';
import type { MatrimonyProfile } from '../domain/matrimony/profile';
import type { Unsubscribe } from '../platform/types';
import type { FirebaseClients } from './firebaseClients';
import { subscribeToDocument, type Observer } from './subscriptions';

export function subscribeToMatrimonyProfile(
  { firestore }: FirebaseClients,
  uid: string,
  observer: Observer<MatrimonyProfile | null>,
): Unsubscribe {
  return subscribeToDocument(
    doc(firestore, 'matrimonyProfiles', uid),
    observer,
  );
}

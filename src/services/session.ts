import { onAuthStateChanged } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import type { User } from '../domain/accounts/user';
import type { Unsubscribe } from '../platform/types';
import type { FirebaseClients } from './firebaseClients';
import { subscribeToDocument, type Observer } from './subscriptions';

export function subscribeToUid(
  { auth }: FirebaseClients,
  listener: (uid: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, authUser => listener(authUser?.uid ?? null));
}

export function subscribeToUser(
  { firestore }: FirebaseClients,
  uid: string,
  observer: Observer<User | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'users', uid), observer);
}

import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import type { DonorProfile } from '../domain/blood/donor';
import { toDocumentData } from '../domain/documents/timestamps';
import type { Unsubscribe } from '../platform/types';
import { awaitRequest } from './errors';
import type { FirebaseClients } from './firebaseClients';
import { subscribeToDocument, type Observer } from './subscriptions';

function getProfileReference({ firestore }: FirebaseClients, uid: string) {
  return doc(firestore, 'donorProfiles', uid);
}

export function subscribeToDonorProfile(
  clients: FirebaseClients,
  uid: string,
  observer: Observer<DonorProfile | null>,
): Unsubscribe {
  return subscribeToDocument(getProfileReference(clients, uid), observer);
}

export function saveDonorProfile(
  clients: FirebaseClients,
  profile: DonorProfile,
): Promise<void> {
  return awaitRequest(
    setDoc(
      getProfileReference(clients, profile.userId),
      toDocumentData(profile),
    ),
  );
}

export function updateDonorProfile(
  clients: FirebaseClients,
  { userId, ...changes }: Pick<DonorProfile, 'userId'> & Partial<DonorProfile>,
): Promise<void> {
  return awaitRequest(
    updateDoc(getProfileReference(clients, userId), toDocumentData(changes)),
  );
}

export function deleteDonorProfile(
  clients: FirebaseClients,
  uid: string,
): Promise<void> {
  return awaitRequest(deleteDoc(getProfileReference(clients, uid)));
}

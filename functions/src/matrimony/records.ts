import { Filter, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/callables/AppError';
import type { MatrimonyProfile } from '../../../src/domain/matrimony/profile';
import { db } from '../core/admin';
import { toRecord, toRecords } from '../core/documents';
import { createScopedId } from '../core/hashes';

export const profileCollection = db.collection('matrimonyProfiles');
export const interestCollection = db.collection('interests');

export function getInterestReference(fromId: string, toId: string) {
  return interestCollection.doc(createScopedId(fromId, toId));
}

/** Matches the account's interests in both directions. */
export function createInterestQuery(uid: string) {
  return interestCollection.where(
    Filter.or(
      Filter.where('fromId', '==', uid),
      Filter.where('toId', '==', uid),
    ),
  );
}

export async function readProfile(
  transaction: Transaction,
  uid: string,
): Promise<MatrimonyProfile | null> {
  return toRecord(await transaction.get(profileCollection.doc(uid)));
}

export async function requireOwnProfile(
  transaction: Transaction,
  uid: string,
): Promise<MatrimonyProfile> {
  const profile = await readProfile(transaction, uid);
  if (!profile) {
    throw new AppError(
      'matrimony.profileRequired',
      'caller has no matrimony profile',
    );
  }
  return profile;
}

export async function findProfileByPublicId(
  transaction: Transaction,
  publicId: string,
): Promise<MatrimonyProfile | null> {
  const snapshot = await transaction.get(
    profileCollection.where('publicId', '==', publicId).limit(1),
  );
  return toRecords<MatrimonyProfile>(snapshot)[0] ?? null;
}

import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/accounts/user';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { RETENTION_MS } from '../../../src/domain/moderation/report';
import type { Suspension } from '../../../src/domain/suspension/suspension';
import { db } from '../core/admin';
import { toRecord, toRecords } from '../core/documents';
import { createKeyedHash } from '../core/hashes';

export const suspensionCollection = db.collection('suspensions');

type Account = Pick<User, 'id' | 'name' | 'phone'>;

function getSuspensionReference(phoneOrUid: string) {
  return suspensionCollection.doc(createKeyedHash('suspension', phoneOrUid));
}

export function querySuspensions(uid: string) {
  return suspensionCollection.where('userId', '==', uid);
}

export function addSuspension(
  transaction: Transaction,
  account: Account,
  fields: Pick<Suspension, 'reason' | 'pendingHook'>,
  now: number,
): void {
  const reference = getSuspensionReference(account.phone ?? account.id);
  const suspension: Suspension = {
    ...fields,
    id: reference.id,
    userId: account.id,
    name: account.name,
    createdAt: now,
  };
  transaction.set(reference, toDocumentData(suspension));
}

export async function isPhoneSuspended(
  transaction: Transaction,
  phone: string,
  now: number,
): Promise<boolean> {
  const suspension = toRecord<{ expiresAt?: number }>(
    await transaction.get(getSuspensionReference(phone)),
  );
  return suspension !== null && now < (suspension.expiresAt ?? Infinity);
}

/**
 * Passes the suspension of a deleted account on to a new `account` with the same
 * phone. When it resolves true, the caller creates the account as suspended.
 */
export async function inheritSuspension(
  transaction: Transaction,
  account: Account,
  now: number,
): Promise<boolean> {
  const isSuspended =
    account.phone !== null &&
    (await isPhoneSuspended(transaction, account.phone, now));
  if (isSuspended) {
    addSuspension(transaction, account, { reason: '', pendingHook: null }, now);
  }
  return isSuspended;
}

/** Reduces the suspension of a deleted account to the keyed hash of its phone. */
export async function purgeSuspension(uid: string, now: number): Promise<void> {
  const suspensions = toRecords<Suspension>(await querySuspensions(uid).get());
  for (const { id, pendingHook } of suspensions) {
    const reference = suspensionCollection.doc(id);
    const isKeyedByUid = id === getSuspensionReference(uid).id;
    if (isKeyedByUid || pendingHook === 'restore') {
      await reference.delete();
    } else {
      await reference.set(toDocumentData({ expiresAt: now + RETENTION_MS }));
    }
  }
}

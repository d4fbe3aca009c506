import type { User } from '../../../src/domain/accounts/user';
import { deleteAccountContract } from '../../../src/domain/deletion/contracts';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { queryPhonesByUid } from '../accounts/phoneIndex';
import { ignoreMissingAuthUser, userCollection } from '../accounts/users';
import { auth, db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecord } from '../core/documents';
import { deactivateAccount } from './deactivateAccount';

/**
 * Sets the state that rules and callables refuse, and releases the number for a
 * new sign-up. Resolves false when `uid` has no user document.
 */
function markAccountDeleting(uid: string, now: number): Promise<boolean> {
  const reference = userCollection.doc(uid);
  return db.runTransaction(async transaction => {
    const user = toRecord<User>(await transaction.get(reference));
    const phoneEntries = await transaction.get(queryPhonesByUid(uid));
    phoneEntries.forEach(entry => transaction.delete(entry.ref));
    if (user && user.accountState !== 'deleting') {
      transaction.update(
        reference,
        toDocumentData({ accountState: 'deleting', deletionRequestedAt: now }),
      );
    }
    return user !== null;
  });
}

export async function requestDeletion(uid: string, now: number): Promise<void> {
  const isRegistered = await markAccountDeleting(uid, now);
  if (isRegistered) {
    await deactivateAccount(uid, now);
  } else {
    await auth.deleteUser(uid).catch(ignoreMissingAuthUser);
  }
}

export const deleteAccount = defineCallable(
  deleteAccountContract,
  'token',
  async (_request, { caller, now }) => {
    await requestDeletion(caller.id, now);
    return {};
  },
);

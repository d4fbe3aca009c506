import type { Query } from 'firebase-admin/firestore';
import type { Suspension } from '../../../src/domain/suspension/suspension';
import { runAccountHooks } from '../accountHooks';
import { readUser } from '../core/access';
import { toRecords } from '../core/documents';
import { suspensionCollection } from './records';

async function runPendingHook(
  { id, userId, pendingHook }: Suspension,
  now: number,
): Promise<void> {
  const reference = suspensionCollection.doc(id);
  if (pendingHook === 'hide') {
    await runAccountHooks('hide', userId, now);
    await reference.update({ pendingHook: null });
  }
  if (pendingHook === 'restore') {
    // The content of an account that is being deleted stays hidden.
    if ((await readUser(userId))?.accountState === 'active') {
      await runAccountHooks('restore', userId, now);
    }
    await reference.delete();
  }
}

/** Hides or restores the content of each account in `suspensions` that still needs it. */
export async function runPendingHooks(
  suspensions: Query,
  now: number,
): Promise<void> {
  for (const suspension of toRecords<Suspension>(await suspensions.get())) {
    await runPendingHook(suspension, now);
  }
}

export function finishInterruptedSuspensions(now: number): Promise<void> {
  return runPendingHooks(
    suspensionCollection.where('pendingHook', '!=', null),
    now,
  );
}

import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import {
  restoreAccountContract,
  suspendAccountContract,
} from '../../../src/domain/suspension/contracts';
import type { Suspension } from '../../../src/domain/suspension/suspension';
import { userCollection } from '../accounts/users';
import { db } from '../core/admin';
import { addAuditEntry } from '../core/audit';
import { defineCallable } from '../core/callable';
import { requireRecord, toRecords } from '../core/documents';
import {
  queryOpenPersonReports,
  resolvePersonReport,
} from '../moderation/personReports';
import { runPendingHooks } from './pendingHooks';
import {
  addSuspension,
  querySuspensions,
  suspensionCollection,
} from './records';

async function readAccount(transaction: Transaction, uid: string) {
  const userReference = userCollection.doc(uid);
  const user = requireRecord<User>(await transaction.get(userReference));
  if (user.accountState === 'deleting') {
    throw new AppError('common.notFound', 'accountState is deleting');
  }
  return {
    userReference,
    user,
    suspension: toRecords<Suspension>(
      await transaction.get(querySuspensions(uid)),
    ).at(0),
  };
}

/** Prevents the `hide` and `restore` hooks of one account from running together. */
function assertHookFinished(
  suspension: Suspension | undefined,
  hookName: 'hide' | 'restore',
): void {
  if (suspension?.pendingHook === hookName) {
    throw new AppError(
      'moderation.accountUpdating',
      `account hook ${hookName} has not finished`,
    );
  }
}

export const suspendAccount = defineCallable(
  suspendAccountContract,
  'moderator',
  async ({ userId, reason }, { caller, now }) => {
    await db.runTransaction(async transaction => {
      const { userReference, user, suspension } = await readAccount(
        transaction,
        userId,
      );
      if (user.role !== 'resident') {
        throw new AppError(
          'moderation.staffAccount',
          `role must be resident, received ${user.role}`,
        );
      }
      assertHookFinished(suspension, 'restore');
      const reports = await transaction.get(queryOpenPersonReports(userId));
      reports.forEach(({ id }) => resolvePersonReport(transaction, id, now));
      if (suspension) {
        return;
      }
      transaction.update(userReference, { accountState: 'suspended' });
      addSuspension(transaction, user, { reason, pendingHook: 'hide' }, now);
      addAuditEntry(
        transaction,
        {
          moderatorId: caller.id,
          action: suspendAccountContract.name,
          targetPath: userReference.path,
        },
        now,
      );
    });
    await runPendingHooks(querySuspensions(userId), now);
    return null;
  },
);

export const restoreAccount = defineCallable(
  restoreAccountContract,
  'moderator',
  async ({ userId }, { caller, now }) => {
    await db.runTransaction(async transaction => {
      const { userReference, suspension } = await readAccount(
        transaction,
        userId,
      );
      assertHookFinished(suspension, 'hide');
      if (!suspension || suspension.pendingHook === 'restore') {
        return;
      }
      transaction.update(userReference, { accountState: 'active' });
      transaction.update(suspensionCollection.doc(suspension.id), {
        pendingHook: 'restore',
      });
      addAuditEntry(
        transaction,
        {
          moderatorId: caller.id,
          action: restoreAccountContract.name,
          targetPath: userReference.path,
        },
        now,
      );
    });
    await runPendingHooks(querySuspensions(userId), now);
    return null;
  },
);

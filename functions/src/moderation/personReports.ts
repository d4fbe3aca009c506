import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { dismissPersonReportContract } from '../../../src/domain/moderation/contracts';
import {
  RETENTION_MS,
  type PersonReport,
} from '../../../src/domain/moderation/report';
import { userCollection } from '../accounts/users';
import { db } from '../core/admin';
import { addAuditEntry } from '../core/audit';
import { defineCallable } from '../core/callable';
import { requireRecord, toRecord } from '../core/documents';
import { createKeyedHash } from '../core/hashes';
import { consumeQuota } from '../core/quotas';
import { REPORT_QUOTA } from './reportQuota';

export const personReportCollection = db.collection('personReports');

interface PersonReportInput extends Pick<
  PersonReport,
  'reportedUserId' | 'source' | 'reason' | 'content'
> {
  reporter: Pick<User, 'id'>;
  photoId?: string | null;
}

/**
 * Replaces the reporter's earlier report of the same person and source, so a
 * retry adds nothing. It reads and then writes, so call it after the
 * transaction's other reads and before its other writes.
 */
export async function addPersonReport(
  transaction: Transaction,
  { reporter, photoId = null, ...fields }: PersonReportInput,
  now: number,
): Promise<void> {
  const reference = personReportCollection.doc(
    createKeyedHash(reporter.id, fields.reportedUserId, fields.source),
  );
  const reportedUser = requireRecord<User>(
    await transaction.get(userCollection.doc(fields.reportedUserId)),
  );
  const previous = toRecord<PersonReport>(await transaction.get(reference));
  const isAlreadyOpen = previous?.status === 'open';
  if (!isAlreadyOpen) {
    await consumeQuota(transaction, REPORT_QUOTA, reporter.id, now);
  }
  const report: PersonReport = {
    ...fields,
    id: reference.id,
    reporterId: reporter.id,
    reportedName: reportedUser.name,
    photoId,
    status: 'open',
    createdAt: isAlreadyOpen ? previous.createdAt : now,
  };
  transaction.set(reference, toDocumentData(report));
}

export function queryOpenPersonReports(reportedUserId: string) {
  return personReportCollection
    .where('reportedUserId', '==', reportedUserId)
    .where('status', '==', 'open');
}

export function resolvePersonReport(
  transaction: Transaction,
  reportId: string,
  now: number,
): void {
  transaction.update(
    personReportCollection.doc(reportId),
    toDocumentData({ status: 'resolved', expiresAt: now + RETENTION_MS }),
  );
}

export const dismissPersonReport = defineCallable(
  dismissPersonReportContract,
  'moderator',
  ({ reportId }, { caller, now }) =>
    db.runTransaction(async transaction => {
      const report = requireRecord<PersonReport>(
        await transaction.get(personReportCollection.doc(reportId)),
      );
      if (report.reportedUserId === caller.id) {
        throw new AppError(
          'common.permissionDenied',
          'reportedUserId must not be the caller',
        );
      }
      if (report.status === 'open') {
        resolvePersonReport(transaction, reportId, now);
        addAuditEntry(
          transaction,
          {
            moderatorId: caller.id,
            action: dismissPersonReportContract.name,
            targetPath: `users/${report.reportedUserId}`,
          },
          now,
        );
      }
      return null;
    }),
);

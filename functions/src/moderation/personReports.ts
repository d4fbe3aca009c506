import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/accounts/user';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type { PersonReport } from '../../../src/domain/moderation/report';
import { db } from '../core/admin';
import { toRecord } from '../core/documents';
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
  const previous = toRecord<PersonReport>(await transaction.get(reference));
  const isAlreadyOpen = previous?.status === 'open';
  if (!isAlreadyOpen) {
    await consumeQuota(transaction, REPORT_QUOTA, reporter.id, now);
  }
  const report: PersonReport = {
    ...fields,
    id: reference.id,
    reporterId: reporter.id,
    photoId,
    status: 'open',
    createdAt: isAlreadyOpen ? previous.createdAt : now,
  };
  transaction.set(reference, toDocumentData(report));
}

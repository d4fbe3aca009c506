import type { Query } from 'firebase-admin/firestore';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { RETENTION_MS } from '../../../src/domain/moderation/report';
import { auditCollection } from '../core/audit';
import { deleteDocuments, readPages } from '../core/documents';
import { purgeSuspension } from '../suspension/records';
import { reportCollection } from './listingReports';
import { personReportCollection } from './personReports';

async function updateDocuments(query: Query, fields: object): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => batch.update(ref, toDocumentData(fields)));
    await batch.commit();
  }
}

export async function purgeModerationData(
  uid: string,
  now: number,
): Promise<void> {
  // The report's id still enforces one report per listing and phone.
  await updateDocuments(reportCollection.where('reporterId', '==', uid), {
    reporterId: null,
    reason: '',
    expiresAt: now + RETENTION_MS,
  });
  await deleteDocuments(reportCollection.where('listingOwnerId', '==', uid));
  await deleteDocuments(personReportCollection.where('reporterId', '==', uid));
  await deleteDocuments(
    personReportCollection.where('reportedUserId', '==', uid),
  );
  await updateDocuments(auditCollection.where('moderatorId', '==', uid), {
    moderatorId: null,
  });
  await updateDocuments(
    auditCollection.where('targetPath', '==', `users/${uid}`),
    {
      targetPath: null,
    },
  );
  await purgeSuspension(uid, now);
}

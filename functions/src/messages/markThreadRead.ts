import type { Query } from 'firebase-admin/firestore';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { markThreadReadContract } from '../../../src/domain/messages/contracts';
import { getThreadSide } from '../../../src/domain/messages/thread';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { readPages } from '../core/documents';
import { notificationCollection } from '../notifications/records';
import { getUnreadQuery, requireThread } from './records';
import { syncThread } from './syncThread';

async function updateDocuments(query: Query, fields: object): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = db.batch();
    page.forEach(({ ref }) => batch.update(ref, toDocumentData(fields)));
    await batch.commit();
  }
}

export const markThreadRead = defineCallable(
  markThreadReadContract,
  'account',
  async ({ threadId }, { caller, now }) => {
    const thread = await requireThread(threadId, caller);
    await updateDocuments(
      getUnreadQuery(threadId, getThreadSide(thread, caller.id)),
      { readAt: now },
    );
    await syncThread(threadId, now);
    await updateDocuments(
      notificationCollection
        .where('recipientId', '==', caller.id)
        .where('subjectId', '==', threadId)
        .where('seenAt', '==', null),
      { seenAt: now },
    );
    return {};
  },
);

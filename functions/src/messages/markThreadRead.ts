import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { markThreadReadContract } from '../../../src/domain/messages/contracts';
import { getThreadSide } from '../../../src/domain/messages/thread';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { readPages } from '../core/documents';
import { getUnreadQuery, requireThread } from './records';
import { syncThread } from './syncThread';

export const markThreadRead = defineCallable(
  markThreadReadContract,
  'registered',
  async ({ threadId }, { caller, now }) => {
    const thread = await requireThread(threadId, caller);
    const side = getThreadSide(thread, caller.id);
    const changes = toDocumentData({ readAt: now });
    for await (const page of readPages(getUnreadQuery(threadId, side))) {
      const batch = db.batch();
      page.forEach(({ ref }) => batch.update(ref, changes));
      await batch.commit();
    }
    await syncThread(threadId, now);
    return {};
  },
);

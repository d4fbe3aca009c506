import { reportPartnerContract } from '../../../src/domain/messages/contracts';
import type { Message } from '../../../src/domain/messages/message';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecords } from '../core/documents';
import { addPersonReport } from '../moderation/personReports';
import { getMessageCollection, requirePartner, requireThread } from './records';

const REPORTED_MESSAGE_COUNT = 10;

export const reportPartner = defineCallable(
  reportPartnerContract,
  'confirmedPhone',
  async ({ threadId, reason }, { caller, now }) => {
    const thread = await requireThread(threadId, caller);
    const partner = requirePartner(thread, caller.id);
    const latestMessages = toRecords<Message>(
      await getMessageCollection(threadId)
        .where('senderId', '==', partner.id)
        .orderBy('sentAt', 'desc')
        .limit(REPORTED_MESSAGE_COUNT)
        .get(),
    );
    await db.runTransaction(transaction =>
      addPersonReport(
        transaction,
        {
          reporter: caller,
          reportedUserId: partner.id,
          source: 'chat',
          reason,
          content: latestMessages.map(({ body }) => body).reverse(),
        },
        now,
      ),
    );
    return {};
  },
);

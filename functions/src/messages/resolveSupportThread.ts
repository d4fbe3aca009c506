import { resolveSupportThreadContract } from '../../../src/domain/messages/contracts';
import type { Message } from '../../../src/domain/messages/message';
import { defineCallable } from '../core/callable';
import { requireRecord } from '../core/documents';
import { getMessageCollection, requireThread } from './records';
import { syncThread } from './syncThread';

export const resolveSupportThread = defineCallable(
  resolveSupportThreadContract,
  'support',
  async ({ threadId, lastMessageId }, { caller, now }) => {
    await requireThread(threadId, caller);
    const { sentAt } = requireRecord<Message>(
      await getMessageCollection(threadId).doc(lastMessageId).get(),
    );
    const thread = await syncThread(threadId, now, {
      resolvedThroughAt: sentAt,
    });
    return { isResolved: thread?.supportStatus === 'resolved' };
  },
);

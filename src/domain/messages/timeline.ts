import { getDhakaDate } from '../time/dhakaTime';
import type { Message, ThreadSide } from './message';

/** A message from the listener. While `isPending`, its `sentAt` is the phone's estimate. */
export interface ListenedMessage extends Message {
  isPending: boolean;
}

/** A message that the phone keeps until the server confirms it. */
export interface OutboxMessage extends Pick<Message, 'id' | 'body' | 'sentAt'> {
  status: 'sending' | 'failed';
}

export type MessageStatus = OutboxMessage['status'] | 'sent' | 'read';

export interface TimelineItem extends Pick<Message, 'id' | 'body' | 'sentAt'> {
  /** Null for a message of the other side. */
  status: MessageStatus | null;
  isFirstOfDay: boolean;
}

function getMessageStatus(message: ListenedMessage): MessageStatus {
  if (message.isPending) {
    return 'sending';
  }
  return message.readAt === null ? 'sent' : 'read';
}

/** Returns what `viewerSide` sees, oldest first. `messages` is oldest first too. */
export function buildTimeline(
  messages: ListenedMessage[],
  outbox: OutboxMessage[],
  viewerSide: ThreadSide,
): TimelineItem[] {
  const listenedItems = messages
    .filter(
      ({ id, isPending }) => !isPending || !outbox.some(item => item.id === id),
    )
    .map(message => ({
      ...message,
      status:
        message.senderSide === viewerSide ? getMessageStatus(message) : null,
    }));
  const outboxItems = outbox.filter(
    ({ id }) => !listenedItems.some(item => item.id === id),
  );

  let latestDate = '';
  return [...listenedItems, ...outboxItems].map(
    ({ id, body, sentAt, status }) => {
      // A slow phone clock can date an unconfirmed message before its predecessor.
      const isFirstOfDay = getDhakaDate(sentAt) > latestDate;
      if (isFirstOfDay) {
        latestDate = getDhakaDate(sentAt);
      }
      return { id, body, sentAt, status, isFirstOfDay };
    },
  );
}

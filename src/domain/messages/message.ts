import { createTextSchema, MAX_LONG_TEXT_LENGTH } from '../validation/fields';

/** The resident opens a thread. The responder is the listing's owner, or any support agent. */
export const THREAD_SIDES = ['resident', 'responder'] as const;
export type ThreadSide = (typeof THREAD_SIDES)[number];

export const MESSAGE_PAGE_SIZE = 30;

export const messageBodySchema = createTextSchema(1, MAX_LONG_TEXT_LENGTH);

/** The document `threads/{threadId}/messages/{id}`. */
export interface Message {
  id: string;
  threadId: string;
  senderId: string;
  senderSide: ThreadSide;
  body: string;
  sentAt: number;
  readAt: number | null;
}

export function getOppositeSide(side: ThreadSide): ThreadSide {
  return side === 'resident' ? 'responder' : 'resident';
}

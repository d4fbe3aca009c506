import {
  buildTimeline,
  type ListenedMessage,
  type OutboxMessage,
} from '../../../src/domain/messages/timeline';
import { DAY_MS, toTimestamp } from '../../../src/domain/time/dhakaTime';

const MIDNIGHT = toTimestamp('2027-03-02');

function buildMessage(
  id: string,
  overrides: Partial<ListenedMessage> = {},
): ListenedMessage {
  return {
    id,
    threadId: 'thread',
    senderId: 'resident',
    senderSide: 'resident',
    body: id,
    sentAt: MIDNIGHT,
    readAt: null,
    isPending: false,
    ...overrides,
  };
}

function buildFailedMessage(id: string, sentAt = MIDNIGHT): OutboxMessage {
  return { id, body: id, sentAt, status: 'failed' };
}

it.each<[string | null, Partial<ListenedMessage>]>([
  ['sending', { isPending: true }],
  ['sent', {}],
  ['read', { readAt: MIDNIGHT }],
  [null, { senderSide: 'responder' }],
])('assigns status %s to a message with %j', (expectedStatus, fields) => {
  const [item] = buildTimeline([buildMessage('a', fields)], [], 'resident');

  expect(item.status).toBe(expectedStatus);
});

it('starts a new day at midnight in Dhaka', () => {
  const messages = [MIDNIGHT - 2, MIDNIGHT - 1, MIDNIGHT].map(sentAt =>
    buildMessage(String(sentAt), { sentAt }),
  );

  const timeline = buildTimeline(messages, [], 'resident');

  expect(timeline.map(item => item.isFirstOfDay)).toEqual([true, false, true]);
});

it('lists an outbox message last and in the same day when the phone clock is slow', () => {
  const timeline = buildTimeline(
    [buildMessage('confirmed')],
    [buildFailedMessage('unsent', MIDNIGHT - DAY_MS)],
    'resident',
  );

  expect(timeline.at(-1)).toMatchObject({ id: 'unsent', isFirstOfDay: false });
});

it('lists a timed-out write once, as failed, while it is pending', () => {
  const timeline = buildTimeline(
    [buildMessage('a', { isPending: true })],
    [buildFailedMessage('a')],
    'resident',
  );

  expect(timeline).toMatchObject([{ id: 'a', status: 'failed' }]);
});

it('lists a timed-out write once, as sent, after it commits', () => {
  const timeline = buildTimeline(
    [buildMessage('a')],
    [buildFailedMessage('a')],
    'resident',
  );

  expect(timeline).toMatchObject([{ id: 'a', status: 'sent' }]);
});

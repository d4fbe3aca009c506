import {
  getPresenceStatus,
  ONLINE_TIMEOUT_MS,
  TYPING_TIMEOUT_MS,
} from '../../../src/domain/messages/presence';

it.each([
  ['typing', true, TYPING_TIMEOUT_MS - 1],
  ['online', true, TYPING_TIMEOUT_MS],
  ['online', false, 0],
  ['online', false, ONLINE_TIMEOUT_MS - 1],
  ['offline', true, ONLINE_TIMEOUT_MS],
])(
  'returns %s when isTyping is %s and ageMs is %d',
  (expectedStatus, isTyping, ageMs) => {
    expect(getPresenceStatus(isTyping, ageMs)).toBe(expectedStatus);
  },
);

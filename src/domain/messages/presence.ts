import { SECOND_MS } from '../time/dhakaTime';
import type { ThreadSide } from './message';

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
/** Longer than two heartbeat intervals, so that one lost write changes nothing. */
export const ONLINE_TIMEOUT_MS = 75 * SECOND_MS;
export const TYPING_THROTTLE_MS = 3 * SECOND_MS;
export const TYPING_TIMEOUT_MS = 6 * SECOND_MS;

/** The documents `threads/{threadId}/presence/{userId}` and `agentPresence/{userId}`. */
export interface Presence {
  userId: string;
  side: ThreadSide;
  isTyping: boolean;
  updatedAt: number;
}

export type PresenceStatus = 'typing' | 'online' | 'offline';

/** `ageMs` is the time since the presence document was written. */
export function getPresenceStatus(
  isTyping: boolean,
  ageMs: number,
): PresenceStatus {
  if (isTyping && ageMs < TYPING_TIMEOUT_MS) {
    return 'typing';
  }
  return ageMs < ONLINE_TIMEOUT_MS ? 'online' : 'offline';
}

import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import {
  HEARTBEAT_INTERVAL_MS,
  TYPING_THROTTLE_MS,
} from '../../domain/messages/presence';
import type { PlatformAdapters, Unsubscribe } from '../../platform/types';
import type { FirebaseClients } from '../firebaseClients';
import { getPresenceCollection, type PresenceChannel } from './presence';

/** Presence expires by itself and each heartbeat rewrites it, so a failed write needs no retry. */
function ignoreWriteError() {}

export function createPresencePublisher(
  clients: FirebaseClients,
  channel: PresenceChannel,
  userId: string,
  clock: PlatformAdapters['clock'],
) {
  const reference = doc(getPresenceCollection(clients, channel), userId);
  let typingReportedAt: number | null = null;

  function hasRecentTypingReport(): boolean {
    return (
      typingReportedAt !== null &&
      clock.now() - typingReportedAt < TYPING_THROTTLE_MS
    );
  }

  function writePresence(): void {
    setDoc(reference, {
      userId,
      side: channel.side,
      isTyping: hasRecentTypingReport(),
      updatedAt: serverTimestamp(),
    }).catch(ignoreWriteError);
  }

  function startHeartbeat(): Unsubscribe {
    writePresence();
    const timer = setInterval(writePresence, HEARTBEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      deleteDoc(reference).catch(ignoreWriteError);
    };
  }

  /** Writes at most once per `TYPING_THROTTLE_MS` during typing, and once when it stops. */
  function reportTyping(isTyping: boolean): void {
    const isReported = isTyping
      ? hasRecentTypingReport()
      : typingReportedAt === null;
    if (!isReported) {
      typingReportedAt = isTyping ? clock.now() : null;
      writePresence();
    }
  }

  return { startHeartbeat, reportTyping };
}

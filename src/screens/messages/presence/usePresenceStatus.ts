import { useEffect, useState } from 'react';
import {
  getPresenceStatus,
  ONLINE_TIMEOUT_MS,
  TYPING_TIMEOUT_MS,
  type PresenceStatus,
} from '../../../domain/messages/presence';
import { useSubscription } from '../../../hooks/useSubscription';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import {
  subscribeToPresence,
  type PresenceChannel,
} from '../../../services/messages/presence';

/** Returns null while the status is unknown. A null `channel` reads nothing. */
export function usePresenceStatus(
  channel: PresenceChannel | null,
): PresenceStatus | null {
  const { clock } = usePlatformAdapters();
  const { data: presence, error } = useSubscription(
    subscribeToPresence,
    channel,
  );
  const [status, setStatus] = useState<PresenceStatus | null>(null);
  const { updatedAt, isTyping = false, isLiveUpdate } = presence ?? {};

  useEffect(() => {
    if (updatedAt === undefined) {
      return;
    }
    const ageMs = isLiveUpdate ? 0 : Math.max(0, clock.now() - updatedAt);
    setStatus(getPresenceStatus(isTyping, ageMs));
    const timers = [TYPING_TIMEOUT_MS, ONLINE_TIMEOUT_MS]
      .filter(timeoutMs => timeoutMs > ageMs)
      .map(timeoutMs =>
        setTimeout(
          () => setStatus(getPresenceStatus(isTyping, timeoutMs)),
          timeoutMs - ageMs,
        ),
      );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [clock, updatedAt, isTyping, isLiveUpdate]);

  if (error || presence === undefined) {
    return null;
  }
  return presence ? status : 'offline';
}

import { useEffect, useMemo } from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSession } from '../../../hooks/useSession';
import type { PresenceChannel } from '../../../services/messages/presence';
import { createPresencePublisher } from '../../../services/messages/presencePublisher';

/**
 * Shows the user as online in `channel` while the app is connected and in the
 * foreground. Returns the function that reports typing.
 */
export function useOwnPresence(channel: PresenceChannel | null) {
  const { clients, adapters } = useRuntime();
  const { uid } = useSession();
  const isForeground = useIsForeground();
  const isActive = useIsOnline() && isForeground;
  const { threadId = null, side } = channel ?? {};

  const publisher = useMemo(
    () =>
      isActive && uid && side
        ? createPresencePublisher(
            clients,
            { threadId, side },
            uid,
            adapters.clock,
          )
        : null,
    [isActive, uid, side, threadId, clients, adapters.clock],
  );
  useEffect(() => publisher?.startHeartbeat(), [publisher]);

  return (isTyping: boolean) => publisher?.reportTyping(isTyping);
}

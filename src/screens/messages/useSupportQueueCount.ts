import { MAX_UNREAD_COUNT } from '../../domain/messages/summary';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { subscribeToSupportQueue } from '../../services/messages/threads';

/** Returns the number of support threads that wait for a reply, or 0 for anyone but an agent. */
export function useSupportQueueCount(): number {
  const { user } = useSession();
  const { data: threads } = useSubscription(
    subscribeToSupportQueue,
    user?.role === 'support'
      ? { status: 'waiting', maxCount: MAX_UNREAD_COUNT }
      : null,
  );
  return threads?.length ?? 0;
}

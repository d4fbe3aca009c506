import { getThreadSide } from '../../domain/messages/thread';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { subscribeToUnreadThreads } from '../../services/messages/threads';

export function useUnreadMessageCount(): number {
  const { user } = useSession();
  const { data: threads } = useSubscription(
    subscribeToUnreadThreads,
    user && user.id,
  );
  if (!user || !threads) {
    return 0;
  }
  return threads.reduce(
    (total, thread) =>
      total + thread.unreadCounts[getThreadSide(thread, user.id)],
    0,
  );
}

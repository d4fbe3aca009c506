import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { ThreadSide } from '../../domain/messages/message';
import type { Presence } from '../../domain/messages/presence';
import type { Unsubscribe } from '../../platform/types';
import type { FirebaseClients } from '../firebaseClients';
import { subscribeToRecords, type Observer } from '../subscriptions';

/** One side of a thread, or the support team as a whole when `threadId` is null. */
export interface PresenceChannel {
  threadId: string | null;
  side: ThreadSide;
}

export const AGENT_CHANNEL: PresenceChannel = {
  threadId: null,
  side: 'responder',
};

export interface ObservedPresence extends Presence {
  /** The document changed while the listener ran, so it is current whatever the phone's clock says. */
  isLiveUpdate: boolean;
}

export function getPresenceCollection(
  { firestore }: FirebaseClients,
  { threadId }: PresenceChannel,
) {
  return threadId === null
    ? collection(firestore, 'agentPresence')
    : collection(firestore, 'threads', threadId, 'presence');
}

/** Reports the channel's most recent presence document, or null when it has none. */
export function subscribeToPresence(
  clients: FirebaseClients,
  channel: PresenceChannel,
  observer: Observer<ObservedPresence | null>,
): Unsubscribe {
  let initialUpdatedAt: number | undefined;
  return subscribeToRecords<Presence>(
    query(
      getPresenceCollection(clients, channel),
      where('side', '==', channel.side),
      orderBy('updatedAt', 'desc'),
      limit(1),
    ),
    {
      ...observer,
      onData([presence = null]) {
        initialUpdatedAt ??= presence?.updatedAt ?? 0;
        observer.onData(
          presence && {
            ...presence,
            isLiveUpdate: presence.updatedAt > initialUpdatedAt,
          },
        );
      },
    },
  );
}

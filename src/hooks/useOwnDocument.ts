import type { AsyncState } from '../components/AsyncContent';
import type { Unsubscribe } from '../platform/types';
import type { FirebaseClients } from '../services/firebaseClients';
import type { Observer } from '../services/subscriptions';
import { useSession } from './useSession';
import { useSubscription } from './useSubscription';

/** Listens to a document whose id is the user's uid. `data` is null for a guest and when there is none. */
export function useOwnDocument<Data>(
  subscribe: (
    clients: FirebaseClients,
    uid: string,
    observer: Observer<Data | null>,
  ) => Unsubscribe,
): AsyncState<Data | null> {
  const { status, uid } = useSession();
  const state = useSubscription(subscribe, uid);
  if (status === 'loading') {
    return { ...state, data: undefined };
  }
  return status === 'guest' ? { ...state, data: null } : state;
}

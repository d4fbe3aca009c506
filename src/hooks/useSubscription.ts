import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useReducer,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppError } from '../domain/callables/AppError';
import type { Unsubscribe } from '../platform/types';
import type { FirebaseClients } from '../services/firebaseClients';
import type { Observer } from '../services/subscriptions';
import { subscribeInForeground } from '../stores/connectionStore';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

const OFFLINE_ERROR = new AppError(
  'common.network',
  'the listener has no server result while offline',
);

/** A module-level function in src/services that starts a Firestore listener. */
type Subscribe<Params, Data> = (
  clients: FirebaseClients,
  params: Params,
  observer: Observer<Data>,
) => Unsubscribe;

interface SubscriptionResult<Data> {
  paramsJson: string;
  data?: Data;
  error: AppError | null;
}

/** Like `useIsFocused`, but also usable outside a screen, where it is always true. */
function useIsVisible(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribeToFocus,
    () => navigation?.isFocused() ?? true,
  );
}

/**
 * Listens while the screen is focused and the app is in the foreground. `params`
 * is compared as JSON, and null pauses the subscription. `keepPreviousData`
 * keeps the old result while new params load, for a growing page size.
 */
export function useSubscription<Params, Data>(
  subscribe: Subscribe<Params, Data>,
  params: NoInfer<Params> | null,
  { keepPreviousData = false } = {},
) {
  const { clients, connection } = useRuntime();
  const isVisible = useIsVisible();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<SubscriptionResult<Data> | null>(null);
  const [restartCount, refetch] = useReducer((count: number) => count + 1, 0);
  const paramsJson = params === null ? null : JSON.stringify(params);

  useEffect(() => {
    if (paramsJson === null || !isVisible) {
      return;
    }
    return subscribeInForeground(connection, () =>
      subscribe(clients, JSON.parse(paramsJson), {
        onData: data => setResult({ paramsJson, data, error: null }),
        onError: error =>
          setResult(previous => ({
            paramsJson,
            data:
              keepPreviousData || previous?.paramsJson === paramsJson
                ? previous?.data
                : undefined,
            error,
          })),
      }),
    );
  }, [
    clients,
    connection,
    subscribe,
    paramsJson,
    isVisible,
    keepPreviousData,
    restartCount,
  ]);

  const isCurrent =
    result?.paramsJson === paramsJson ||
    (keepPreviousData && paramsJson !== null);
  const { data, error = null } = (isCurrent && result) || {};
  // Offline, a listener whose documents the SDK has cached reports neither data nor an error.
  const isUnreachable = paramsJson !== null && data === undefined && !isOnline;
  return {
    data,
    error: error ?? (isUnreachable ? OFFLINE_ERROR : null),
    refetch,
  };
}

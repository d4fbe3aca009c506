import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { SECOND_MS } from '../domain/time/dhakaTime';
import { createI18n } from '../i18n/createI18n';
import type { PlatformAdapters, Unsubscribe } from '../platform/types';
import { setFirestoreConnected } from '../services/connection';
import type { FirebaseClients } from '../services/firebaseClients';
import { startAccountSync } from './accountSync';
import {
  createConnectionStore,
  selectIsOnline,
  subscribeInForeground,
} from './connectionStore';
import { createDialogStore } from './dialogStore';
import { createDirectoryStore } from './directoryStore';
import { createLocationStore } from './locationStore';
import { createPreferencesStore } from './preferencesStore';
import { createSessionStore, startSession } from './sessionStore';
import { createStoredValuesStore } from './storedValuesStore';

const CLOCK_TICK_INTERVAL_MS = 30 * SECOND_MS;

/** Creates the state of one app instance. Nothing runs until `startRuntime`. */
export function createRuntime(
  adapters: PlatformAdapters,
  clients: FirebaseClients,
) {
  const preferences = createPreferencesStore(adapters);
  const connection = createConnectionStore();
  return {
    adapters,
    clients,
    preferences,
    connection,
    location: createLocationStore(adapters.location, preferences),
    directory: createDirectoryStore(clients, adapters, connection),
    session: createSessionStore(),
    storedValues: createStoredValuesStore(adapters),
    dialogs: createDialogStore(),
    time: createStore(() => ({ now: adapters.clock.now() })),
    i18n: createI18n(preferences.getState().language),
    queryClient: new QueryClient({
      defaultOptions: {
        // A request fails at once and offers a retry; it never waits silently for a connection.
        queries: {
          networkMode: 'always',
          retry: false,
          refetchOnWindowFocus: false,
          staleTime: 30 * SECOND_MS,
        },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;

/** Resolves once the first screen can render. It waits for neither the cache nor the network. */
export async function restoreRuntime({
  preferences,
  storedValues,
  directory,
  i18n,
}: Runtime): Promise<void> {
  await Promise.all([
    preferences.persist.rehydrate(),
    storedValues.persist.rehydrate(),
  ]);
  await i18n.changeLanguage(preferences.getState().language);
  void directory.restore();
}

/** Connects the stores to the device and the backend. Call it after `restoreRuntime`. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const {
    adapters,
    clients,
    preferences,
    connection,
    location,
    directory,
    time,
    i18n,
    queryClient,
  } = runtime;

  function startClock(): Unsubscribe {
    const updateTime = () => time.setState({ now: adapters.clock.now() });
    const timer = setInterval(updateTime, CLOCK_TICK_INTERVAL_MS);
    updateTime();
    return () => clearInterval(timer);
  }

  const subscriptions = [
    preferences.subscribe(({ language }, previous) => {
      if (language !== previous.language) {
        void i18n.changeLanguage(language);
      }
    }),
    connection.subscribe((state, previous) => {
      if (state.isConnected !== previous.isConnected) {
        void setFirestoreConnected(clients, state.isConnected);
      }
      if (selectIsOnline(state) && !selectIsOnline(previous)) {
        void queryClient.invalidateQueries();
      }
      if (state.isForeground && !previous.isForeground) {
        void location.getState().refreshLocation();
        void queryClient.refetchQueries({ type: 'active', stale: true });
      }
    }),
    adapters.network.subscribe(isConnected =>
      connection.setState({ isConnected }),
    ),
    subscribeInForeground(connection, directory.startSync),
    subscribeInForeground(connection, startClock),
    startAccountSync(runtime),
    startSession(runtime),
  ];
  const appStateSubscription = AppState.addEventListener('change', appState =>
    connection.setState({ isForeground: appState !== 'background' }),
  );
  void location.getState().refreshLocation();

  return () => {
    appStateSubscription.remove();
    subscriptions.forEach(unsubscribe => unsubscribe());
    queryClient.clear();
  };
}

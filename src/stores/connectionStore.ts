import { createStore } from 'zustand';
import type { Unsubscribe } from '../platform/types';

export interface ConnectionState {
  /** The device has a network. */
  isConnected: boolean;
  /** False on a network that carries no traffic, such as mobile data without a balance. */
  isBackendReachable: boolean;
  isForeground: boolean;
}

export function createConnectionStore() {
  return createStore<ConnectionState>()(() => ({
    isConnected: true,
    isBackendReachable: true,
    isForeground: true,
  }));
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>;

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isConnected && state.isBackendReachable;
}

/** Keeps `subscribe` active only while the app is in the foreground. */
export function subscribeInForeground(
  connection: ConnectionStore,
  subscribe: () => Unsubscribe,
): Unsubscribe {
  let unsubscribe = connection.getState().isForeground ? subscribe() : null;
  const unsubscribeFromStore = connection.subscribe(
    ({ isForeground }, previous) => {
      if (isForeground !== previous.isForeground) {
        unsubscribe?.();
        unsubscribe = isForeground ? subscribe() : null;
      }
    },
  );
  return () => {
    unsubscribeFromStore();
    unsubscribe?.();
  };
}

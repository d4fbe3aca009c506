import { createStore } from 'zustand';
import { userSchema, type User } from '../domain/accounts/user';
import type { Unsubscribe } from '../platform/types';
import { subscribeToUid, subscribeToUser } from '../services/session';
import { subscribeInForeground } from './connectionStore';
import type { Runtime } from './runtime';

export type Session =
  | { status: 'loading'; uid: string | null; user: null }
  | { status: 'guest'; uid: null; user: null }
  /** Authenticated, but sign-up has not created the user document yet. */
  | { status: 'unregistered'; uid: string; user: null }
  | { status: 'signedIn'; uid: string; user: User };

export function createSessionStore() {
  return createStore<Session>()(() => ({
    status: 'loading',
    uid: null,
    user: null,
  }));
}

/** Keeps the session in step with Firebase Auth and the user document. */
export function startSession({
  adapters,
  clients,
  connection,
  queryClient,
  session,
  storedValues,
}: Runtime): Unsubscribe {
  let unsubscribeFromUser: Unsubscribe | undefined;

  /** A guest's values carry over into the account that signs in; an account's never do. */
  function switchAccountData(uid: string | null) {
    const previousUid = storedValues.getState().uid;
    if (previousUid === uid) {
      return;
    }
    if (previousUid === null) {
      storedValues.setState({ uid });
      void queryClient.invalidateQueries();
      return;
    }
    storedValues.setState({ uid, account: {} });
    void queryClient.resetQueries();
    adapters.notifications
      .cancelAllNotifications()
      .catch(error => adapters.crashReporter.recordError(error));
  }

  function setUser(uid: string, user: User | null) {
    session.setState(
      user
        ? { status: 'signedIn', uid, user }
        : { status: 'unregistered', uid, user },
    );
    storedValues.setState(({ account }) => ({ account: { ...account, user } }));
  }

  const unsubscribeFromUid = subscribeToUid(clients, uid => {
    unsubscribeFromUser?.();
    unsubscribeFromUser = undefined;
    switchAccountData(uid);
    if (uid === null) {
      session.setState({ status: 'guest', uid, user: null });
      return;
    }
    // The cached document keeps the user signed in on a start without a network.
    const cachedUser = userSchema.safeParse(
      storedValues.getState().account.user,
    ).data;
    session.setState(
      cachedUser
        ? { status: 'signedIn', uid, user: cachedUser }
        : { status: 'loading', uid, user: null },
    );
    unsubscribeFromUser = subscribeInForeground(connection, () =>
      subscribeToUser(clients, uid, {
        onData: user => setUser(uid, user),
        // The session stays as it is until the listener recovers.
        onError() {},
      }),
    );
  });

  return () => {
    unsubscribeFromUid();
    unsubscribeFromUser?.();
  };
}

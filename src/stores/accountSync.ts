import { hasErrorCode } from '../domain/callables/AppError';
import type { Unsubscribe } from '../platform/types';
import { signOutUser, updateUser } from '../services/accounts';
import type { Runtime } from './runtime';
import type { Session } from './sessionStore';

function isAccountDeleted(session: Session, previous: Session): boolean {
  const isPurged =
    session.status === 'unregistered' && previous.user?.id === session.uid;
  return isPurged || session.user?.accountState === 'deleting';
}

/**
 * Copies the language preference to `User.language`, which SMS text follows, and
 * signs out of an account that was deleted on this or any other device.
 */
export function startAccountSync({
  adapters,
  clients,
  preferences,
  session,
}: Runtime): Unsubscribe {
  function recordFailure(error: Error) {
    if (!hasErrorCode(error, 'common.network')) {
      adapters.crashReporter.recordError(error);
    }
  }

  function saveLanguage(uid: string) {
    const { language } = preferences.getState();
    updateUser(clients, uid, { language }).catch(recordFailure);
  }

  const unsubscribeFromPreferences = preferences.subscribe(
    ({ language }, previous) => {
      const { user } = session.getState();
      if (user && language !== previous.language) {
        saveLanguage(user.id);
      }
    },
  );

  const unsubscribeFromSession = session.subscribe((current, previous) => {
    if (isAccountDeleted(current, previous)) {
      signOutUser(clients).catch(recordFailure);
      return;
    }
    const { user } = current;
    // Only when the session starts: otherwise two phones would overwrite each other without end.
    if (
      user &&
      !previous.user &&
      user.language !== preferences.getState().language
    ) {
      saveLanguage(user.id);
    }
  });

  return () => {
    unsubscribeFromPreferences();
    unsubscribeFromSession();
  };
}

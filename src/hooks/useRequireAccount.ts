import { useAppNavigation } from '../navigation/useAppNavigation';
import { useRuntime } from './useRuntime';

/**
 * Returns a function that opens sign-in, and phone confirmation if `needsPhone`,
 * above the current screen, which keeps its input. It resolves whether the
 * user now has what the action needs.
 */
export function useRequireAccount() {
  const navigation = useAppNavigation();
  const { session } = useRuntime();

  function visitScreen(name: 'SignIn' | 'ConfirmPhone'): Promise<void> {
    // A second tap during the transition must not repeat the action after sign-in.
    if (!navigation.isFocused()) {
      return Promise.resolve();
    }
    return new Promise(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate(name);
    });
  }

  return async function requireAccount({
    needsPhone = false,
  } = {}): Promise<boolean> {
    if (!session.getState().user) {
      await visitScreen('SignIn');
    }
    if (needsPhone && session.getState().user?.phone === null) {
      await visitScreen('ConfirmPhone');
    }
    const { user } = session.getState();
    return needsPhone ? !!user?.phone : !!user;
  };
}

import type { ReactNode } from 'react';
import { AsyncContent, type AsyncState } from '../../components/AsyncContent';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import type { User } from '../../domain/accounts/user';
import { useSession } from '../../hooks/useSession';
import { AccountGate } from './AccountGate';
import { OfflineBanner } from './OfflineBanner';

interface OwnProfileLoaderProps<Profile> {
  /** Holds null when the user has no profile. */
  state: AsyncState<Profile | null>;
  title: string;
  icon: IconName;
  /** Tells a guest what signing in gives them here. */
  message: string;
  children(user: User, profile: Profile | null): ReactNode;
}

/** Renders the whole screen of a profile form once the user and their stored profile have loaded. */
export function OwnProfileLoader<Profile>({
  state,
  title,
  children,
  ...gateProps
}: OwnProfileLoaderProps<Profile>) {
  const { user } = useSession();
  if (user && state.data !== undefined) {
    return children(user, state.data);
  }
  return (
    <Screen title={title} banner={<OfflineBanner />}>
      <AccountGate {...gateProps}>
        {() => <AsyncContent state={state}>{() => null}</AsyncContent>}
      </AccountGate>
    </Screen>
  );
}

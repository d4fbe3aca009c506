import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { AccountGate } from '../common/AccountGate';

export function useIsModerator(): boolean {
  return useSession().user?.role === 'moderator';
}

interface ModeratorGateProps {
  /** The title of the screen that anyone else sees. */
  title: string;
  /** A whole screen. It is mounted only for a moderator. */
  children: ReactNode;
}

export function ModeratorGate({ title, children }: ModeratorGateProps) {
  if (useIsModerator()) {
    return children;
  }
  return (
    <Screen title={title}>
      <AccountGate requiredRole="moderator">{() => null}</AccountGate>
    </Screen>
  );
}

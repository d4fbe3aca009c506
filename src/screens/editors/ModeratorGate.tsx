import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';
import { ScreenGate } from '../common/AccountGate';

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
  return (
    <ScreenGate title={title} requiredRole="moderator">
      {() => children}
    </ScreenGate>
  );
}

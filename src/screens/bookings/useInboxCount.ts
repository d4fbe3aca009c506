import { useSession } from '../../hooks/useSession';
import { usePendingCount } from './usePendingCount';

export function useInboxCount(): number {
  return usePendingCount(useSession().user?.id ?? null);
}

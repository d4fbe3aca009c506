import { isBookingActive } from '../../domain/bookings/status';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import { subscribeToBookings } from '../../services/bookings/bookings';

/** A badge shows any higher count as 99+. */
const MAX_BADGE_COUNT = 100;

/** Counts the requests that wait for `providerId`. Null reads nothing. */
export function usePendingCount(providerId: string | null): number {
  const now = useNow();
  const { data = [] } = useSubscription(
    subscribeToBookings,
    providerId === null
      ? null
      : {
          party: 'provider',
          partyId: providerId,
          filter: 'pending',
          maxCount: MAX_BADGE_COUNT,
        },
  );
  return data.filter(booking => isBookingActive(booking, now)).length;
}

import type { BookingResource } from '../../domain/bookings/availability';
import { getDhakaDate } from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import { subscribeToClosedDates } from '../../services/bookings/availability';

/** Listens to the closed dates from today on. */
export function useClosedDates(resource: BookingResource) {
  return useSubscription(subscribeToClosedDates, {
    resource,
    firstDate: getDhakaDate(useNow()),
  });
}

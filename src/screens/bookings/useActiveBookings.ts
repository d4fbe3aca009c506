import { useEffect } from 'react';
import { z } from 'zod';
import type { AsyncState } from '../../components/AsyncContent';
import { bookingSchema, type Booking } from '../../domain/bookings/booking';
import { useSession } from '../../hooks/useSession';
import { useStoredValue, type StoredValue } from '../../hooks/useStoredValue';
import { useSubscription } from '../../hooks/useSubscription';
import { subscribeToBookings } from '../../services/bookings/bookings';

const MAX_ACTIVE_BOOKING_COUNT = 100;

const ACTIVE_BOOKINGS_CACHE: StoredValue<Booking[]> = {
  scope: 'account',
  key: 'activeBookings',
  schema: z.array(bookingSchema),
};

/** Returns the user's own pending and accepted bookings. The cache keeps reference codes readable offline. */
export function useActiveBookings(): AsyncState<Booking[]> {
  const { user } = useSession();
  const [cachedBookings, setCachedBookings] = useStoredValue(
    ACTIVE_BOOKINGS_CACHE,
  );
  const { data, ...state } = useSubscription(
    subscribeToBookings,
    user && {
      party: 'requester',
      partyId: user.id,
      filter: 'active',
      maxCount: MAX_ACTIVE_BOOKING_COUNT,
    },
  );

  useEffect(() => {
    if (data) {
      setCachedBookings(data);
    }
  }, [data, setCachedBookings]);

  return { ...state, data: data ?? cachedBookings };
}

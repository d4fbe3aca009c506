import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import {
  ACTIVE_STATUSES,
  FINAL_STATUSES,
  type Booking,
  type BookingParty,
} from '../../domain/bookings/booking';
import { MAX_BOOKING_COUNT_PER_DATE } from '../../domain/bookings/contracts';
import { hasErrorCode } from '../../domain/callables/AppError';
import type { IsoDate } from '../../domain/time/dhakaTime';
import { documentIdSchema } from '../../domain/validation/fields';
import type { Unsubscribe } from '../../platform/types';
import type { FirebaseClients } from '../firebaseClients';
import {
  subscribeToDocument,
  subscribeToRecords,
  type Observer,
} from '../subscriptions';

const MAX_OVERLAP_COUNT = 20;

/** Each filter applies to the stored status. */
const FILTER_CONSTRAINTS = {
  active: [where('status', 'in', ACTIVE_STATUSES), orderBy('startAt')],
  pending: [where('status', '==', 'pending'), orderBy('answerDueAt')],
  accepted: [where('status', '==', 'accepted'), orderBy('startAt')],
  final: [where('status', 'in', FINAL_STATUSES), orderBy('updatedAt', 'desc')],
};

interface BookingListParams {
  party: BookingParty;
  partyId: string;
  filter: keyof typeof FILTER_CONSTRAINTS;
  maxCount: number;
}

function queryBookings(
  { firestore }: FirebaseClients,
  ...constraints: QueryConstraint[]
) {
  return query(collection(firestore, 'bookings'), ...constraints);
}

export function subscribeToBookings(
  clients: FirebaseClients,
  params: BookingListParams,
  observer: Observer<Booking[]>,
): Unsubscribe {
  return subscribeToRecords(
    queryBookings(
      clients,
      where(`${params.party}Id`, '==', params.partyId),
      ...FILTER_CONSTRAINTS[params.filter],
      limit(params.maxCount),
    ),
    observer,
  );
}

/** Reports null when the booking does not exist or the caller is not one of its parties. */
export function subscribeToBooking(
  { firestore }: FirebaseClients,
  bookingId: string,
  observer: Observer<Booking | null>,
): Unsubscribe {
  if (!documentIdSchema.safeParse(bookingId).success) {
    observer.onData(null);
    return () => {};
  }
  return subscribeToDocument(doc(firestore, 'bookings', bookingId), {
    ...observer,
    onError: error =>
      hasErrorCode(error, 'common.permissionDenied')
        ? observer.onData(null)
        : observer.onError(error),
  });
}

/** Reports the listing's accepted bookings that overlap the period. */
export function subscribeToOverlaps(
  clients: FirebaseClients,
  period: Pick<Booking, 'providerId' | 'listingId' | 'startAt' | 'completesAt'>,
  observer: Observer<Booking[]>,
): Unsubscribe {
  return subscribeToRecords(
    queryBookings(
      clients,
      where('providerId', '==', period.providerId),
      where('listingId', '==', period.listingId),
      where('status', '==', 'accepted'),
      where('startAt', '<', new Date(period.completesAt)),
      where('completesAt', '>', new Date(period.startAt)),
      orderBy('startAt'),
      limit(MAX_OVERLAP_COUNT),
    ),
    observer,
  );
}

export function subscribeToPassengers(
  clients: FirebaseClients,
  params: { providerIds: string[]; departureId: string; serviceDate: IsoDate },
  observer: Observer<Booking[]>,
): Unsubscribe {
  return subscribeToRecords(
    queryBookings(
      clients,
      where('providerId', 'in', params.providerIds),
      where('departureId', '==', params.departureId),
      where('serviceDate', '==', params.serviceDate),
      where('status', 'in', [...ACTIVE_STATUSES, 'completed']),
      limit(MAX_BOOKING_COUNT_PER_DATE),
    ),
    observer,
  );
}

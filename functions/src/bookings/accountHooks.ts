import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type {
  Booking,
  BookingParty,
} from '../../../src/domain/bookings/booking';
import { readPages } from '../core/documents';
import { queryNotificationsAbout } from '../notifications/records';
import { availabilityCollection, getClosureAuthorHash } from './availability';
import { cancelBookings, readFutureBookings } from './cancellation';
import { activeBookingsQuery, bookingCollection } from './records';

const PARTIES: BookingParty[] = ['requester', 'provider'];

/** `reason` is removed for either party, because it may name the other. */
const ANONYMIZED_FIELDS: Record<BookingParty, Partial<Booking>> = {
  requester: {
    requesterId: null,
    requesterName: '',
    requesterPhone: null,
    patient: null,
    note: '',
    requestHash: null,
    reason: null,
  },
  provider: {
    providerId: null,
    providerName: '',
    providerPhone: null,
    reason: null,
  },
};

/** A listing's title is often its owner's name. */
const ANONYMIZED_LISTING_FIELDS: Partial<Booking> = {
  listingId: null,
  title: '',
};

async function forEachDocument(
  query: Query,
  update: (document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  for await (const page of readPages(query)) {
    await Promise.all(page.map(update));
  }
}

/** Cancels the future bookings that the account has requested or received. */
export async function cancelAccountBookings(
  uid: string,
  now: number,
): Promise<void> {
  for (const party of PARTIES) {
    const query = activeBookingsQuery.where(`${party}Id`, '==', uid);
    await cancelBookings(
      await readFutureBookings(query, now),
      { reasonCode: 'accountRemoved' },
      now,
      party,
    );
  }
}

async function anonymizeBooking(
  booking: QueryDocumentSnapshot,
  party: BookingParty,
): Promise<void> {
  const isOwnListing = party === 'provider' && !!booking.get('listingId');
  if (isOwnListing) {
    // The notifications go first: a resumed purge no longer finds an anonymised booking.
    await forEachDocument(queryNotificationsAbout(booking.id), ({ ref }) =>
      ref.update({ subjectTitle: '' }),
    );
  }
  await booking.ref.update({
    ...ANONYMIZED_FIELDS[party],
    ...(isOwnListing && ANONYMIZED_LISTING_FIELDS),
  });
}

export async function anonymizeAccountBookings(
  uid: string,
  now: number,
): Promise<void> {
  // A request that was in flight may have committed after the account was hidden.
  await cancelAccountBookings(uid, now);
  for (const party of PARTIES) {
    await forEachDocument(
      bookingCollection.where(`${party}Id`, '==', uid),
      booking => anonymizeBooking(booking, party),
    );
  }
  await forEachDocument(
    availabilityCollection.where(
      'closureAuthorHash',
      '==',
      getClosureAuthorHash(uid),
    ),
    ({ ref }) => ref.update({ closureReason: null, closureAuthorHash: null }),
  );
}

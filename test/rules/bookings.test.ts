import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore';
import { MODERATORS_PROVIDER_ID } from '../../src/domain/bookings/booking';
import {
  describeAccess,
  EVERYONE,
  getFirestoreAs,
  seedDocuments,
  type Actor,
} from '../support/rules';

function queryBookings(actor: Actor, field: string, value: string) {
  return getDocs(
    query(
      collection(getFirestoreAs(actor), 'bookings'),
      where(field, '==', value),
    ),
  );
}

async function readOwnBooking(accountState: string) {
  await seedDocuments({
    'users/owner': { accountState },
    'bookings/visit': { requesterId: 'owner', providerId: 'resident' },
  });
  return getDoc(doc(getFirestoreAs('owner'), 'bookings/visit'));
}

describeAccess({
  path: 'bookings/visit',
  data: { requesterId: 'resident', providerId: 'owner', status: 'pending' },
  update: { status: 'accepted' },
  allowed: { read: ['owner', 'resident'] },
});

describeAccess({
  path: 'bookings/unassigned-ticket',
  data: { requesterId: 'owner', providerId: MODERATORS_PROVIDER_ID },
  allowed: { read: ['owner', 'moderator'] },
});

describeAccess({
  path: 'availability/listing_doctor_2027-01-14',
  allowed: { read: EVERYONE },
});

it.each([
  ['listingId', 'doctor'],
  ['requesterId', 'owner'],
  ['providerId', 'owner'],
  ['providerId', MODERATORS_PROVIDER_ID],
])('denies a third account the query %s == %s', async (field, value) => {
  await assertFails(queryBookings('resident', field, value));
});

it('allows a suspended account to read its booking', async () => {
  await assertSucceeds(readOwnBooking('suspended'));
});

it('denies an account being deleted its booking', async () => {
  await assertFails(readOwnBooking('deleting'));
});

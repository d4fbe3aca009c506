import fc from 'fast-check';
import { expirePendingBookings } from '../../../functions/src/bookings/maintenance';
import type { Booking } from '../../../src/domain/bookings/booking';
import {
  acceptBookingContract,
  cancelBookingContract,
  requestBookingContract,
  requestTicketContract,
} from '../../../src/domain/bookings/contracts';
import { AppError } from '../../../src/domain/callables/AppError';
import {
  DAY_MS,
  getDhakaDate,
  HOUR_MS,
  toTimestamp,
} from '../../../src/domain/time/dhakaTime';
import {
  acceptAs,
  buildListingRequest,
  buildTicketRequest,
  cancelAs,
  declineAs,
  readAvailableSeatCount,
  readBooking,
  requestTicketAs,
} from '../../fixtures/bookings';
import { callAs } from '../../fixtures/callables';
import { createListing } from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import { resetEmulators } from '../../fixtures/emulators';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser } from '../../fixtures/users';
import { NOW } from './times';

const SEATS_TOTAL = 10;

// These tests run up to 180 transactions, and the emulator resolves contention by lock timeouts.
jest.setTimeout(240_000);

function createUsers(userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser()));
}

/** Resolves `success`, or the code of the call's `AppError`. */
async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'success';
  } catch (error) {
    if (error instanceof AppError) {
      return error.code;
    }
    throw error;
  }
}

async function countOutcomes(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(calls.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe('concurrent calls over HTTP', () => {
  const serviceDate = getDhakaDate(Date.now() + 5 * DAY_MS);

  async function createPendingTicket() {
    const [provider, resident] = await createUsers(2);
    const departure = await createDeparture({
      managerId: provider.id,
      seatsTotal: SEATS_TOTAL,
    });
    const bookingId = await requestTicketAs(resident, {
      departureId: departure.id,
      serviceDate,
    });
    const readState = async () => ({
      status: (await readBooking(bookingId)).status,
      availableSeatCount: await readAvailableSeatCount(
        departure,
        serviceDate,
        Date.now() + 2 * DAY_MS,
      ),
    });
    return { provider, resident, bookingId, readState };
  }

  it('gives 50 accounts racing for 10 seats 10 seats and 40 "no seats" errors', async () => {
    const departure = await createDeparture({ seatsTotal: SEATS_TOTAL });
    const users = await createUsers(50);

    const outcomes = await countOutcomes(
      users.map(user =>
        callAs(
          user,
          requestTicketContract,
          buildTicketRequest({ departureId: departure.id, serviceDate }),
        ),
      ),
    );

    expect(outcomes).toEqual({ success: 10, 'bookings.noSeats': 40 });
    expect(await readRecords('bookings')).toHaveLength(10);
  });

  it('gives 20 accounts racing for one slot one booking', async () => {
    const [provider, ...users] = await createUsers(21);
    const listing = await createListing({
      categoryId: 'doctor',
      ownerId: provider.id,
    });
    const slot = {
      listingId: listing.id,
      startAt: toTimestamp(serviceDate, '10:15'),
    };

    const outcomes = await countOutcomes(
      users.map(user =>
        callAs(user, requestBookingContract, buildListingRequest(slot)),
      ),
    );

    expect(outcomes).toEqual({ success: 1, 'bookings.slotTaken': 19 });
    expect(await readRecords('bookings')).toHaveLength(1);
  });

  it('ends cancelled with its seat free when acceptance races cancellation', async () => {
    const { provider, resident, bookingId, readState } =
      await createPendingTicket();

    await countOutcomes([
      callAs(provider, acceptBookingContract, { bookingId }),
      callAs(resident, cancelBookingContract, { bookingId }),
    ]);

    expect(await readState()).toEqual({
      status: 'cancelled',
      availableSeatCount: SEATS_TOTAL,
    });
  });

  it('ends in the state that the provider was told when acceptance races expiry', async () => {
    const { provider, bookingId, readState } = await createPendingTicket();

    const [outcome] = await Promise.all([
      getOutcome(callAs(provider, acceptBookingContract, { bookingId })),
      expirePendingBookings(Date.now() + DAY_MS),
    ]);

    expect([
      {
        outcome: 'success',
        status: 'accepted',
        availableSeatCount: SEATS_TOTAL - 1,
      },
      {
        outcome: 'bookings.expired',
        status: 'expired',
        availableSeatCount: SEATS_TOTAL,
      },
    ]).toContainEqual({ outcome, ...(await readState()) });
  });
});

describe('a random sequence of requests, answers, cancellations and elapsed time', () => {
  const REQUESTER_COUNT = 5;
  const serviceDate = getDhakaDate(NOW + 60 * DAY_MS);
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'request',
      'request',
      'request',
      'accept',
      'decline',
      'cancel',
      'advanceTime',
      'runJob',
    ),
    /** Selects the requester, whose latest booking an answer or cancellation applies to. */
    requesterIndex: fc.nat(REQUESTER_COUNT - 1),
    seats: fc.integer({ min: 1, max: 5 }),
    elapsedMs: fc.constantFrom(HOUR_MS, DAY_MS / 2, DAY_MS - 1, DAY_MS),
  });

  async function countHeldSeats(now: number): Promise<number> {
    return (await readRecords<Booking>('bookings'))
      .filter(
        ({ status, createdAt }) =>
          status === 'accepted' ||
          (status === 'pending' && now - createdAt < DAY_MS),
      )
      .reduce((sum, { seats }) => sum + seats!, 0);
  }

  it('keeps available seats equal to seatsTotal minus accepted and pending seats', async () => {
    const observedOutcomes = new Set<string>();
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }),
      async steps => {
        const [provider, ...requesters] = await createUsers(
          REQUESTER_COUNT + 1,
        );
        const departure = await createDeparture({
          managerId: provider.id,
          seatsTotal: SEATS_TOTAL,
        });
        const latestBookingIds = requesters.map(() => 'missing');
        let now = NOW;

        for (const { action, requesterIndex, seats, elapsedMs } of steps) {
          const requester = requesters[requesterIndex];
          const bookingId = latestBookingIds[requesterIndex];
          const actions = {
            async request() {
              latestBookingIds[requesterIndex] = await requestTicketAs(
                requester,
                { departureId: departure.id, serviceDate, seats },
                now,
              );
            },
            accept: () => acceptAs(provider, bookingId, now),
            decline: () => declineAs(provider, bookingId, now),
            cancel: () => cancelAs(requester, bookingId, now),
            async advanceTime() {
              now += elapsedMs;
            },
            runJob: () => expirePendingBookings(now),
          };
          observedOutcomes.add(
            `${action}: ${await getOutcome(actions[action]())}`,
          );

          expect(
            await readAvailableSeatCount(departure, serviceDate, now),
          ).toBe(SEATS_TOTAL - (await countHeldSeats(now)));
        }
      },
    );

    await fc.assert(
      property.beforeEach(() => resetEmulators()),
      { seed: 4, numRuns: 6, unbiased: true, endOnFailure: true },
    );

    // The property is vacuous unless the seed reaches each transition.
    expect([...observedOutcomes]).toEqual(
      expect.arrayContaining([
        'request: success',
        'request: bookings.tooFewSeats',
        'accept: success',
        'accept: bookings.expired',
        'decline: success',
        'cancel: success',
      ]),
    );
  });
});

import {
  closeDate,
  listManagedResources,
  previewDateClosure,
  reopenDate,
} from '../../../functions/src/bookings/closedDates';
import {
  BOOKING_QUOTA,
  MAX_PENDING_BOOKING_COUNT,
} from '../../../functions/src/bookings/creation';
import { MODERATORS_PROVIDER_ID } from '../../../src/domain/bookings/booking';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
} from '../../../src/domain/time/dhakaTime';
import {
  readAvailableSeatCount,
  readBooking,
  readNotificationOfType,
  requestListingAs,
  requestTicketAs,
} from '../../fixtures/bookings';
import { createListing } from '../../fixtures/directory';
import { readRecords, writeRecord } from '../../fixtures/documents';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { FRIDAY, NOW, SLOT_AT, SUNDAY, THURSDAY } from './times';

const slot = { listingId: 'doctor', startAt: SLOT_AT };
const run = { departureId: 'launch', serviceDate: THURSDAY };

let provider: TestUser;
let resident: TestUser;

function createOwnListing(categoryId: string) {
  return createListing({ id: categoryId, categoryId, ownerId: provider.id });
}

beforeEach(async () => {
  [provider, resident] = await Promise.all([
    createTestUser(),
    createTestUser(),
  ]);
});

describe('a request for a slot', () => {
  beforeEach(() => createOwnListing('doctor'));

  it('creates a pending 15-minute booking with both parties’ contacts', async () => {
    const bookingId = await requestListingAs(resident, slot, NOW);

    expect(await readBooking(bookingId)).toMatchObject({
      status: 'pending',
      endAt: SLOT_AT + 15 * MINUTE_MS,
      requesterName: resident.name,
      requesterPhone: resident.phone,
      providerName: provider.name,
      providerPhone: '01012345678',
    });
  });

  it('notifies the provider, with an SMS due after 15 minutes', async () => {
    const bookingId = await requestListingAs(resident, slot, NOW);

    expect(await readNotificationOfType('bookingRequested')).toMatchObject({
      recipientId: provider.id,
      subjectId: bookingId,
      smsDueAt: NOW + 15 * MINUTE_MS,
    });
  });

  it('publishes a hold that does not identify the requester', async () => {
    const bookingId = await requestListingAs(resident, slot, NOW);

    expect(await readRecords('availability')).toEqual([
      {
        id: `listing_doctor_${SUNDAY}`,
        resourceId: 'listing_doctor',
        date: SUNDAY,
        expiresAt: expect.any(Number),
        holds: [
          { bookingId, startAt: SLOT_AT, seats: 1, releaseAt: NOW + DAY_MS },
        ],
      },
    ]);
  });

  it('requires startAt to be at least 1 hour ahead', async () => {
    const deadline = SLOT_AT - HOUR_MS;

    await expect(
      requestListingAs(resident, slot, deadline + 1),
    ).rejects.toMatchObject({ code: 'bookings.tooSoon' });
    await expect(requestListingAs(resident, slot, deadline)).resolves.toEqual(
      expect.any(String),
    );
  });

  it.each([
    [
      'a startAt between two slots',
      { startAt: SLOT_AT + MINUTE_MS },
      'bookings.outsideHours',
    ],
    ['a missing patient', { patient: null }, 'common.invalidRequest'],
  ])('rejects %s', async (_label, fields, code) => {
    await expect(
      requestListingAs(resident, { ...slot, ...fields }, NOW),
    ).rejects.toMatchObject({ code });
  });

  it('rejects the owner of the listing', async () => {
    await expect(requestListingAs(provider, slot, NOW)).rejects.toMatchObject({
      code: 'bookings.ownResource',
    });
  });

  it('creates one booking when it is retried', async () => {
    const request = { ...slot, requestId: 'form' };
    const bookingId = await requestListingAs(resident, request, NOW);

    expect(await requestListingAs(resident, request, NOW + MINUTE_MS)).toBe(
      bookingId,
    );
    expect(await readRecords('bookings')).toHaveLength(1);
  });

  it('rejects a retry with changed content', async () => {
    const request = { ...slot, requestId: 'form' };
    await requestListingAs(resident, request, NOW);

    await expect(
      requestListingAs(resident, { ...request, note: 'Changed' }, NOW),
    ).rejects.toMatchObject({ code: 'common.alreadySubmitted' });
  });

  it('limits an account to 10 unexpired pending bookings', async () => {
    for (let index = 1; index <= MAX_PENDING_BOOKING_COUNT; index++) {
      await requestListingAs(
        resident,
        { ...slot, startAt: SLOT_AT + index * HOUR_MS },
        NOW,
      );
    }

    await expect(requestListingAs(resident, slot, NOW)).rejects.toMatchObject({
      code: 'bookings.pendingLimit',
    });
    await expect(
      requestListingAs(resident, slot, NOW + DAY_MS),
    ).resolves.toEqual(expect.any(String));
  });

  it('rejects an account that has used its daily quota', async () => {
    await requestListingAs(
      resident,
      { ...slot, startAt: SLOT_AT + HOUR_MS },
      NOW,
    );
    const [counter] = await readRecords<{ id: string }>('rateLimits');
    await writeRecord(`rateLimits/${counter.id}`, {
      usedCount: BOOKING_QUOTA.limit,
    });

    await expect(requestListingAs(resident, slot, NOW)).rejects.toMatchObject({
      code: 'common.dailyLimit',
    });
  });
});

it.each([
  ['is paused', { status: 'paused' }],
  ['has no owner', { ownerId: null }],
  ['is of a kind without booking', { categoryId: 'pharmacy' }],
] as const)(
  'rejects a request when the listing %s',
  async (_label, overrides) => {
    await createListing({
      id: 'doctor',
      categoryId: 'doctor',
      ownerId: provider.id,
      ...overrides,
    });

    await expect(requestListingAs(resident, slot, NOW)).rejects.toMatchObject({
      code: 'bookings.notBookable',
    });
  },
);

describe('a request for a ticket', () => {
  it('uses Thursday’s seats for a stop that a Thursday launch reaches on Friday', async () => {
    const departure = await createDeparture({ id: 'launch', daysOfWeek: [4] });

    const bookingId = await requestTicketAs(
      resident,
      { ...run, originStopId: 'mohonpur', seats: 3 },
      NOW,
    );

    expect((await readBooking(bookingId)).startAt).toBe(
      toTimestamp(FRIDAY, '00:30'),
    );
    expect(await readAvailableSeatCount(departure, THURSDAY, NOW)).toBe(7);
  });

  it.each([
    [
      'a date on which it does not run',
      { daysOfWeek: [5] },
      {},
      'bookings.notRunning',
    ],
    [
      'an origin after the destination',
      {},
      { originStopId: 'sadarghat', destinationStopId: 'chandpur' },
      'bookings.notRunning',
    ],
    [
      'a departure without seatsTotal',
      { seatsTotal: null },
      {},
      'bookings.notBookable',
    ],
    [
      'more seats than are available',
      { seatsTotal: 2 },
      { seats: 3 },
      'bookings.tooFewSeats',
    ],
    [
      'a missing fare class',
      { fareClasses: [{ name: 'Deck', nameEn: '', fareBDT: 200 }] },
      {},
      'bookings.unknownFareClass',
    ],
  ])('rejects %s', async (_label, overrides, fields, code) => {
    await createDeparture({ id: 'launch', ...overrides });

    await expect(
      requestTicketAs(resident, { ...run, ...fields }, NOW),
    ).rejects.toMatchObject({ code });
  });

  it('rejects a second active request for the same departure and date', async () => {
    await createDeparture({ id: 'launch' });
    await requestTicketAs(resident, run, NOW);

    await expect(requestTicketAs(resident, run, NOW)).rejects.toMatchObject({
      code: 'bookings.duplicateTicket',
    });
  });

  it('goes to the assigned account', async () => {
    await createDeparture({ id: 'launch', managerId: provider.id });

    const bookingId = await requestTicketAs(resident, run, NOW);

    expect((await readBooking(bookingId)).providerId).toBe(provider.id);
  });

  it('goes to the moderators when no account is assigned', async () => {
    await createDeparture({ id: 'launch' });

    const bookingId = await requestTicketAs(resident, run, NOW);

    expect((await readBooking(bookingId)).providerId).toBe(
      MODERATORS_PROVIDER_ID,
    );
  });

  it('is cancelled as scheduleChanged when a moderator closes the assigned account’s date', async () => {
    await createDeparture({ id: 'launch', managerId: provider.id });
    const moderator = await createTestUser({ role: 'moderator' });
    const bookingId = await requestTicketAs(resident, run, NOW);

    await closeDate.run(
      {
        resource: { departureId: 'launch' },
        date: THURSDAY,
        reason: 'Fog',
        bookingIds: [bookingId],
      },
      moderator.id,
      NOW,
    );

    expect(await readBooking(bookingId)).toMatchObject({
      reason: 'Fog',
      reasonCode: 'scheduleChanged',
    });
  });
});

describe('a hotel', () => {
  const stay = {
    listingId: 'hotel',
    startAt: toTimestamp(FRIDAY, '12:00'),
    endAt: SLOT_AT + DAY_MS,
  };
  const sunday = { resource: { listingId: 'hotel' }, date: SUNDAY };

  function closeSunday(bookingIds: string[] = []) {
    return closeDate.run(
      { ...sunday, reason: 'Repairs', bookingIds },
      provider.id,
      NOW,
    );
  }

  beforeEach(() => createOwnListing('hotel'));

  it('takes overlapping requests', async () => {
    await requestListingAs(resident, stay, NOW);
    await requestListingAs(await createTestUser(), stay, NOW);

    expect(await readRecords('bookings')).toHaveLength(2);
  });

  it('rejects an endAt before startAt', async () => {
    await expect(
      requestListingAs(resident, { ...stay, endAt: NOW }, NOW),
    ).rejects.toMatchObject({ code: 'bookings.endBeforeStart' });
  });

  it('rejects a stay that spans a closed date', async () => {
    await closeSunday();

    await expect(requestListingAs(resident, stay, NOW)).rejects.toMatchObject({
      code: 'bookings.dateClosed',
    });
  });

  it('takes requests for a reopened date', async () => {
    await closeSunday();
    await reopenDate.run(sunday, provider.id, NOW);

    await expect(requestListingAs(resident, stay, NOW)).resolves.toEqual(
      expect.any(String),
    );
  });

  it('cancels only the stays that occupy a date when it is closed', async () => {
    const affectedId = await requestListingAs(resident, stay, NOW);
    const unaffectedId = await requestListingAs(
      resident,
      { ...stay, endAt: SLOT_AT },
      NOW,
    );

    await closeSunday([affectedId]);

    expect(await readBooking(affectedId)).toMatchObject({
      status: 'cancelled',
      reason: 'Repairs',
    });
    expect((await readBooking(unaffectedId)).status).toBe('pending');
  });

  it('refuses a closure that would cancel a booking that the provider has not seen', async () => {
    await requestListingAs(resident, stay, NOW);

    await expect(closeSunday()).rejects.toMatchObject({
      code: 'bookings.affectedChanged',
    });
  });

  it('stays approved when a date is closed', async () => {
    await closeSunday();

    expect(await readRecords('listings')).toMatchObject([
      { status: 'approved' },
    ]);
  });
});

it.each([{ listingId: 'hotel' }, { departureId: 'launch' }])(
  'lets no other resident preview, close or reopen a date of %j',
  async resource => {
    await createOwnListing('hotel');
    await createDeparture({ id: 'launch', managerId: provider.id });
    const request = { resource, date: SUNDAY, reason: 'Fog', bookingIds: [] };

    for (const callable of [previewDateClosure, closeDate, reopenDate]) {
      await expect(
        callable.run(request, resident.id, NOW),
      ).rejects.toMatchObject({ code: 'common.permissionDenied' });
    }
  },
);

it('lists the bookable listings and the departures that the caller manages', async () => {
  await createOwnListing('hotel');
  await createOwnListing('pharmacy');
  await createDeparture({ id: 'launch', managerId: provider.id });

  expect(await listManagedResources.run({}, provider.id, NOW)).toMatchObject({
    listings: [{ id: 'hotel' }],
    departureIds: ['launch'],
  });
});

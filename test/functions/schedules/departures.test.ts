import {
  deleteDeparture,
  getDepartureManager,
  saveDeparture,
} from '../../../functions/src/schedules/departures';
import { schedulesFeature } from '../../../functions/src/schedules/feature';
import { MODERATORS_PROVIDER_ID } from '../../../src/domain/bookings/booking';
import type { Departure } from '../../../src/domain/schedules/schedule';
import {
  addDays,
  getDhakaDate,
  toTimestamp,
} from '../../../src/domain/time/dhakaTime';
import {
  readBooking,
  readNotificationOfType,
  requestTicketAs,
} from '../../fixtures/bookings';
import { readRecord, readRecords, writeRecord } from '../../fixtures/documents';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser, type TestUser } from '../../fixtures/users';

const LATER_TIMES = ['22:00', '01:30', '06:00'];
const REASON = 'The timetable has changed';
const now = Date.now();
const serviceDate = addDays(getDhakaDate(now), 3);

let moderator: TestUser;
let manager: TestUser;
let passenger: TestUser;
let departure: Departure;

function saveChanges(changes: Partial<Departure>, request: object = {}) {
  return saveDeparture.run(
    {
      record: { ...departure, ...changes },
      managerPhone: manager.phone,
      ...request,
    },
    moderator.id,
    now,
  );
}

function requestDeletion(request: object = {}) {
  return deleteDeparture.run(
    { id: departure.id, ...request },
    moderator.id,
    now,
  );
}

function requestSeat(requester = passenger): Promise<string> {
  return requestTicketAs(
    requester,
    { departureId: departure.id, serviceDate },
    now,
  );
}

const readDeparture = () => readRecord(`departures/${departure.id}`);
const readManager = () =>
  getDepartureManager.run({ departureId: departure.id }, moderator.id, now);

beforeEach(async () => {
  [moderator, manager, passenger] = await Promise.all([
    createTestUser({ role: 'moderator' }),
    createTestUser(),
    createTestUser(),
  ]);
  departure = await createDeparture({ managerId: manager.id });
});

describe('saveDeparture', () => {
  it('writes the public record without its manager', async () => {
    await saveChanges({ fareBDT: 250 });

    expect(await readDeparture()).toEqual({ ...departure, fareBDT: 250 });
  });

  it('adds an audit entry', async () => {
    await saveChanges({ fareBDT: 250 });

    expect(await readRecords('auditLog')).toMatchObject([
      { moderatorId: moderator.id, action: 'saveDeparture' },
    ]);
  });

  it.each<[string, Partial<Departure>]>([
    ['does not exist', { stopIds: ['chandpur', 'missing', 'sadarghat'] }],
    ['has another mode', { mode: 'bus' }],
  ])('rejects a stop that %s', async (_condition, changes) => {
    await expect(saveChanges(changes)).rejects.toMatchObject({
      code: 'schedules.unknownStop',
    });
  });
});

describe('the manager', () => {
  it('is returned with only a name and a phone', async () => {
    expect(await readManager()).toEqual({
      name: manager.name,
      phone: manager.phone,
    });
  });

  it('is removed by a null managerPhone', async () => {
    await saveChanges({}, { managerPhone: null });

    expect(await readManager()).toBeNull();
  });

  it('must have an account', async () => {
    await expect(
      saveChanges({}, { managerPhone: '01000000099' }),
    ).rejects.toMatchObject({ code: 'schedules.managerNotFound' });
  });

  it('must be active', async () => {
    await writeRecord(`users/${manager.id}`, { accountState: 'suspended' });

    await expect(saveChanges({})).rejects.toMatchObject({
      code: 'schedules.managerNotFound',
    });
  });

  it("receives the previous manager's bookings", async () => {
    const bookingId = await requestSeat();
    const newManager = await createTestUser();

    await saveChanges({}, { managerPhone: newManager.phone });

    expect(await readBooking(bookingId)).toMatchObject({
      providerId: newManager.id,
      status: 'pending',
    });
  });

  it('is replaced by the moderators while suspended', async () => {
    await writeRecord(`users/${manager.id}`, { accountState: 'suspended' });

    const { providerId } = await readBooking(await requestSeat());

    expect(providerId).toBe(MODERATORS_PROVIDER_ID);
  });

  it('has no assignment after a purge', async () => {
    await schedulesFeature.accountHooks!.purge!(manager.id, now);

    expect(await readRecords('departureManagers')).toEqual([]);
  });
});

describe('a departure with a future booking', () => {
  let bookingId: string;
  let cancellation: { bookingIds: string[]; reason: string };

  beforeEach(async () => {
    bookingId = await requestSeat();
    cancellation = { bookingIds: [bookingId], reason: REASON };
  });

  it('keeps the booking after an edit that does not affect it', async () => {
    await saveChanges({ fareBDT: 250 }, { cancellation });

    expect((await readBooking(bookingId)).status).toBe('pending');
  });

  it('lists the invalidated booking instead of saving', async () => {
    const { affectedBookings } = await saveChanges({ times: LATER_TIMES });

    expect(affectedBookings).toEqual([
      {
        id: bookingId,
        kind: 'launch',
        requesterName: passenger.name,
        startAt: toTimestamp(serviceDate, '21:00'),
        endAt: toTimestamp(addDays(serviceDate, 1), '05:00'),
        seats: 1,
        status: 'pending',
      },
    ]);
    expect(await readDeparture()).toEqual(departure);
  });

  it('cancels the confirmed booking with the reason and saves', async () => {
    await saveChanges({ times: LATER_TIMES }, { cancellation });

    expect(await readBooking(bookingId)).toMatchObject({
      status: 'cancelled',
      reason: REASON,
      reasonCode: 'scheduleChanged',
    });
    expect(await readDeparture()).toMatchObject({ times: LATER_TIMES });
  });

  it('notifies the passenger of the cancellation', async () => {
    await saveChanges({ times: LATER_TIMES }, { cancellation });

    expect(await readNotificationOfType('bookingCancelled')).toMatchObject({
      recipientId: passenger.id,
    });
  });

  it('cancels nothing when bookingIds omits a newer booking', async () => {
    await requestSeat(await createTestUser());

    const { affectedBookings } = await saveChanges(
      { times: LATER_TIMES },
      { cancellation },
    );

    expect(affectedBookings).toHaveLength(2);
    expect((await readBooking(bookingId)).status).toBe('pending');
  });

  it('lists the booking instead of deleting', async () => {
    expect(await requestDeletion()).toMatchObject({
      affectedBookings: [{ id: bookingId }],
    });
    expect(await readDeparture()).toEqual(departure);
  });

  it('cancels the confirmed booking and deletes the departure with its assignment', async () => {
    await requestDeletion({ cancellation });

    expect((await readBooking(bookingId)).status).toBe('cancelled');
    expect(await readDeparture()).toBeNull();
    expect(await readRecords('departureManagers')).toEqual([]);
  });

  it('accepts a retried deletion', async () => {
    await requestDeletion({ cancellation });

    expect(await requestDeletion({ cancellation })).toEqual({
      affectedBookings: [],
    });
  });
});

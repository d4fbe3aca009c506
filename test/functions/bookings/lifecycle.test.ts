import {
  cancelBookings,
  cancelListingBookings,
} from '../../../functions/src/bookings/cancellation';
import { closeDate } from '../../../functions/src/bookings/closedDates';
import { bookingsFeature } from '../../../functions/src/bookings/feature';
import {
  completeAcceptedBookings,
  expirePendingBookings,
} from '../../../functions/src/bookings/maintenance';
import { cancelBooking } from '../../../functions/src/bookings/partyActions';
import { reassignDepartureBookings } from '../../../functions/src/bookings/reassignment';
import { db } from '../../../functions/src/core/admin';
import { notificationsFeature } from '../../../functions/src/notifications/feature';
import type { Booking } from '../../../src/domain/bookings/booking';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type { Departure } from '../../../src/domain/schedules/schedule';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/dhakaTime';
import {
  acceptAs,
  cancelAs,
  declineAs,
  readAvailableSeatCount,
  readBooking,
  readNotificationOfType,
  requestListingAs,
  requestTicketAs,
} from '../../fixtures/bookings';
import { createListing } from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import { runMaintenance } from '../../fixtures/maintenance';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { FRIDAY, NOW, SLOT_AT, SUNDAY } from './times';

const ANSWER_DUE_AT = NOW + DAY_MS;
const SLOT_END_AT = SLOT_AT + 15 * MINUTE_MS;
const slot = {
  listingId: 'doctor',
  startAt: SLOT_AT,
  note: 'Fever for 3 days',
};
const { hide, purge } = bookingsFeature.accountHooks!;

let provider: TestUser;
let resident: TestUser;
let bookingId: string;

async function readStatus() {
  return (await readBooking(bookingId)).status;
}

async function readStoredJson(): Promise<string> {
  return JSON.stringify(
    await Promise.all(
      ['bookings', 'availability', 'notifications'].map(readRecords),
    ),
  );
}

beforeEach(async () => {
  [provider, resident] = await Promise.all([
    createTestUser(),
    createTestUser(),
  ]);
});

describe('a pending request for a slot', () => {
  beforeEach(async () => {
    await createListing({
      id: 'doctor',
      categoryId: 'doctor',
      title: 'Dr. Nusrat Jahan',
      phone: '01000000021',
      ownerId: provider.id,
    });
    bookingId = await requestListingAs(resident, slot, NOW);
  });

  describe('answer', () => {
    it('is accepted with a reference code 1 ms before 24 hours', async () => {
      await acceptAs(provider, bookingId, ANSWER_DUE_AT - 1);

      expect(await readBooking(bookingId)).toMatchObject({
        status: 'accepted',
        referenceCode: expect.stringMatching(/^[2-9A-Z]{6}$/),
      });
    });

    it('is refused at 24 hours, before the job has run', async () => {
      await expect(
        acceptAs(provider, bookingId, ANSWER_DUE_AT),
      ).rejects.toMatchObject({ code: 'bookings.expired' });
    });

    it('is refused once a request with a later clock has taken the slot', async () => {
      await requestListingAs(await createTestUser(), slot, ANSWER_DUE_AT);

      await expect(
        acceptAs(provider, bookingId, ANSWER_DUE_AT - 1),
      ).rejects.toMatchObject({ code: 'bookings.expired' });
    });

    it('changes nothing when it is retried', async () => {
      await acceptAs(provider, bookingId, NOW);
      const expectedBooking = await readBooking(bookingId);

      await acceptAs(provider, bookingId, NOW + MINUTE_MS);

      expect(await readBooking(bookingId)).toEqual(expectedBooking);
    });

    it('is refused from the requester', async () => {
      await expect(acceptAs(resident, bookingId, NOW)).rejects.toMatchObject({
        code: 'common.permissionDenied',
      });
    });

    it('notifies the requester', async () => {
      await declineAs(provider, bookingId, NOW);

      expect(await readNotificationOfType('bookingDeclined')).toMatchObject({
        recipientId: resident.id,
        smsDueAt: NOW + 15 * MINUTE_MS,
      });
    });

    it('cancels the provider’s unsent SMS about the request', async () => {
      await acceptAs(provider, bookingId, NOW);

      expect(await readNotificationOfType('bookingRequested')).toMatchObject({
        smsDueAt: null,
      });
    });
  });

  it('cannot be answered or cancelled by a third account, even a moderator', async () => {
    const moderator = await createTestUser({ role: 'moderator' });

    for (const performAction of [acceptAs, declineAs, cancelAs]) {
      await expect(
        performAction(moderator, bookingId, NOW),
      ).rejects.toMatchObject({ code: 'common.permissionDenied' });
    }
  });

  describe('slot', () => {
    it('is held while the request is pending', async () => {
      await expect(
        requestListingAs(resident, slot, ANSWER_DUE_AT - 1),
      ).rejects.toMatchObject({ code: 'bookings.slotTaken' });
    });

    it('is held beyond 24 hours once accepted', async () => {
      await acceptAs(provider, bookingId, NOW);

      await expect(
        requestListingAs(resident, slot, ANSWER_DUE_AT),
      ).rejects.toMatchObject({ code: 'bookings.slotTaken' });
    });

    it.each([
      ['a cancellation', () => cancelAs(resident, bookingId, NOW)],
      ['a decline', () => declineAs(provider, bookingId, NOW)],
    ])('is freed by %s', async (_label, endBooking) => {
      await endBooking();

      await expect(requestListingAs(resident, slot, NOW)).resolves.not.toBe(
        bookingId,
      );
    });

    it('is freed at 24 hours, before the job has run', async () => {
      await expect(
        requestListingAs(resident, slot, ANSWER_DUE_AT),
      ).resolves.not.toBe(bookingId);
    });
  });

  describe('cancellation', () => {
    it('by the requester notifies the provider with an immediate SMS', async () => {
      await cancelAs(resident, bookingId, NOW);

      expect(await readNotificationOfType('bookingCancelled')).toMatchObject({
        recipientId: provider.id,
        smsDueAt: NOW,
      });
    });

    it('by the requester is refused from startAt', async () => {
      await acceptAs(provider, bookingId, NOW);

      await expect(
        cancelAs(resident, bookingId, SLOT_AT),
      ).rejects.toMatchObject({ code: 'bookings.notCancellable' });
    });

    it('by the provider requires a reason', async () => {
      await acceptAs(provider, bookingId, NOW);

      await expect(
        cancelBooking.run({ bookingId }, provider.id, NOW),
      ).rejects.toMatchObject({ code: 'common.invalidRequest' });
    });

    it('cancels the requester’s unsent SMS about the acceptance', async () => {
      await acceptAs(provider, bookingId, NOW);

      await cancelAs(provider, bookingId, NOW);

      expect(await readNotificationOfType('bookingAccepted')).toMatchObject({
        smsDueAt: null,
      });
    });

    it('for a deleted listing stores a reason code and notifies the requester', async () => {
      await cancelListingBookings('doctor', NOW);

      expect(await readBooking(bookingId)).toMatchObject({
        status: 'cancelled',
        reasonCode: 'listingDeleted',
      });
      expect(await readNotificationOfType('bookingCancelled')).toMatchObject({
        recipientId: resident.id,
      });
    });
  });

  describe('scheduled job', () => {
    it('expires the request at 24 hours', async () => {
      await runMaintenance(ANSWER_DUE_AT - 1, bookingsFeature.maintenanceSteps);
      expect(await readStatus()).toBe('pending');

      await runMaintenance(ANSWER_DUE_AT, bookingsFeature.maintenanceSteps);
      expect(await readStatus()).toBe('expired');
    });

    it('completes an accepted booking at endAt', async () => {
      await acceptAs(provider, bookingId, NOW);

      await runMaintenance(SLOT_END_AT - 1, bookingsFeature.maintenanceSteps);
      expect(await readStatus()).toBe('accepted');

      await runMaintenance(SLOT_END_AT, bookingsFeature.maintenanceSteps);
      expect(await readStatus()).toBe('completed');
    });

    it('notifies the requester of an expiry once when it runs twice', async () => {
      await expirePendingBookings(ANSWER_DUE_AT);
      await expirePendingBookings(ANSWER_DUE_AT + 5 * MINUTE_MS);

      expect(await readNotificationOfType('bookingExpired')).toMatchObject({
        recipientId: resident.id,
        createdAt: ANSWER_DUE_AT,
      });
    });

    it('completes a backlog of more than one page', async () => {
      await acceptAs(provider, bookingId, NOW);
      const data = toDocumentData({
        ...(await readBooking(bookingId)),
        kind: 'service',
      });
      const batch = db.batch();
      for (let index = 0; index < 200; index++) {
        batch.set(db.doc(`bookings/backlog-${index}`), data);
      }
      await batch.commit();

      await completeAcceptedBookings(SLOT_END_AT);

      const bookings = await readRecords<Booking>('bookings');
      expect(
        bookings.filter(({ status }) => status === 'completed'),
      ).toHaveLength(201);
    });
  });

  describe('account hooks', () => {
    const partyCases = [
      ['requester', () => [resident, provider]],
      ['provider', () => [provider, resident]],
    ] as const;

    it.each(partyCases)(
      'hiding the %s cancels it and notifies the other party',
      async (_party, getParties) => {
        const [hiddenUser, otherUser] = getParties();

        await hide!(hiddenUser.id, NOW);

        expect(await readBooking(bookingId)).toMatchObject({
          status: 'cancelled',
          reasonCode: 'accountRemoved',
        });
        expect(await readNotificationOfType('bookingCancelled')).toMatchObject({
          recipientId: otherUser.id,
        });
      },
    );

    it.each(partyCases)(
      'purging the %s keeps the other party’s notification of the cancellation',
      async (_party, getParties) => {
        const [purgedUser, otherUser] = getParties();
        await hide!(purgedUser.id, NOW);

        await purge!(purgedUser.id, NOW);

        expect(await readNotificationOfType('bookingCancelled')).toMatchObject({
          recipientId: otherUser.id,
        });
      },
    );

    it('purging the requester removes their id, name, phone, note and patient', async () => {
      await purge!(resident.id, NOW);

      const storedJson = await readStoredJson();
      for (const text of [
        resident.id,
        resident.name,
        resident.phone,
        slot.note,
        'Rafi Islam',
      ]) {
        expect(storedJson).not.toContain(text);
      }
      expect((await readBooking(bookingId)).providerId).toBe(provider.id);
    });

    it('purging the provider removes their id, name, phone, title and reasons', async () => {
      await declineAs(provider, bookingId, NOW);
      await closeDate.run(
        {
          resource: { listingId: 'doctor' },
          date: FRIDAY,
          reason: 'My wedding',
          bookingIds: [],
        },
        provider.id,
        NOW,
      );

      await purge!(provider.id, NOW);
      await notificationsFeature.accountHooks!.purge!(provider.id, NOW);

      const storedJson = await readStoredJson();
      for (const text of [
        provider.id,
        provider.name,
        '01000000021',
        'Nusrat',
        'Fully booked',
        'My wedding',
      ]) {
        expect(storedJson).not.toContain(text);
      }
      expect((await readBooking(bookingId)).requesterId).toBe(resident.id);
    });
  });
});

describe('a pending ticket of a departure without an assigned account', () => {
  let departure: Departure;

  beforeEach(async () => {
    departure = await createDeparture();
    bookingId = await requestTicketAs(
      resident,
      { departureId: departure.id, serviceDate: SUNDAY },
      NOW,
    );
  });

  it('is answered by any moderator, with an audit entry', async () => {
    const moderator = await createTestUser({ role: 'moderator' });

    await acceptAs(moderator, bookingId, NOW);

    expect(await readRecords('auditLog')).toMatchObject([
      {
        moderatorId: moderator.id,
        action: 'acceptBooking',
        targetPath: `bookings/${bookingId}`,
      },
    ]);
  });

  it('cannot be answered by a resident', async () => {
    await expect(acceptAs(provider, bookingId, NOW)).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  it('moves to a newly assigned account, which is notified', async () => {
    await reassignDepartureBookings(departure, provider.id, NOW);

    expect((await readBooking(bookingId)).providerId).toBe(provider.id);
    expect(await readNotificationOfType('bookingRequested')).toMatchObject({
      recipientId: provider.id,
    });
  });

  it('deletes the earlier account’s notification when it moves again', async () => {
    const successor = await createTestUser();
    await reassignDepartureBookings(departure, provider.id, NOW);

    await reassignDepartureBookings(departure, successor.id, NOW);

    expect(await readRecords('notifications')).toMatchObject([
      { recipientId: successor.id },
    ]);
  });

  it('frees the seats of every date when it is cancelled with other tickets', async () => {
    const bookings = [{ id: bookingId }];
    for (const serviceDate of [FRIDAY, SUNDAY]) {
      const trip = { departureId: departure.id, serviceDate };
      bookings.push({ id: await requestTicketAs(provider, trip, NOW) });
    }

    await cancelBookings(bookings, { reason: 'Storm warning' }, NOW);

    for (const serviceDate of [FRIDAY, SUNDAY]) {
      expect(await readAvailableSeatCount(departure, serviceDate, NOW)).toBe(
        departure.seatsTotal,
      );
    }
  });
});

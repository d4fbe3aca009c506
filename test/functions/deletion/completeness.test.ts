import { requestDeletion } from '../../../functions/src/deletion/requestDeletion';
import { messagesFeature } from '../../../functions/src/messages/feature';
import { addDays, getDhakaDate } from '../../../src/domain/time/dhakaTime';
import { createAccountWithActivity } from '../../fixtures/accountActivity';
import {
  readAvailableSeatCount,
  readBooking,
  requestTicketAs,
} from '../../fixtures/bookings';
import { runPurge, serializeDatabase } from '../../fixtures/deletion';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser } from '../../fixtures/users';
import { setUpErrorLog } from '../../support/errorLog';
import { setUpSmsInbox } from '../../support/smsInbox';
import { waitUntil } from '../../support/waitUntil';

setUpSmsInbox();
setUpErrorLog();

async function findDocumentsContaining(values: string[]): Promise<string[]> {
  const documents = await serializeDatabase();
  return documents.filter(document =>
    values.some(value => document.includes(value)),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('an account that used every feature', () => {
  let identifiers: string[];

  /** Polls, because a trigger updates the listing index. */
  function expectNoIdentifyingDocuments() {
    return waitUntil(async () =>
      expect(await findDocumentsContaining(identifiers)).toEqual([]),
    );
  }

  beforeEach(async () => {
    const account = await createAccountWithActivity();
    identifiers = account.identifiers;
    await requestDeletion(account.user.id, Date.now());
  });

  it('is in no document after the purge', async () => {
    await runPurge();

    await expectNoIdentifyingDocuments();
  });

  it('is in no document once the next run completes an interrupted purge', async () => {
    jest
      .spyOn(messagesFeature.accountHooks!, 'purge')
      .mockRejectedValueOnce(new Error('unavailable'));
    await expect(runPurge()).rejects.toThrow();
    expect(await findDocumentsContaining(identifiers)).toContainEqual(
      expect.stringMatching(/^threads\/\w+\/messages\//),
    );

    await runPurge();

    await expectNoIdentifyingDocuments();
  });
});

describe('a ticket request of a deleted account', () => {
  const serviceDate = addDays(getDhakaDate(Date.now()), 3);

  async function deleteTicketRequester() {
    const [requester, manager] = [
      await createTestUser(),
      await createTestUser(),
    ];
    const departure = await createDeparture({
      managerId: manager.id,
      seatsTotal: 2,
    });
    const bookingId = await requestTicketAs(requester, {
      departureId: departure.id,
      serviceDate,
      seats: 2,
    });
    await requestDeletion(requester.id, Date.now());
    return { manager, departure, bookingId };
  }

  it('frees its seats at once', async () => {
    const { departure } = await deleteTicketRequester();

    expect(
      await readAvailableSeatCount(departure, serviceDate, Date.now()),
    ).toBe(2);
  });

  it('remains with the other party, anonymised', async () => {
    const { manager, bookingId } = await deleteTicketRequester();

    await runPurge();

    expect(await readBooking(bookingId)).toMatchObject({
      providerId: manager.id,
      requesterId: null,
      requesterName: '',
      requesterPhone: null,
      seats: 2,
      status: 'cancelled',
    });
  });
});

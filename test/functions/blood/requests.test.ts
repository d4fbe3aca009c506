import { createBloodRequest } from '../../../functions/src/blood/createRequest';
import {
  closeBloodRequest,
  listBloodRequests,
} from '../../../functions/src/blood/requests';
import { createBloodRequestContract } from '../../../src/domain/blood/contracts';
import type { Notification } from '../../../src/domain/notifications/notification';
import { HOUR_MS } from '../../../src/domain/time/dhakaTime';
import {
  buildRequestContent,
  createDonor,
  getDonationTime,
  postBloodRequest,
  seedDonors,
} from '../../fixtures/blood';
import { callAs } from '../../fixtures/callables';
import { readRecord, readRecords } from '../../fixtures/documents';
import { runMaintenance } from '../../fixtures/maintenance';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { setUpSmsInbox } from '../../support/smsInbox';
import { waitUntil } from '../../support/waitUntil';

const now = Date.now();
let requester: TestUser;

beforeEach(async () => {
  requester = await createTestUser();
});

describe('createBloodRequest', () => {
  const readNotifications = () => readRecords<Notification>('notifications');
  const getRecipientIds = (notifications: Notification[]) =>
    notifications.map(({ recipientId }) => recipientId).sort();

  it('notifies only the other listed donors of the group who have not muted the topic', async () => {
    const donatingRequester = await createDonor();
    const [recipientId] = await seedDonors([
      {},
      { bloodGroup: 'O-' },
      { available: false },
      { lastDonatedAt: getDonationTime(30) },
      { mutedTopics: ['blood'] },
    ]);

    const requestId = await postBloodRequest(donatingRequester);

    expect(await readNotifications()).toMatchObject([
      {
        recipientId,
        type: 'bloodRequested',
        subjectId: requestId,
        subjectTitle: 'B+, General Hospital',
      },
    ]);
  });

  it('notifies the 50 donors in the nearest areas', async () => {
    const nearestIds = await seedDonors([
      ...Array(30).fill({ area: 'hajiganj' }),
      ...Array(20).fill({ area: 'shahrasti' }),
    ]);
    await seedDonors(Array(5).fill({ area: 'haimchar' }));

    const requestId = await postBloodRequest(requester, { area: 'hajiganj' });

    expect(getRecipientIds(await readNotifications())).toEqual(
      nearestIds.sort(),
    );
    expect(await readRecord(`bloodRequests/${requestId}`)).toMatchObject({
      notifiedCount: 50,
    });
  });

  it('replaces the nearest donors who have muted the topic with more distant ones', async () => {
    await seedDonors(
      Array(55).fill({ area: 'hajiganj', mutedTopics: ['blood'] }),
    );
    const distantIds = await seedDonors(Array(5).fill({ area: 'haimchar' }));

    await postBloodRequest(requester, { area: 'hajiganj' });

    expect(getRecipientIds(await readNotifications())).toEqual(
      distantIds.sort(),
    );
  });

  describe('with the SMS gateway', () => {
    const inbox = setUpSmsInbox();

    it('sends an SMS to the 10 nearest donors who opted in', async () => {
      const [nearPhone, excludedPhone] = ['01088800001', '01088800002'];
      await seedDonors([
        ...Array(10).fill({
          phone: nearPhone,
          area: 'shahrasti',
          acceptsSms: true,
        }),
        { phone: excludedPhone, area: 'hajiganj', acceptsSms: false },
        { phone: excludedPhone, area: 'haimchar', acceptsSms: true },
      ]);

      await postBloodRequest(requester, { area: 'hajiganj' });

      // The trigger clears smsDueAt after the gateway has received the SMS.
      await waitUntil(async () =>
        expect(await readNotifications()).toMatchObject(
          Array(12).fill({ smsDueAt: null }),
        ),
      );
      expect(inbox.getTexts(nearPhone)).toEqual(
        Array(10).fill(expect.stringContaining('B+, General Hospital')),
      );
      expect(inbox.getTexts(excludedPhone)).toEqual([]);
    });
  });

  it('rejects a neededBy that has passed', async () => {
    await expect(
      postBloodRequest(requester, { neededBy: now }, now),
    ).rejects.toMatchObject({ code: 'blood.neededByPast' });
  });

  it('rejects a retry with changed content', async () => {
    const submitUnits = (units: number) =>
      createBloodRequest.run(
        {
          idempotencyKey: 'form',
          content: buildRequestContent({ units, neededBy: now + HOUR_MS }),
        },
        requester.id,
        now,
      );
    await submitUnits(1);

    await expect(submitUnits(2)).rejects.toMatchObject({
      code: 'common.alreadySubmitted',
    });
  });

  it('accepts one of two parallel requests when 2 are open', async () => {
    await postBloodRequest(requester);
    await postBloodRequest(requester);

    const results = await Promise.allSettled(
      ['third', 'fourth'].map(idempotencyKey =>
        callAs(requester, createBloodRequestContract, {
          idempotencyKey,
          content: buildRequestContent(),
        }),
      ),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      [{ reason: { code: 'blood.openRequestLimit' } }],
    );
    expect(await readRecords('bloodRequests')).toHaveLength(3);
  });

  it('does not count a request past neededBy toward the limit', async () => {
    await postBloodRequest(requester, { neededBy: now + HOUR_MS });
    await postBloodRequest(requester);
    await postBloodRequest(requester);

    await postBloodRequest(requester, {}, now + HOUR_MS);

    expect(await readRecords('bloodRequests')).toHaveLength(4);
  });
});

describe('listBloodRequests', () => {
  it('lists the requests that are still needed, most urgent first', async () => {
    await postBloodRequest(requester, {
      hospital: 'Later',
      neededBy: now + 3 * HOUR_MS,
    });
    await postBloodRequest(requester, {
      hospital: 'Overdue',
      neededBy: now + HOUR_MS,
    });
    await postBloodRequest(requester, {
      hospital: 'Sooner',
      neededBy: now + 2 * HOUR_MS,
    });

    const { items } = await listBloodRequests.run(
      { scope: 'open' },
      null,
      now + HOUR_MS,
    );

    expect(items.map(request => request.hospital)).toEqual(['Sooner', 'Later']);
  });

  it("omits the requester's uid", async () => {
    await postBloodRequest(requester);

    const { items } = await listBloodRequests.run({ scope: 'open' }, null, now);

    expect(JSON.stringify(items[0])).not.toContain(requester.id);
  });

  it("lists only the caller's requests in scope own, closed ones included", async () => {
    const requestId = await postBloodRequest(requester);
    await postBloodRequest(await createTestUser());
    await closeBloodRequest.run(
      { requestId, status: 'closed' },
      requester.id,
      now,
    );

    const { items } = await listBloodRequests.run(
      { scope: 'own' },
      requester.id,
      now,
    );

    expect(items).toMatchObject([
      { id: requestId, status: 'closed', isOwn: true },
    ]);
  });
});

it('lets only the requester close a request', async () => {
  const requestId = await postBloodRequest(requester);
  const otherUser = await createTestUser();

  await expect(
    closeBloodRequest.run({ requestId, status: 'closed' }, otherUser.id, now),
  ).rejects.toMatchObject({
    code: 'common.permissionDenied',
  });
});

it('closes only the open requests past neededBy in the scheduled job', async () => {
  const neededBy = now + HOUR_MS;
  const overdueId = await postBloodRequest(requester, { neededBy });
  const fulfilledId = await postBloodRequest(requester, { neededBy });
  const futureId = await postBloodRequest(requester, {
    neededBy: neededBy + 1,
  });
  await closeBloodRequest.run(
    { requestId: fulfilledId, status: 'fulfilled' },
    requester.id,
    now,
  );

  await runMaintenance(neededBy);

  expect(
    await Promise.all(
      [overdueId, fulfilledId, futureId].map(id =>
        readRecord(`bloodRequests/${id}`),
      ),
    ),
  ).toMatchObject([
    { status: 'closed' },
    { status: 'fulfilled' },
    { status: 'open' },
  ]);
});

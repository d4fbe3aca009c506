import { notificationsFeature } from '../../../functions/src/notifications/feature';
import {
  MAX_FAILURE_COUNT_PER_RUN,
  sendDueSms,
  SMS_RETRY_DELAY_MS,
} from '../../../functions/src/notifications/smsDelivery';
import { MAX_SMS_AGE_MS } from '../../../src/domain/notifications/sms';
import { MINUTE_MS } from '../../../src/domain/time/dhakaTime';
import { writeRecord } from '../../fixtures/documents';
import { runMaintenance } from '../../fixtures/maintenance';
import {
  createNotification,
  readNotifications,
} from '../../fixtures/notifications';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { setUpErrorLog } from '../../support/errorLog';
import { setUpSmsInbox } from '../../support/smsInbox';
import { waitUntil } from '../../support/waitUntil';

setUpErrorLog();
const inbox = setUpSmsInbox();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

describe('an SMS that is due later', () => {
  const createdAt = Date.now();
  const smsDueAt = createdAt + 15 * MINUTE_MS;

  beforeEach(() => createNotification(user, { smsDueAt }, createdAt));

  it('is not sent before smsDueAt', async () => {
    await sendDueSms(smsDueAt - 1);

    expect(inbox.getTexts(user.phone)).toEqual([]);
  });

  it('is sent by the scheduled job at smsDueAt', async () => {
    await runMaintenance(smsDueAt);

    expect(inbox.getTexts(user.phone)).toEqual([
      'Your booking was accepted\nDr. Rahman\nSee the Mohona app.',
    ]);
  });

  it("is written in the recipient's language", async () => {
    await writeRecord(`users/${user.id}`, { language: 'bn' });

    await sendDueSms(smsDueAt);

    expect(inbox.getTexts(user.phone)).toEqual([
      expect.stringContaining('আপনার বুকিং নিশ্চিত হয়েছে'),
    ]);
  });

  it('is sent once by concurrent and repeated runs', async () => {
    await Promise.all([sendDueSms(smsDueAt), sendDueSms(smsDueAt)]);
    await sendDueSms(smsDueAt + SMS_RETRY_DELAY_MS);

    expect(inbox.getTexts(user.phone)).toHaveLength(1);
  });

  it('is not sent once the notification is seen', async () => {
    const [{ id }] = await readNotifications();
    await writeRecord(`notifications/${id}`, { seenAt: createdAt });

    await sendDueSms(smsDueAt);

    expect(inbox.getTexts(user.phone)).toEqual([]);
  });

  it.each([
    ['has muted the topic', { mutedTopics: ['bookings'] }],
    ['has no phone', { phone: null }],
  ])('is dropped when the recipient %s', async (_condition, fields) => {
    await writeRecord(`users/${user.id}`, fields);

    await sendDueSms(smsDueAt);

    expect(inbox.getTexts(user.phone)).toEqual([]);
    expect(await readNotifications()).toMatchObject([{ smsDueAt: null }]);
  });

  describe('after a gateway failure', () => {
    beforeEach(async () => {
      await inbox.stopGateway();
      await sendDueSms(smsDueAt);
      await inbox.startGateway();
    });

    it('is sent by a later run', async () => {
      await sendDueSms(smsDueAt + SMS_RETRY_DELAY_MS);

      expect(inbox.getTexts(user.phone)).toHaveLength(1);
    });

    it('is dropped once it is stale', async () => {
      await sendDueSms(createdAt + MAX_SMS_AGE_MS + 1);

      expect(inbox.getTexts(user.phone)).toEqual([]);
      expect(await readNotifications()).toMatchObject([{ smsDueAt: null }]);
    });
  });

  it('is left for the next run after MAX_FAILURE_COUNT_PER_RUN failures', async () => {
    for (let index = 0; index < MAX_FAILURE_COUNT_PER_RUN; index++) {
      await createNotification(user, {
        subjectId: `earlier-${index}`,
        smsDueAt: smsDueAt - 1,
      });
    }
    await inbox.stopGateway();

    await sendDueSms(smsDueAt);

    expect(await readNotifications()).toContainEqual(
      expect.objectContaining({ subjectId: 'booking-1', smsDueAt }),
    );
  });
});

describe('an SMS that is due at creation', () => {
  async function createAndAwaitSms() {
    const now = Date.now();
    await createNotification(user, { smsDueAt: now }, now);
    await waitUntil(async () =>
      expect(await readNotifications()).toMatchObject([{ smsDueAt: null }]),
    );
  }

  it('is sent without the scheduled job', async () => {
    await createAndAwaitSms();

    expect(inbox.getTexts(user.phone)).toHaveLength(1);
  });

  it('is sent when its notification replaces an earlier one', async () => {
    await createNotification(user, {}, Date.now() - MINUTE_MS);

    await createAndAwaitSms();

    expect(inbox.getTexts(user.phone)).toHaveLength(1);
  });
});

it("purges only the account's own notifications", async () => {
  const otherUser = await createTestUser();
  await createNotification(user);
  await createNotification(otherUser);

  await notificationsFeature.accountHooks!.purge!(user.id, Date.now());

  expect(await readNotifications()).toMatchObject([
    { recipientId: otherUser.id },
  ]);
});

import { db } from '../../../functions/src/core/admin';
import { purgeModerationData } from '../../../functions/src/moderation/purge';
import {
  restoreAccount,
  suspendAccount,
} from '../../../functions/src/suspension/callables';
import { finishInterruptedSuspensions } from '../../../functions/src/suspension/pendingHooks';
import { isPhoneSuspended } from '../../../functions/src/suspension/records';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { createListing } from '../../fixtures/directory';
import { readRecord, readRecords, writeRecord } from '../../fixtures/documents';
import { createModerator, reportPerson } from '../../fixtures/moderation';
import { createTestUser, type TestUser } from '../../fixtures/users';

const now = Date.now();

let moderator: TestUser;
let user: TestUser;

function suspendUser(userId = user.id) {
  return suspendAccount.run({ userId, reason: 'Fraud' }, moderator.id, now);
}

function restoreUser() {
  return restoreAccount.run({ userId: user.id }, moderator.id, now);
}

/** Writes what `suspendAccount` leaves when it stops before its hooks. */
async function writeInterruptedSuspension() {
  await writeRecord(`users/${user.id}`, { accountState: 'suspended' });
  await writeRecord('suspensions/interrupted', {
    userId: user.id,
    pendingHook: 'hide',
  });
}

beforeEach(async () => {
  [moderator, user] = await Promise.all([createModerator(), createTestUser()]);
});

describe('suspendAccount', () => {
  it('suspends the account and hides its listings', async () => {
    await createListing({ id: 'shop', ownerId: user.id });

    await suspendUser();

    expect(await readRecord(`users/${user.id}`)).toMatchObject({
      accountState: 'suspended',
    });
    expect(await readRecord('listings/shop')).toMatchObject({
      status: 'paused',
    });
  });

  it('resolves the open reports about the account', async () => {
    await reportPerson(await createTestUser(), user);

    await suspendUser();

    expect(await readRecords('personReports')).toMatchObject([
      { status: 'resolved' },
    ]);
  });

  it('adds one audit entry for a retry', async () => {
    await suspendUser();
    await suspendUser();

    expect(await readRecords('auditLog')).toMatchObject([
      { action: 'suspendAccount', moderatorId: moderator.id },
    ]);
  });

  it('refuses a staff account', async () => {
    await expect(suspendUser(moderator.id)).rejects.toMatchObject({
      code: 'moderation.staffAccount',
    });
  });

  it('is finished by the scheduled job after an interruption', async () => {
    await createListing({ id: 'shop', ownerId: user.id });
    await writeInterruptedSuspension();

    await finishInterruptedSuspensions(now);

    expect(await readRecord('listings/shop')).toMatchObject({
      status: 'paused',
    });
  });
});

describe('restoreAccount', () => {
  it('reactivates the account and publishes its listings again', async () => {
    await createListing({ id: 'shop', ownerId: user.id });
    await suspendUser();

    await restoreUser();

    expect(await readRecord(`users/${user.id}`)).toMatchObject({
      accountState: 'active',
    });
    expect(await readRecord('listings/shop')).toMatchObject({
      status: 'approved',
    });
    expect(await readRecords('suspensions')).toEqual([]);
  });

  it('refuses an account that is being deleted', async () => {
    await writeRecord(`users/${user.id}`, { accountState: 'deleting' });

    await expect(restoreUser()).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });

  it('refuses while the content is still being hidden', async () => {
    await writeInterruptedSuspension();

    await expect(restoreUser()).rejects.toMatchObject({
      code: 'moderation.accountUpdating',
    });
  });
});

describe('after a suspended account is purged', () => {
  beforeEach(async () => {
    await suspendUser();
    await purgeModerationData(user.id, now);
  });

  it.each([
    [89, true],
    [90, false],
  ])('on day %i, isPhoneSuspended is %s', async (dayCount, isExpected) => {
    const isSuspended = await db.runTransaction(transaction =>
      isPhoneSuspended(transaction, user.phone!, now + dayCount * DAY_MS),
    );

    expect(isSuspended).toBe(isExpected);
  });

  it('keeps none of its uid, name, phone or reason', async () => {
    const storedText = JSON.stringify([
      await readRecords('suspensions'),
      await readRecords('auditLog'),
    ]);

    expect(storedText).not.toMatch(
      new RegExp([user.id, user.name, user.phone, 'Fraud'].join('|')),
    );
  });
});

import { registerAccount } from '../../../functions/src/accounts/registerAccount';
import { readUser } from '../../../functions/src/core/access';
import { auth } from '../../../functions/src/core/admin';
import {
  PURGE_DELAY_MS,
  purgeDeletedAccounts,
} from '../../../functions/src/deletion/purgeAccounts';
import { deleteAccount } from '../../../functions/src/deletion/requestDeletion';
import { photosFeature } from '../../../functions/src/photos/feature';
import { requestPhoneConfirmationCodeContract } from '../../../src/domain/accounts/contracts';
import type { User } from '../../../src/domain/accounts/user';
import { callAs } from '../../fixtures/callables';
import { runPurge } from '../../fixtures/deletion';
import { createListing } from '../../fixtures/directory';
import { readPublishedIds } from '../../fixtures/listingIndex';
import { createTestUser } from '../../fixtures/users';
import { setUpErrorLog } from '../../support/errorLog';
import { setUpSmsInbox } from '../../support/smsInbox';
import { waitUntil } from '../../support/waitUntil';

const now = Date.now();
const inbox = setUpSmsInbox();
setUpErrorLog();

async function createDeletedUser(
  overrides: Partial<User> = {},
  requestedAt = now,
) {
  const user = await createTestUser(overrides);
  await deleteAccount.run({}, user.id, requestedAt);
  return user;
}

afterEach(() => jest.restoreAllMocks());

describe('deleteAccount', () => {
  it.each(['active', 'suspended'] as const)(
    'marks an account that is %s as deleting',
    async accountState => {
      const user = await createDeletedUser({ accountState });

      expect(await readUser(user.id)).toMatchObject({
        accountState: 'deleting',
        deletionRequestedAt: now,
      });
    },
  );

  it('keeps the time of the first request on a retry', async () => {
    const user = await createDeletedUser();

    await deleteAccount.run({}, user.id, now + 1);

    expect(await readUser(user.id)).toMatchObject({ deletionRequestedAt: now });
  });

  it('disables sign-in', async () => {
    const user = await createDeletedUser();

    expect((await auth.getUser(user.id)).disabled).toBe(true);
  });

  it('blocks a token that was issued earlier', async () => {
    const user = await createDeletedUser();

    await expect(
      callAs(user, requestPhoneConfirmationCodeContract, {
        phone: '01000000001',
      }),
    ).rejects.toThrow(/no active account|unauthenticated/i);
  });

  it('removes the listings of the account from the index', async () => {
    const user = await createTestUser();
    await createListing({ ownerId: user.id });

    await deleteAccount.run({}, user.id, Date.now());

    await waitUntil(async () => expect(await readPublishedIds()).toEqual([]));
  });

  it('deletes the Auth user of an unfinished sign-up at once', async () => {
    const { uid } = await auth.createUser({ email: 'mitu@mohona.test' });

    await deleteAccount.run({}, uid, now);

    expect((await auth.listUsers()).users).toEqual([]);
  });
});

describe('purgeDeletedAccounts', () => {
  it('deletes only the Auth users that asked for it', async () => {
    const activeUser = await createTestUser();
    await createDeletedUser();

    await runPurge();

    const { users } = await auth.listUsers();
    expect(users.map(({ uid }) => uid)).toEqual([activeUser.id]);
  });

  it('waits until calls that were in progress have ended', async () => {
    const user = await createDeletedUser();

    await purgeDeletedAccounts(now + PURGE_DELAY_MS - 1);

    expect(await readUser(user.id)).not.toBeNull();
  });

  it('confirms completion by SMS', async () => {
    const user = await createDeletedUser();

    await runPurge();

    expect(inbox.getTexts(user.phone)).toEqual([
      expect.stringContaining('have been deleted'),
    ]);
  });

  it('prevents the old token from registering again', async () => {
    const user = await createDeletedUser();
    await runPurge();

    await expect(
      registerAccount.run(
        {
          name: 'Mitu',
          area: 'kachua',
          language: 'en',
          hasAcceptedTerms: true,
        },
        user.id,
        now,
      ),
    ).rejects.toMatchObject({ code: 'accounts.signUpExpired' });
  });

  it('purges later accounts when one fails', async () => {
    const failingUser = await createDeletedUser({}, now - 1);
    const laterUser = await createDeletedUser();
    jest
      .spyOn(photosFeature.accountHooks!, 'purge')
      .mockRejectedValueOnce(new Error('unavailable'));

    await expect(runPurge()).rejects.toThrow('purge failed for 1 account(s)');

    expect(await readUser(failingUser.id)).not.toBeNull();
    expect(await readUser(laterUser.id)).toBeNull();
  });
});

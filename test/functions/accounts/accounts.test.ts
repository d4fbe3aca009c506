import { randomUUID } from 'node:crypto';
import {
  confirmPhone,
  requestPhoneConfirmationCode,
} from '../../../functions/src/accounts/confirmPhone';
import { deleteExpiredSignUps } from '../../../functions/src/accounts/deleteExpiredSignUps';
import { findUidByPhone } from '../../../functions/src/accounts/phoneIndex';
import { registerAccount } from '../../../functions/src/accounts/registerAccount';
import {
  requestSignInCode,
  SIGN_UP_LIFETIME_MS,
  signInWithCode,
} from '../../../functions/src/accounts/signIn';
import { readUser } from '../../../functions/src/core/access';
import { auth } from '../../../functions/src/core/admin';
import { requestDeletion } from '../../../functions/src/deletion/requestDeletion';
import { suspendAccount } from '../../../functions/src/suspension/callables';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { createWrongCode, exchangeCustomToken } from '../../fixtures/accounts';
import { runPurge } from '../../fixtures/deletion';
import { readRecords, writeRecord } from '../../fixtures/documents';
import { createTestUser } from '../../fixtures/users';
import { setUpSmsInbox } from '../../support/smsInbox';

const phone = '01000000001';
const now = Date.now();
const registration = {
  name: 'মিতু আক্তার',
  area: 'kachua',
  language: 'bn',
  hasAcceptedTerms: true,
};
const inbox = setUpSmsInbox();

async function signInByPhone(typedPhone = phone): Promise<string> {
  await requestSignInCode.run({ phone: typedPhone, language: 'en' }, null, now);
  const code = await inbox.waitForCode(phone);
  const { customToken } = await signInWithCode.run(
    { phone: typedPhone, code, requestId: randomUUID() },
    null,
    now,
  );
  return exchangeCustomToken(customToken);
}

async function signUpByPhone(registeredAt = now) {
  const uid = await signInByPhone();
  await registerAccount.run(registration, uid, registeredAt);
  return readUser(uid);
}

async function receiveConfirmationCode(uid: string) {
  await requestPhoneConfirmationCode.run({ phone }, uid, now);
  return {
    phone,
    code: await inbox.waitForCode(phone),
    requestId: randomUUID(),
  };
}

async function confirmPhoneAs(uid: string) {
  return confirmPhone.run(await receiveConfirmationCode(uid), uid, now);
}

describe('signInWithCode', () => {
  it.each([phone, '+৮৮০ ১০০০-০০০০০১'])(
    'signs in to the account of %s',
    async typedPhone => {
      const user = await createTestUser({ phone });

      expect(await signInByPhone(typedPhone)).toBe(user.id);
    },
  );

  it('returns the same uid when a sign-up is resumed', async () => {
    const uid = await signInByPhone();

    expect(await signInByPhone()).toBe(uid);
  });

  it('rejects a phone confirmation code', async () => {
    const user = await createTestUser({ phone: null });

    await expect(
      signInWithCode.run(await receiveConfirmationCode(user.id), null, now),
    ).rejects.toMatchObject({ code: 'accounts.wrongCode' });
  });
});

describe('registerAccount', () => {
  it('creates an active resident with the confirmed number', async () => {
    expect(await signUpByPhone()).toMatchObject({
      name: 'মিতু আক্তার',
      area: 'kachua',
      phone,
      role: 'resident',
      accountState: 'active',
      termsAcceptedAt: now,
    });
  });

  it('ignores a role and a phone in the payload', async () => {
    const { uid } = await auth.createUser({ email: 'mitu@mohona.test' });

    await registerAccount.run(
      { ...registration, role: 'moderator', phone },
      uid,
      now,
    );

    expect(await readUser(uid)).toMatchObject({
      role: 'resident',
      phone: null,
    });
  });

  it('requires acceptance of the terms', async () => {
    const uid = await signInByPhone();

    await expect(
      registerAccount.run(
        { ...registration, hasAcceptedTerms: false },
        uid,
        now,
      ),
    ).rejects.toMatchObject({ code: 'common.invalidRequest' });
  });

  it('leaves an existing account unchanged', async () => {
    const { id } = await createTestUser({ accountState: 'suspended' });
    const expectedUser = await readUser(id);

    await registerAccount.run(registration, id, now);

    expect(await readUser(id)).toEqual(expectedUser);
  });

  it('rejects a sign-up whose number another account has since confirmed', async () => {
    const uid = await signInByPhone();
    await confirmPhoneAs((await createTestUser({ phone: null })).id);

    await expect(
      registerAccount.run(registration, uid, now),
    ).rejects.toMatchObject({ code: 'accounts.signUpExpired' });
  });
});

describe('deleteExpiredSignUps', () => {
  const expiresAt = now + SIGN_UP_LIFETIME_MS;

  it('deletes the number and the Auth user of an unfinished sign-up', async () => {
    await signInByPhone();

    await deleteExpiredSignUps(expiresAt);

    expect(await readRecords('phoneIndex')).toEqual([]);
    expect((await auth.listUsers()).users).toEqual([]);
  });

  it('counts the lifetime from the latest sign-in', async () => {
    const uid = await signInByPhone();
    await writeRecord(`phoneIndex/${phone}`, { signUpExpiresAt: now });
    await signInByPhone();

    await deleteExpiredSignUps(expiresAt - 1);

    expect(await findUidByPhone(phone)).toBe(uid);
  });

  it('keeps the number of a completed sign-up', async () => {
    const user = await signUpByPhone();

    await deleteExpiredSignUps(expiresAt);

    expect(await findUidByPhone(phone)).toBe(user?.id);
  });

  it('keeps the number of an account that has signed in again', async () => {
    const user = await createTestUser({ phone });
    await signInByPhone();

    await deleteExpiredSignUps(expiresAt);

    expect(await findUidByPhone(phone)).toBe(user.id);
  });
});

describe('readUser', () => {
  it('replaces an unknown area with the headquarters', async () => {
    const { id } = await createTestUser({ area: 'kachua' });

    await writeRecord(`users/${id}`, { area: 'unknown' });

    expect(await readUser(id)).toMatchObject({ area: 'chandpur-sadar' });
  });
});

describe('confirmPhone', () => {
  it('lets an email account sign in with its confirmed number', async () => {
    const user = await createTestUser({ phone: null });

    await confirmPhoneAs(user.id);

    expect(await signInByPhone()).toBe(user.id);
  });

  it('releases the previous number', async () => {
    const user = await createTestUser();

    await confirmPhoneAs(user.id);

    expect(await readRecords('phoneIndex')).toEqual([
      { id: phone, uid: user.id },
    ]);
  });

  it('changes nothing for a wrong code', async () => {
    const user = await createTestUser({ phone: null });
    const submission = await receiveConfirmationCode(user.id);

    await expect(
      confirmPhone.run(
        { ...submission, code: createWrongCode(submission.code) },
        user.id,
        now,
      ),
    ).rejects.toMatchObject({ code: 'accounts.wrongCode' });
    expect(await readUser(user.id)).toMatchObject({ phone: null });
  });

  it('succeeds on a retry', async () => {
    const user = await createTestUser({ phone: null });
    const submission = await receiveConfirmationCode(user.id);
    await confirmPhone.run(submission, user.id, now);

    await confirmPhone.run(submission, user.id, now);

    expect(await readUser(user.id)).toMatchObject({ phone });
  });

  it('rejects the number of another account, but only after the code', async () => {
    await createTestUser({ phone });
    const user = await createTestUser({ phone: null });
    const submission = await receiveConfirmationCode(user.id);

    await expect(
      confirmPhone.run(submission, user.id, now),
    ).rejects.toMatchObject({ code: 'accounts.phoneInUse' });
  });
});

describe('the number of a deleted account', () => {
  it('opens a new account that the purge of the old one leaves intact', async () => {
    const oldUser = await createTestUser({ phone });
    await requestDeletion(oldUser.id, now);
    const newUser = await signUpByPhone();

    await runPurge();

    expect(newUser).toMatchObject({ accountState: 'active' });
    expect(await readUser(await signInByPhone())).toEqual(newUser);
  });
});

describe('the number of a deleted suspended account', () => {
  beforeEach(async () => {
    const user = await createTestUser({ phone });
    const moderator = await createTestUser({ role: 'moderator' });
    await suspendAccount.run(
      { userId: user.id, reason: 'Fraud' },
      moderator.id,
      now,
    );
    await requestDeletion(user.id, now);
  });

  it('opens a suspended account before the purge', async () => {
    expect(await signUpByPhone()).toMatchObject({ accountState: 'suspended' });
  });

  it.each([
    { dayCount: 89, accountState: 'suspended' },
    { dayCount: 91, accountState: 'active' },
  ])(
    'opens an account that is $accountState after $dayCount days',
    async ({ dayCount, accountState }) => {
      await runPurge();

      expect(await signUpByPhone(Date.now() + dayCount * DAY_MS)).toMatchObject(
        { accountState },
      );
    },
  );

  it('cannot be added to another account', async () => {
    await runPurge();
    const user = await createTestUser({ phone: null });

    await expect(confirmPhoneAs(user.id)).rejects.toMatchObject({
      code: 'accounts.phoneSuspended',
    });
  });
});

import { randomUUID } from 'node:crypto';
import { redeemCode } from '../../../functions/src/accounts/codes/redeemCode';
import { sendCode } from '../../../functions/src/accounts/codes/sendCode';
import type { CodeScope } from '../../../functions/src/accounts/codes/storedCode';
import {
  requestSignInCodeContract,
  signInWithCodeContract,
} from '../../../src/domain/accounts/contracts';
import {
  MINUTE_MS,
  SECOND_MS,
  toTimestamp,
} from '../../../src/domain/time/dhakaTime';
import { createWrongCode } from '../../fixtures/accounts';
import { callAs } from '../../fixtures/callables';
import { readRecords } from '../../fixtures/documents';
import { createTestUser } from '../../fixtures/users';
import { setUpErrorLog } from '../../support/errorLog';
import { setUpSmsInbox } from '../../support/smsInbox';

const phone = '01000000001';
const scope: CodeScope = { phone, purpose: 'signIn' };
const now = toTimestamp('2030-01-10', '10:00');
const inbox = setUpSmsInbox();
setUpErrorLog();

async function receiveCode(sentAt = now, codeScope = scope): Promise<string> {
  await sendCode(codeScope, 'en', sentAt);
  return inbox.waitForCode(phone);
}

function submitCode(code: string, submittedAt = now, codeScope = scope) {
  return redeemCode(codeScope, { code, requestId: randomUUID() }, submittedAt);
}

async function submitWrongCodes(code: string, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expect(submitCode(createWrongCode(code))).rejects.toMatchObject({
      code: 'accounts.wrongCode',
    });
  }
}

afterEach(() => jest.restoreAllMocks());

describe('sendCode', () => {
  it('writes the code in ASCII digits in a Bangla SMS', async () => {
    await sendCode(scope, 'bn', now);

    expect(inbox.getTexts(phone)).toEqual([
      expect.stringMatching(/^মোহনা.* \d{6} /),
    ]);
  });

  it('stores neither the code nor the number', async () => {
    const code = await receiveCode();

    const storedJson = JSON.stringify([
      await readRecords('phoneCodes'),
      await readRecords('rateLimits'),
    ]);

    expect(storedJson).not.toMatch(new RegExp(`\\b${code}\\b|${phone}`));
  });

  it('sends nothing for a resend within 60 s', async () => {
    await receiveCode();

    const delivery = await sendCode(scope, 'en', now + 59 * SECOND_MS);

    expect(delivery).toEqual({ resendDelayMs: SECOND_MS });
    expect(inbox.getTexts(phone)).toHaveLength(1);
  });

  it('sends one SMS for parallel requests', async () => {
    await Promise.all(
      Array.from({ length: 3 }, () =>
        callAs(null, requestSignInCodeContract, { phone, language: 'en' }),
      ),
    );

    expect(inbox.getTexts(phone)).toHaveLength(1);
  });

  it('rejects a request for another purpose within 60 s', async () => {
    await receiveCode();

    await expect(
      sendCode({ phone, purpose: 'deleteAccount' }, 'en', now + 15 * SECOND_MS),
    ).rejects.toMatchObject({
      code: 'accounts.resendTooSoon',
      params: { seconds: 45 },
    });
  });

  it('needs no delay after the earlier code was used', async () => {
    await submitCode(await receiveCode());

    await sendCode(scope, 'en', now);

    expect(inbox.getTexts(phone)).toHaveLength(2);
  });

  it('voids the earlier code on a resend', async () => {
    const earlierCode = await receiveCode(now - MINUTE_MS);
    await receiveCode();

    await expect(submitCode(earlierCode)).rejects.toMatchObject({
      code: 'accounts.wrongCode',
    });
  });

  it('rejects a sixth code for one number in an hour', async () => {
    for (let minute = 0; minute < 5; minute++) {
      await receiveCode(now + minute * MINUTE_MS);
    }

    await expect(receiveCode(now + 5 * MINUTE_MS)).rejects.toMatchObject({
      code: 'common.hourlyLimit',
    });
  });

  it('reports SMTP failures, which use up neither the resend delay nor the hourly limit', async () => {
    await inbox.stopGateway();
    for (let attempt = 0; attempt < 5; attempt++) {
      await expect(receiveCode()).rejects.toMatchObject({
        code: 'common.smsUnavailable',
      });
    }
    await inbox.startGateway();

    await expect(submitCode(await receiveCode())).resolves.toBeUndefined();
  });

  it('keeps the earlier code valid when a resend fails', async () => {
    const code = await receiveCode(now - MINUTE_MS);
    await inbox.stopGateway();
    await expect(receiveCode()).rejects.toThrow();
    await inbox.startGateway();

    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  it('answers a known and a new number alike when only the new-number budget is exhausted', async () => {
    const knownPhone = '01000000002';
    await createTestUser({ phone: knownPhone });
    jest.replaceProperty(process, 'env', {
      ...process.env,
      SMS_BUDGET_NEW_NUMBERS: '0',
    });

    const newDelivery = await sendCode(scope, 'en', now);
    const knownDelivery = await sendCode(
      { ...scope, phone: knownPhone },
      'en',
      now,
    );

    expect(newDelivery).toEqual(knownDelivery);
    expect(inbox.getTexts(phone)).toHaveLength(0);
    expect(inbox.getTexts(knownPhone)).toHaveLength(1);
  });
});

describe('redeemCode', () => {
  it('accepts a code just before 5 minutes have passed', async () => {
    await expect(
      submitCode(await receiveCode(), now + 5 * MINUTE_MS - 1),
    ).resolves.toBeUndefined();
  });

  it('rejects a code after 5 minutes', async () => {
    await expect(
      submitCode(await receiveCode(), now + 5 * MINUTE_MS),
    ).rejects.toMatchObject({ code: 'accounts.codeExpired' });
  });

  it('rejects a code that was never requested', async () => {
    await expect(submitCode('123456')).rejects.toMatchObject({
      code: 'accounts.codeExpired',
    });
  });

  it('rejects a used code', async () => {
    const code = await receiveCode();
    await submitCode(code);

    await expect(submitCode(code)).rejects.toMatchObject({
      code: 'accounts.codeExpired',
    });
  });

  it('accepts a retry with the same requestId', async () => {
    const submission = { code: await receiveCode(), requestId: randomUUID() };
    await redeemCode(scope, submission, now);

    await expect(redeemCode(scope, submission, now)).resolves.toBeUndefined();
  });

  it.each<Partial<CodeScope>>([
    { purpose: 'signIn' },
    { uid: 'other' },
    { listingId: 'other' },
  ])('rejects a code outside its scope: %j', async difference => {
    const claimScope: CodeScope = {
      phone,
      purpose: 'claimListing',
      uid: 'claimant',
      listingId: 'shop',
    };
    const code = await receiveCode(now, claimScope);

    await expect(
      submitCode(code, now, { ...claimScope, ...difference }),
    ).rejects.toMatchObject({ code: 'accounts.wrongCode' });
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 4);

    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  it('rejects the correct code on the sixth attempt', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 5);

    await expect(submitCode(code)).rejects.toMatchObject({
      code: 'accounts.codeLocked',
    });
  });

  it('gives 20 parallel wrong codes 5 attempts in all', async () => {
    const code = createWrongCode(await receiveCode(Date.now()));

    const errorCodes = await Promise.all(
      Array.from({ length: 20 }, () =>
        callAs(null, signInWithCodeContract, {
          phone,
          code,
          requestId: randomUUID(),
        }).catch(error => error.code),
      ),
    );

    expect(errorCodes.sort()).toEqual([
      ...Array(15).fill('accounts.codeLocked'),
      ...Array(5).fill('accounts.wrongCode'),
    ]);
  });
});

import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  RESEND_DELAY_MS,
  type CodeDelivery,
} from '../../../../src/domain/accounts/phoneCode';
import { AppError } from '../../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../../src/domain/documents/timestamps';
import type { Language } from '../../../../src/domain/text/language';
import { SECOND_MS } from '../../../../src/domain/time/dhakaTime';
import { createLanguageFormatter } from '../../../../src/i18n/formatter';
import { db } from '../../core/admin';
import { toRecord } from '../../core/documents';
import { consumeQuota, refundQuota, type Quota } from '../../core/quotas';
import { sendSms, SmsBudgetError } from '../../sms/sendSms';
import { findUidByPhone } from '../phoneIndex';
import {
  getCodeReference,
  hashCode,
  hashPhone,
  hashScope,
  type CodeScope,
  type StoredCode,
} from './storedCode';

const CODE_QUOTA: Quota = { name: 'phoneCodes', limit: 5, window: 'hour' };

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function createStoredCode(
  scope: CodeScope,
  codeHash: string | null,
  now: number,
): StoredCode {
  return {
    codeHash,
    expiresAt: now + CODE_LIFETIME_MS,
    failedAttemptCount: 0,
    redemptionHash: null,
    scopeHash: hashScope(scope),
    resendAt: now + RESEND_DELAY_MS,
  };
}

/**
 * Starts the resend delay and resolves 0. If a request with the same scope has
 * already started it, resolves the remaining milliseconds instead.
 */
function reserveDelivery(scope: CodeScope, now: number): Promise<number> {
  const reference = getCodeReference(scope.phone);
  const reservation = createStoredCode(scope, null, now);
  const { scopeHash, resendAt } = reservation;

  return db.runTransaction(async transaction => {
    const storedCode = toRecord<StoredCode>(await transaction.get(reference));
    if (storedCode && now < storedCode.resendAt) {
      const remainingMs = storedCode.resendAt - now;
      if (storedCode.scopeHash !== scopeHash) {
        throw new AppError(
          'accounts.resendTooSoon',
          `next code is allowed in ${remainingMs} ms`,
          {
            seconds: Math.ceil(remainingMs / SECOND_MS),
          },
        );
      }
      return remainingMs;
    }
    await consumeQuota(transaction, CODE_QUOTA, hashPhone(scope.phone), now);
    transaction.set(
      reference,
      toDocumentData(storedCode ? { scopeHash, resendAt } : reservation),
      { merge: true },
    );
    return 0;
  });
}

async function cancelReservation(phone: string, now: number): Promise<void> {
  await getCodeReference(phone).update(toDocumentData({ resendAt: now }));
  await refundQuota(CODE_QUOTA, hashPhone(phone), now);
}

async function sendCodeSms(
  phone: string,
  text: string,
  now: number,
): Promise<void> {
  const budget = (await findUidByPhone(phone)) ? 'knownNumber' : 'newNumber';
  try {
    await sendSms({ phone, text, budget }, now);
  } catch (error) {
    // An error for only one of the two budgets would reveal whether `phone` has an account.
    if (!(error instanceof SmsBudgetError)) {
      throw error;
    }
  }
}

/** Sends a new code, which voids the number's earlier one. A repeat within the resend delay sends nothing. */
export async function sendCode(
  scope: CodeScope,
  language: Language,
  now: number,
): Promise<CodeDelivery> {
  const remainingMs = await reserveDelivery(scope, now);
  if (remainingMs > 0) {
    return { resendDelayMs: remainingMs };
  }
  const code = generateCode();
  const { t } = createLanguageFormatter(language);
  try {
    await sendCodeSms(
      scope.phone,
      t(`accounts.sms.${scope.purpose}`, { code }),
      now,
    );
  } catch (error) {
    await cancelReservation(scope.phone, now);
    throw error;
  }
  // Stored last: a failed delivery is refunded, so it must not grant new attempts.
  await getCodeReference(scope.phone).set(
    toDocumentData(createStoredCode(scope, hashCode(scope, code), now)),
  );
  return { resendDelayMs: RESEND_DELAY_MS };
}

import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import { AppError, hasErrorCode } from '../../../src/domain/callables/AppError';
import { db } from '../core/admin';
import {
  consumeQuota,
  refundQuota,
  SHARED_SUBJECT_ID,
  type Quota,
} from '../core/quotas';
import { readGatewaySettings, readSmsBudgets } from '../core/settings';

const SMTP_TIMEOUT_MS = 10_000;

/** Each purpose has its own daily budget, so that abuse of one stops neither of the others. */
const BUDGET_SETTINGS = {
  knownNumber: 'SMS_BUDGET_KNOWN_NUMBERS',
  newNumber: 'SMS_BUDGET_NEW_NUMBERS',
  notification: 'SMS_BUDGET_NOTIFICATIONS',
} as const;

/** Has the same code as a gateway failure, so only server code can tell the two apart. */
export class SmsBudgetError extends AppError {}

interface Sms {
  phone: string;
  text: string;
  budget: keyof typeof BUDGET_SETTINGS;
}

async function sendThroughGateway({ phone, text }: Sms): Promise<void> {
  const settings = readGatewaySettings();
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    requireTLS: settings.SMTP_REQUIRE_TLS,
    auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: settings.SMS_SENDER_ADDRESS,
    to: settings.SMS_RECIPIENT_TEMPLATE.replace('{phone}', phone),
    text,
  });
}

async function consumeBudget(quota: Quota, now: number): Promise<void> {
  try {
    await db.runTransaction(transaction =>
      consumeQuota(transaction, quota, SHARED_SUBJECT_ID, now),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'common.dailyLimit')) {
      throw error;
    }
    logger.error(
      `SMS budget ${quota.name} of ${quota.limit} per day is exhausted`,
    );
    throw new SmsBudgetError('common.smsUnavailable', 'SMS was not sent');
  }
}

/** Rejects with `common.smsUnavailable` when the budget is exhausted or the gateway fails. */
export async function sendSms(sms: Sms, now: number): Promise<void> {
  const quota: Quota = {
    name: `sms-${sms.budget}`,
    limit: readSmsBudgets()[BUDGET_SETTINGS[sms.budget]],
    window: 'day',
  };
  await consumeBudget(quota, now);
  try {
    await sendThroughGateway(sms);
  } catch (error) {
    logger.error('SMS gateway request failed', error);
    await refundQuota(quota, SHARED_SUBJECT_ID, now);
    throw new AppError('common.smsUnavailable', 'SMS was not sent');
  }
}

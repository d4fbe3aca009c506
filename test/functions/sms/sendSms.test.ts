import { sendSms } from '../../../functions/src/sms/sendSms';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';
import { setUpErrorLog } from '../../support/errorLog';
import { setUpSmsInbox } from '../../support/smsInbox';

const phone = '01000000001';
const now = toTimestamp('2030-01-10', '23:59');
const BUDGETS = ['knownNumber', 'newNumber', 'notification'] as const;
const inbox = setUpSmsInbox();
const logError = setUpErrorLog();

function sendText(
  text: string,
  budget: (typeof BUDGETS)[number] = 'notification',
  sentAt = now,
) {
  return sendSms({ phone, text, budget }, sentAt);
}

beforeEach(() => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    SMS_BUDGET_KNOWN_NUMBERS: '1',
    SMS_BUDGET_NEW_NUMBERS: '1',
    SMS_BUDGET_NOTIFICATIONS: '1',
  });
});

afterEach(() => jest.restoreAllMocks());

it('delivers Bangla text to the gateway address of the number', async () => {
  await sendText('আপনার বুকিং গৃহীত হয়েছে');

  expect(inbox.getTexts(phone)).toEqual(['আপনার বুকিং গৃহীত হয়েছে']);
});

it('keeps text that resembles a mail header in the body', async () => {
  const text = 'Bcc: 01000000002@gateway.test\n.\nHello';

  await sendText(text);

  expect(inbox.getTexts(phone)).toEqual([text]);
  expect(inbox.getTexts('01000000002')).toEqual([]);
});

it.each(BUDGETS)('sends nothing beyond the %s budget', async budget => {
  await sendText('first', budget);

  await expect(sendText('second', budget)).rejects.toMatchObject({
    code: 'common.smsUnavailable',
  });
  expect(inbox.getTexts(phone)).toEqual(['first']);
});

it('logs an exhausted budget as an error', async () => {
  await sendText('first');

  await expect(sendText('second')).rejects.toThrow();

  expect(logError).toHaveBeenCalledWith(
    expect.stringContaining('sms-notification'),
  );
});

it('counts each budget separately', async () => {
  for (const budget of BUDGETS) {
    await sendText(budget, budget);
  }

  expect(inbox.getTexts(phone)).toEqual(BUDGETS);
});

it('renews a budget at midnight in Dhaka', async () => {
  await sendText('first');

  await sendText('second', 'notification', toTimestamp('2030-01-11'));

  expect(inbox.getTexts(phone)).toEqual(['first', 'second']);
});

it('reports a gateway failure without using up the budget', async () => {
  await inbox.stopGateway();
  await expect(sendText('lost')).rejects.toMatchObject({
    code: 'common.smsUnavailable',
  });
  await inbox.startGateway();

  await sendText('retry');

  expect(inbox.getTexts(phone)).toEqual(['retry']);
});

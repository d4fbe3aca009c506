import type { User } from '../../../src/domain/accounts/user';
import type { Notification } from '../../../src/domain/notifications/notification';
import {
  MAX_SMS_AGE_MS,
  shouldSendSms,
} from '../../../src/domain/notifications/sms';
import { MINUTE_MS, toTimestamp } from '../../../src/domain/time/dhakaTime';
import { createLanguageFormatter } from '../../../src/i18n/formatter';
import {
  formatNotification,
  formatNotificationSms,
} from '../../../src/i18n/notificationText';

const createdAt = toTimestamp('2027-01-10', '09:00');
const now = createdAt + 15 * MINUTE_MS;
const recipient: Pick<User, 'accountState' | 'mutedTopics'> = {
  accountState: 'active',
  mutedTopics: ['messages'],
};
const notification: Notification = {
  id: 'notification-1',
  recipientId: 'resident',
  type: 'bookingAccepted',
  subjectId: 'booking-1',
  subjectTitle: 'এমভি পদ্মা',
  subjectTitleEn: 'MV Padma',
  eventAt: toTimestamp('2027-01-12', '23:15'),
  smsDueAt: now,
  seenAt: null,
  createdAt,
};

describe('shouldSendSms', () => {
  it.each([
    { ageMs: MAX_SMS_AGE_MS, expected: true },
    { ageMs: MAX_SMS_AGE_MS + 1, expected: false },
  ])('is $expected at an age of $ageMs ms', ({ ageMs, expected }) => {
    expect(shouldSendSms(notification, recipient, createdAt + ageMs)).toBe(
      expected,
    );
  });

  it('is false once seenAt is set', () => {
    expect(
      shouldSendSms({ ...notification, seenAt: now }, recipient, now),
    ).toBe(false);
  });

  it('is false for a muted topic', () => {
    expect(
      shouldSendSms(
        notification,
        { ...recipient, mutedTopics: ['bookings'] },
        now,
      ),
    ).toBe(false);
  });

  it('is false for an account being deleted', () => {
    expect(
      shouldSendSms(
        notification,
        { ...recipient, accountState: 'deleting' },
        now,
      ),
    ).toBe(false);
  });

  it('is false when eventAt has passed since createdAt', () => {
    expect(
      shouldSendSms({ ...notification, eventAt: now }, recipient, now),
    ).toBe(false);
  });

  it('is true for a request that expired at its start', () => {
    expect(
      shouldSendSms(
        {
          ...notification,
          type: 'bookingExpired',
          eventAt: createdAt - MINUTE_MS,
        },
        recipient,
        now,
      ),
    ).toBe(true);
  });
});

describe('notification text', () => {
  it.each([
    [
      'en',
      'Your booking was accepted\nMV Padma, 12 Jan, 11:15 pm\nSee the Mohona app.',
    ],
    [
      'bn',
      'আপনার বুকিং নিশ্চিত হয়েছে\nএমভি পদ্মা, ১২ জানু, রাত ১১:১৫\nমোহনা অ্যাপে দেখুন।',
    ],
  ] as const)('formats the SMS in %s', (language, expectedText) => {
    expect(
      formatNotificationSms(notification, createLanguageFormatter(language)),
    ).toBe(expectedText);
  });

  it('names the support team for a message without subjectTitle', () => {
    const { body } = formatNotification(
      {
        ...notification,
        type: 'messageReceived',
        subjectTitle: '',
        eventAt: null,
      },
      createLanguageFormatter('en'),
    );

    expect(body).toBe('Mohona Support');
  });
});

import { db } from '../../functions/src/core/admin';
import {
  addNotification,
  notificationCollection,
  type NotificationInput,
} from '../../functions/src/notifications/records';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/dhakaTime';
import type { SampleContext } from './context';

/** The sample bookings add their own. */
const SAMPLE_NOTIFICATIONS: (NotificationInput & { ageInHours: number })[] = [
  {
    recipientId: 'sample-resident',
    type: 'messageReceived',
    subjectId: 'thread-electrician',
    subjectTitle: 'মায়ের দোআ ইলেকট্রিক',
    ageInHours: 0.25,
  },
  {
    recipientId: 'sample-resident',
    type: 'bloodOffered',
    subjectId: 'resident-open',
    subjectTitle: 'B+, চাঁদপুর জেনারেল হাসপাতাল',
    ageInHours: 1.5,
  },
  {
    recipientId: 'sample-provider',
    type: 'messageReceived',
    subjectId: 'thread-rental',
    subjectTitle: 'মেঘনা রেন্ট-এ-কার',
    ageInHours: 0.5,
  },
  {
    recipientId: 'sample-provider',
    type: 'listingRejected',
    subjectId: 'provider-rejected-microbus',
    subjectTitle: 'বিয়ে ও ভ্রমণের জন্য ১১ সিটের মাইক্রোবাস',
    ageInHours: 20,
  },
];

export async function loadSampleNotifications({
  now,
}: SampleContext): Promise<void> {
  const batch = db.batch();
  const recentNotifications = await notificationCollection
    .where('createdAt', '>', new Date(now - DAY_MS))
    .get();
  recentNotifications.forEach(({ ref }) => batch.update(ref, { seenAt: null }));
  for (const { ageInHours, ...input } of SAMPLE_NOTIFICATIONS) {
    addNotification(batch, input, now - ageInHours * HOUR_MS);
  }
  await batch.commit();
}

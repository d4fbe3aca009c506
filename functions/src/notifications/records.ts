import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type { Notification } from '../../../src/domain/notifications/notification';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { db } from '../core/admin';
import { deleteDocuments, type DocumentWriter } from '../core/documents';
import { createScopedId } from '../core/hashes';

const RETENTION_MS = 90 * DAY_MS;

export const notificationCollection = db.collection('notifications');

export type NotificationInput = Pick<
  Notification,
  'recipientId' | 'type' | 'subjectId'
> &
  Partial<
    Pick<
      Notification,
      'subjectTitle' | 'subjectTitleEn' | 'eventAt' | 'smsDueAt'
    >
  >;

export function getNotificationReference({
  recipientId,
  type,
  subjectId,
}: NotificationInput) {
  return notificationCollection.doc(
    createScopedId(recipientId, `${type}:${subjectId}`),
  );
}

/** Replaces the recipient's earlier notification of the same type and subject. */
export function addNotification(
  writer: DocumentWriter,
  input: NotificationInput,
  now: number,
): void {
  const reference = getNotificationReference(input);
  const notification: Notification = {
    id: reference.id,
    subjectTitle: '',
    eventAt: null,
    smsDueAt: null,
    seenAt: null,
    createdAt: now,
    ...input,
  };
  writer.set(
    reference,
    toDocumentData({ ...notification, expiresAt: now + RETENTION_MS }),
    {},
  );
}

export function queryNotificationsAbout(subjectId: string) {
  return notificationCollection.where('subjectId', '==', subjectId);
}

/** Deletes every recipient's notifications about a record that is being purged. */
export function deleteNotificationsAbout(subjectId: string): Promise<void> {
  return deleteDocuments(queryNotificationsAbout(subjectId));
}

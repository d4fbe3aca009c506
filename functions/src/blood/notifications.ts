import type { Transaction } from 'firebase-admin/firestore';
import type {
  BloodRequest,
  BloodRequestContent,
} from '../../../src/domain/blood/bloodRequest';
import { addNotification } from '../notifications/records';
import type { Donor } from './donors';
import { createDonorQueries, readDonorPage } from './donorSearch';

const MAX_RECIPIENT_COUNT = 50;
const MAX_SMS_COUNT = 10;

/** Exceeds `MAX_RECIPIENT_COUNT`, so that a few muted donors do not require the second page. */
const DONOR_PAGE_SIZE = 55;

function getSubjectFields(request: BloodRequest) {
  return {
    subjectId: request.id,
    subjectTitle: `${request.bloodGroup}, ${request.hospital}`,
    eventAt: request.neededBy,
  };
}

/** Returns the donors to notify of a new request, nearest area first. */
export async function findRecipients(
  { bloodGroup, area }: BloodRequestContent,
  requesterId: string,
  now: number,
): Promise<Donor[]> {
  const queries = createDonorQueries([bloodGroup], area);
  const readPage = (cursor: string | null) =>
    readDonorPage(queries, { pageSize: DONOR_PAGE_SIZE, cursor }, now);
  const isRecipient = ({ user }: Donor) =>
    user.id !== requesterId && !user.mutedTopics.includes('blood');

  const { items, nextCursor } = await readPage(null);
  const recipients = items.filter(isRecipient);
  if (recipients.length < MAX_RECIPIENT_COUNT && nextCursor) {
    recipients.push(...(await readPage(nextCursor)).items.filter(isRecipient));
  }
  return recipients.slice(0, MAX_RECIPIENT_COUNT);
}

export function notifyRecipients(
  transaction: Transaction,
  request: BloodRequest,
  recipients: Donor[],
  now: number,
): void {
  const smsRecipients = recipients
    .filter(({ profile }) => profile.acceptsSms)
    .slice(0, MAX_SMS_COUNT);
  for (const recipient of recipients) {
    addNotification(
      transaction,
      {
        recipientId: recipient.user.id,
        type: 'bloodRequested',
        ...getSubjectFields(request),
        smsDueAt: smsRecipients.includes(recipient) ? now : null,
      },
      now,
    );
  }
}

export function notifyRequester(
  transaction: Transaction,
  request: BloodRequest,
  now: number,
): void {
  addNotification(
    transaction,
    {
      recipientId: request.requesterId,
      type: 'bloodOffered',
      ...getSubjectFields(request),
    },
    now,
  );
}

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
  // The larger page replaces the donors that the filter below removes.
  const { items } = await readDonorPage(
    createDonorQueries([bloodGroup], area),
    { pageSize: 2 * MAX_RECIPIENT_COUNT, cursor: null },
    now,
  );
  return items
    .filter(
      ({ user }) =>
        user.id !== requesterId && !user.mutedTopics.includes('blood'),
    )
    .slice(0, MAX_RECIPIENT_COUNT);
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

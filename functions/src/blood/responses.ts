import { FieldValue } from 'firebase-admin/firestore';
import {
  getBloodRequestStatus,
  type BloodRequest,
} from '../../../src/domain/blood/bloodRequest';
import {
  respondToBloodRequestContract,
  withdrawBloodResponseContract,
  type BloodRequestDetail,
} from '../../../src/domain/blood/contracts';
import {
  findResponseError,
  isDonorListed,
  type DonorProfile,
} from '../../../src/domain/blood/donor';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { requireRecord, toRecords } from '../core/documents';
import { consumeQuota } from '../core/quotas';
import {
  getResponseReference,
  requestCollection,
  responseCollection,
  type BloodResponse,
} from './collections';
import {
  ACCOUNT_PHONE_QUOTA,
  readContactableUser,
  readDonor,
  toDonorSummary,
} from './donors';
import { notifyRequester } from './notifications';

/** Bounds the documents that `readResponders` reads. */
const MAX_RESPONSE_COUNT = 30;

/** Returns the donors who have responded, earliest first. */
export async function readResponders(
  requestId: string,
  now: number,
): Promise<BloodRequestDetail['responders']> {
  const responses = toRecords<BloodResponse>(
    await responseCollection
      .where('requestId', '==', requestId)
      .limit(MAX_RESPONSE_COUNT)
      .get(),
  ).sort((a, b) => a.createdAt - b.createdAt);
  const donors = await Promise.all(
    responses.map(({ donorId }) => readDonor(donorId)),
  );
  return donors
    .filter(donor => donor !== null)
    .map(donor => ({
      ...toDonorSummary(donor),
      phone: isDonorListed(donor.profile, now) ? donor.user.phone : null,
    }));
}

/** Returns null unless `donorId` has responded to `request`. */
export async function readRequesterContact(
  request: BloodRequest,
  donorId: string,
): Promise<BloodRequestDetail['requester']> {
  const response = await getResponseReference(request.id, donorId).get();
  return response.exists ? readContactableUser(request.requesterId) : null;
}

function assertCanRespond(
  request: BloodRequest,
  profile: DonorProfile | null,
  now: number,
): void {
  if (request.requesterId === profile?.userId) {
    throw new AppError('common.permissionDenied', 'caller is the requester');
  }
  if (getBloodRequestStatus(request, now) !== 'open') {
    throw new AppError('blood.requestClosed', 'request status must be open');
  }
  if (request.responseCount >= MAX_RESPONSE_COUNT) {
    throw new AppError(
      'blood.responseLimit',
      `a request may have ${MAX_RESPONSE_COUNT} responses`,
    );
  }
  const errorCode = findResponseError(profile, request.bloodGroup, now);
  if (errorCode) {
    throw new AppError(
      errorCode,
      `caller is not a listed donor for bloodGroup ${request.bloodGroup}`,
    );
  }
}

export const respondToBloodRequest = defineCallable(
  respondToBloodRequestContract,
  'confirmedPhone',
  async ({ requestId }, { caller, now }) => {
    const donor = await readDonor(caller.id);
    const requestReference = requestCollection.doc(requestId);
    const responseReference = getResponseReference(requestId, caller.id);

    await db.runTransaction(async transaction => {
      if ((await transaction.get(responseReference)).exists) {
        return;
      }
      const request = requireRecord<BloodRequest>(
        await transaction.get(requestReference),
      );
      assertCanRespond(request, donor?.profile ?? null, now);
      await consumeQuota(transaction, ACCOUNT_PHONE_QUOTA, caller.id, now);
      const response: BloodResponse = {
        requestId,
        donorId: caller.id,
        createdAt: now,
      };
      transaction.set(responseReference, toDocumentData(response));
      transaction.update(requestReference, {
        responseCount: FieldValue.increment(1),
      });
      notifyRequester(transaction, request, now);
    });
    return null;
  },
);

export function deleteResponse(
  requestId: string,
  donorId: string,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const response = await transaction.get(
      getResponseReference(requestId, donorId),
    );
    if (response.exists) {
      transaction.delete(response.ref);
      transaction.update(requestCollection.doc(requestId), {
        responseCount: FieldValue.increment(-1),
      });
    }
  });
}

export const withdrawBloodResponse = defineCallable(
  withdrawBloodResponseContract,
  'account',
  async ({ requestId }, { caller }) => {
    await deleteResponse(requestId, caller.id);
    return null;
  },
);

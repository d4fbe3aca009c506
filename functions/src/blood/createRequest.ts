import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import {
  bloodRequestContentSchema,
  findNeededByError,
  getBloodRequestStatus,
  type BloodRequest,
  type BloodRequestContent,
} from '../../../src/domain/blood/bloodRequest';
import { createBloodRequestContract } from '../../../src/domain/blood/contracts';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecord, toRecords } from '../core/documents';
import { createScopedId } from '../core/hashes';
import { consumeQuota, type Quota } from '../core/quotas';
import { requestCollection } from './collections';
import { findRecipients, notifyRecipients } from './notifications';
import { openRequestQuery } from './requests';

const MAX_OPEN_REQUEST_COUNT = 3;

/** Bounds the SMS that one account can cause by closing requests and posting new ones. */
const REQUEST_QUOTA: Quota = {
  name: 'bloodRequests',
  limit: 10,
  window: 'day',
};

async function assertBelowOpenLimit(
  transaction: Transaction,
  requesterId: string,
  now: number,
): Promise<void> {
  const openRequests = toRecords<BloodRequest>(
    await transaction.get(
      openRequestQuery.where('requesterId', '==', requesterId),
    ),
  ).filter(request => getBloodRequestStatus(request, now) === 'open');
  if (openRequests.length >= MAX_OPEN_REQUEST_COUNT) {
    throw new AppError(
      'blood.openRequestLimit',
      `an account may have ${MAX_OPEN_REQUEST_COUNT} open requests`,
      { limit: MAX_OPEN_REQUEST_COUNT },
    );
  }
}

function assertSameContent(
  request: BloodRequest,
  content: BloodRequestContent,
): void {
  if (!isDeepStrictEqual(bloodRequestContentSchema.parse(request), content)) {
    throw new AppError(
      'common.alreadySubmitted',
      'idempotencyKey was used with different content',
    );
  }
}

export const createBloodRequest = defineCallable(
  createBloodRequestContract,
  'confirmedPhone',
  async ({ idempotencyKey, content }, { caller, now }) => {
    const errorCode = findNeededByError(content.neededBy, now);
    if (errorCode) {
      throw new AppError(
        errorCode,
        `neededBy is out of range, received ${content.neededBy}`,
      );
    }
    const reference = requestCollection.doc(
      createScopedId(caller.id, idempotencyKey),
    );
    const recipients = await findRecipients(content, caller.id, now);

    await db.runTransaction(async transaction => {
      const existingRequest = toRecord<BloodRequest>(
        await transaction.get(reference),
      );
      if (existingRequest) {
        assertSameContent(existingRequest, content);
        return;
      }
      await assertBelowOpenLimit(transaction, caller.id, now);
      await consumeQuota(transaction, REQUEST_QUOTA, caller.id, now);
      const request: BloodRequest = {
        ...content,
        id: reference.id,
        requesterId: caller.id,
        status: 'open',
        notifiedCount: recipients.length,
        responseCount: 0,
        createdAt: now,
      };
      transaction.set(reference, toDocumentData(request));
      notifyRecipients(transaction, request, recipients, now);
    });
    return { requestId: reference.id };
  },
);

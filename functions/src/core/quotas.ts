import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import {
  DAY_MS,
  getDhakaDate,
  HOUR_MS,
  toTimestamp,
} from '../../../src/domain/time/dhakaTime';
import { db } from './admin';

export const RATE_LIMIT_COLLECTION = 'rateLimits';

/** The `subjectId` of a quota that all callers share. */
export const SHARED_SUBJECT_ID = 'shared';

export interface Quota {
  name: string;
  limit: number;
  /** A Dhaka calendar day or a clock hour. */
  window: 'day' | 'hour';
}

function getCounterReference(quota: Quota, subjectId: string, now: number) {
  const windowStart =
    quota.window === 'day'
      ? toTimestamp(getDhakaDate(now))
      : now - (now % HOUR_MS);
  return db
    .collection(RATE_LIMIT_COLLECTION)
    .doc(`${quota.name}_${subjectId}_${windowStart}`);
}

export async function readRemainingQuota(
  quota: Quota,
  subjectId: string,
  now: number,
): Promise<number> {
  const counter = await getCounterReference(quota, subjectId, now).get();
  return Math.max(0, quota.limit - (counter.get('usedCount') ?? 0));
}

/**
 * Counts one use by `subjectId` (a uid or a keyed hash), or throws at the limit.
 * It reads and then writes, so call it after the transaction's other reads and
 * before its other writes.
 */
export async function consumeQuota(
  transaction: Transaction,
  quota: Quota,
  subjectId: string,
  now: number,
): Promise<void> {
  const reference = getCounterReference(quota, subjectId, now);
  const usedCount: number =
    (await transaction.get(reference)).get('usedCount') ?? 0;
  if (usedCount >= quota.limit) {
    throw new AppError(
      quota.window === 'day' ? 'common.dailyLimit' : 'common.hourlyLimit',
      `quota ${quota.name} allows ${quota.limit} per ${quota.window}`,
      { limit: quota.limit },
    );
  }
  transaction.set(
    reference,
    toDocumentData({
      subjectId,
      usedCount: usedCount + 1,
      expiresAt: now + 2 * DAY_MS,
    }),
  );
}

/** Reverses a `consumeQuota` call that had the same `now`, after its operation failed. */
export async function refundQuota(
  quota: Quota,
  subjectId: string,
  now: number,
): Promise<void> {
  await getCounterReference(quota, subjectId, now).update({
    usedCount: FieldValue.increment(-1),
  });
}

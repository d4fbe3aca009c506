import { randomUUID } from 'node:crypto';
import type { DocumentData } from 'firebase-admin/firestore';

/**
 * Returns a field that makes the trigger skip the write that sets it. Later
 * writes to the listing are not skipped. The caller publishes the listings itself.
 */
export function createBulkWriteMarker(): { bulkWriteId: string } {
  return { bulkWriteId: randomUUID() };
}

/** Returns whether the trigger publishes a listing that changed from `before` to `after`. */
export function shouldPublishChange(
  before: DocumentData | undefined,
  after: DocumentData | undefined,
): boolean {
  const isBulkWrite =
    after?.bulkWriteId !== undefined &&
    after.bulkWriteId !== before?.bulkWriteId;
  const affectsIndex =
    before?.status === 'approved' || after?.status === 'approved';
  return affectsIndex && !isBulkWrite;
}

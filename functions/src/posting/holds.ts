/** Carries the moderation hold of a deleted listing to its owner's next one in that category. */
import type { Transaction } from 'firebase-admin/firestore';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import {
  getModerationHold,
  type PausedBy,
} from '../../../src/domain/listings/listing';
import {
  hasContent,
  type StoredListing,
} from '../../../src/domain/posting/storedListing';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { db } from '../core/admin';
import { toRecord } from '../core/documents';
import { createScopedId } from '../core/hashes';

const HOLD_DURATION_MS = 90 * DAY_MS;

export const holdCollection = db.collection('listingHolds');

interface Hold {
  id: string;
  ownerId: string;
  pausedBy: PausedBy;
  expiresAt: number;
}

/** Does nothing when `listing` has no moderation hold. */
export function saveHold(
  transaction: Transaction,
  listing: StoredListing,
  now: number,
): void {
  const { ownerId } = listing;
  const pausedBy = getModerationHold(listing);
  if (!pausedBy || !ownerId || !hasContent(listing)) {
    return;
  }
  // The hold concerns the content that was public, not a later edit of it.
  const { categoryId } = listing.approvedContent ?? listing;
  const hold: Hold = {
    id: createScopedId(ownerId, categoryId),
    ownerId,
    pausedBy,
    expiresAt: now + HOLD_DURATION_MS,
  };
  transaction.set(holdCollection.doc(hold.id), toDocumentData(hold));
}

export async function readHold(
  transaction: Transaction,
  ownerId: string,
  categoryId: string,
  now: number,
): Promise<Hold | null> {
  const hold = toRecord<Hold>(
    await transaction.get(
      holdCollection.doc(createScopedId(ownerId, categoryId)),
    ),
  );
  return hold && hold.expiresAt > now ? hold : null;
}

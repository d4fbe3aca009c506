import { AppError } from '../../../src/domain/callables/AppError';
import { submitListingContract } from '../../../src/domain/posting/contracts';
import { hasContent } from '../../../src/domain/posting/storedListing';
import {
  applySubmission,
  isContentApproved,
  isUnreviewed,
} from '../../../src/domain/posting/transitions';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { consumeQuota, type Quota } from '../core/quotas';
import { holdCollection, readHold } from './holds';
import {
  assertCategoryKind,
  assertOwner,
  assertPhotosUsable,
  hasSameContent,
  readTarget,
  writeListing,
} from './listingDocuments';

export const SUBMISSION_QUOTA: Quota = {
  name: 'listingSubmissions',
  limit: 20,
  window: 'day',
};

export const submitListing = defineCallable(
  submitListingContract,
  'account',
  ({ content, ...target }, { caller, now }) =>
    db.runTransaction(async transaction => {
      const { id, previous } = await readTarget(transaction, target, caller.id);
      assertOwner(previous, caller.id);
      const status = previous?.status ?? 'draft';
      const isPending = status === 'pending';
      if (
        (isPending || isContentApproved(status)) &&
        hasSameContent(previous, content)
      ) {
        return { listingId: id, isPending };
      }
      // A retry may correct its own listing, but must not replace it with another one.
      const isOtherCategory =
        isPending &&
        hasContent(previous) &&
        previous.categoryId !== content.categoryId;
      if (
        target.listingId === null &&
        (isOtherCategory || !isUnreviewed(status))
      ) {
        throw new AppError(
          'common.alreadySubmitted',
          `requestId belongs to a ${status} listing`,
        );
      }

      await assertCategoryKind(transaction, content);
      await assertPhotosUsable(
        transaction,
        previous,
        content.photos,
        caller.id,
      );
      const hold = hasContent(previous)
        ? null
        : await readHold(transaction, caller.id, content.categoryId, now);
      await consumeQuota(transaction, SUBMISSION_QUOTA, caller.id, now);

      const listing = applySubmission(
        { id, ownerId: caller.id },
        previous,
        content,
        now,
      );
      if (hold) {
        listing.pausedBy = hold.pausedBy;
        transaction.delete(holdCollection.doc(hold.id));
      }
      writeListing(transaction, previous, listing);
      return { listingId: id, isPending: true };
    }),
);

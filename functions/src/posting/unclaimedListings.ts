import { AppError } from '../../../src/domain/callables/AppError';
import {
  deleteUnclaimedListingContract,
  saveUnclaimedListingContract,
} from '../../../src/domain/posting/contracts';
import type { StoredListing } from '../../../src/domain/posting/storedListing';
import { createListingState } from '../../../src/domain/posting/transitions';
import { db } from '../core/admin';
import { addAuditEntry } from '../core/audit';
import { defineCallable } from '../core/callable';
import { listingCollection } from '../listingIndex/publisher';
import { clearPhotoOwner } from '../photos/storage';
import {
  assertCategoryKind,
  assertPhotosUsable,
  hasSameContent,
  readListing,
  readTarget,
  removeListing,
  writeListing,
} from './listingDocuments';

function assertUnclaimed(listing: StoredListing | null): void {
  if (listing?.ownerId) {
    throw new AppError('posting.listingClaimed', 'ownerId must be null');
  }
}

export const saveUnclaimedListing = defineCallable(
  saveUnclaimedListingContract,
  'moderator',
  ({ content, ...target }, { caller, now }) =>
    db.runTransaction(async transaction => {
      const { id, previous } = await readTarget(transaction, target, caller.id);
      assertUnclaimed(previous);
      if (hasSameContent(previous, content)) {
        return { listingId: id };
      }
      await assertCategoryKind(transaction, content);
      await assertPhotosUsable(
        transaction,
        previous,
        content.photos,
        caller.id,
      );

      writeListing(transaction, previous, {
        ...(previous ??
          createListingState({ id, ownerId: null }, 'approved', now)),
        ...content,
        updatedAt: now,
      });
      clearPhotoOwner(transaction, content.photos);
      addAuditEntry(
        transaction,
        {
          moderatorId: caller.id,
          action: saveUnclaimedListingContract.name,
          targetPath: listingCollection.doc(id).path,
        },
        now,
      );
      return { listingId: id };
    }),
);

export const deleteUnclaimedListing = defineCallable(
  deleteUnclaimedListingContract,
  'moderator',
  ({ listingId }, { caller, now }) =>
    db.runTransaction(async transaction => {
      const listing = await readListing(transaction, listingId);
      assertUnclaimed(listing);
      if (listing) {
        await removeListing(transaction, listing, now);
        addAuditEntry(
          transaction,
          {
            moderatorId: caller.id,
            action: deleteUnclaimedListingContract.name,
            targetPath: listingCollection.doc(listingId).path,
          },
          now,
        );
      }
      return null;
    }),
);

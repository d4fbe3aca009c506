import type { User } from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import {
  claimListingContract,
  requestClaimCodeContract,
} from '../../../src/domain/claims/contracts';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type { Listing } from '../../../src/domain/listings/listing';
import { getListingPermissions } from '../../../src/domain/listings/permissions';
import { redeemCode } from '../accounts/codes/redeemCode';
import { sendCode } from '../accounts/codes/sendCode';
import type { CodeScope } from '../accounts/codes/storedCode';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecord } from '../core/documents';
import { listingCollection } from '../listingIndex/publisher';

function assertClaimable(
  listing: Listing | null,
  caller: User,
): asserts listing is Listing {
  if (!listing || !getListingPermissions(listing, caller).canClaim) {
    throw new AppError(
      'claims.notClaimable',
      'listing must be approved and have no ownerId',
    );
  }
}

function getClaimScope(listing: Listing, uid: string): CodeScope {
  return {
    phone: listing.phone,
    purpose: 'claimListing',
    uid,
    listingId: listing.id,
  };
}

export const requestClaimCode = defineCallable(
  requestClaimCodeContract,
  'account',
  async ({ listingId }, { caller, now }) => {
    const listing = toRecord<Listing>(
      await listingCollection.doc(listingId).get(),
    );
    assertClaimable(listing, caller);
    return sendCode(getClaimScope(listing, caller.id), caller.language, now);
  },
);

export const claimListing = defineCallable(
  claimListingContract,
  'account',
  async ({ listingId, ...submission }, { caller, now }) => {
    const reference = listingCollection.doc(listingId);
    const listing = toRecord<Listing>(await reference.get());
    if (listing?.ownerId === caller.id) {
      return {};
    }
    assertClaimable(listing, caller);
    await redeemCode(getClaimScope(listing, caller.id), submission, now);

    await db.runTransaction(async transaction => {
      const currentListing = toRecord<Listing>(
        await transaction.get(reference),
      );
      assertClaimable(currentListing, caller);
      if (currentListing.phone !== listing.phone) {
        throw new AppError(
          'accounts.codeExpired',
          'listing phone changed after the code was sent',
        );
      }
      transaction.update(
        reference,
        toDocumentData({ ownerId: caller.id, updatedAt: now }),
      );
    });
    return {};
  },
);

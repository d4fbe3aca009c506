import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import type {
  Listing,
  ListingState,
} from '../../../src/domain/listings/listing';
import {
  approveListingContract,
  dismissReportsContract,
  pauseListingContract,
  rejectListingContract,
  restoreListingContract,
  type ReviewedState,
} from '../../../src/domain/moderation/contracts';
import {
  getAvailableDecisions,
  type ListingDecision,
} from '../../../src/domain/moderation/decisions';
import { db } from '../core/admin';
import { addAuditEntry } from '../core/audit';
import { defineCallable } from '../core/callable';
import { queryOpenReports } from './listingReports';
import { readOwner } from './listingReview';
import {
  changeListingState,
  readSubmittedListing,
  type ListingChange,
} from './listingState';

const PUBLISHED_FIELDS: Partial<ListingState> = {
  status: 'approved',
  rejectReason: null,
  pausedBy: null,
  approvedContent: null,
};

function hasFields(listing: Listing, fields: Partial<ListingState>): boolean {
  return Object.entries(fields).every(
    ([name, value]) => listing[name as keyof ListingState] === value,
  );
}

function assertReviewIsCurrent(
  decision: ListingDecision,
  reviewed: ReviewedState,
  listing: Listing | null,
  openReportIds: string[],
): void {
  const version = listing?.updatedAt ?? null;
  const decisions = getAvailableDecisions(listing, openReportIds.length > 0);
  if (version !== reviewed.version || !decisions.includes(decision)) {
    throw new AppError(
      'moderation.listingChanged',
      `${decision} of version ${reviewed.version} does not apply to version ${version} with status ${listing?.status}`,
    );
  }
  if (!openReportIds.every(id => reviewed.reportIds.includes(id))) {
    throw new AppError(
      'moderation.unseenReports',
      'reportIds must include every open report',
    );
  }
}

async function assertOwnerIsActive(
  transaction: Transaction,
  listing: Listing,
): Promise<void> {
  const owner = await readOwner(transaction, listing);
  if (listing.ownerId && owner?.accountState !== 'active') {
    throw new AppError(
      'moderation.ownerInactive',
      `the owner's accountState must be active, received ${owner?.accountState}`,
    );
  }
}

/** Applies `change`, resolves the open reports and adds an audit entry. A retry changes nothing. */
function applyDecision(
  decision: ListingDecision,
  reviewed: ReviewedState,
  { caller, now }: { caller: User; now: number },
  change?: ListingChange,
): Promise<null> {
  return db.runTransaction(async transaction => {
    const listing = await readSubmittedListing(transaction, reviewed.listingId);
    const reports = await transaction.get(queryOpenReports(reviewed.listingId));
    const isChangeApplied =
      !change || (listing !== null && hasFields(listing, change.fields));
    if (isChangeApplied && reports.empty) {
      return null;
    }

    const openReportIds = reports.docs.map(({ id }) => id);
    assertReviewIsCurrent(decision, reviewed, listing, openReportIds);
    if (listing && change) {
      if (change.fields.status === 'approved') {
        await assertOwnerIsActive(transaction, listing);
      }
      changeListingState(transaction, listing, change, now);
    }
    reports.forEach(({ ref }) =>
      transaction.update(ref, { status: 'resolved' }),
    );
    addAuditEntry(
      transaction,
      {
        moderatorId: caller.id,
        action: decision,
        targetPath: `listings/${reviewed.listingId}`,
      },
      now,
    );
    return null;
  });
}

export const approveListing = defineCallable(
  approveListingContract,
  'moderator',
  (request, context) =>
    applyDecision('approveListing', request, context, {
      fields: PUBLISHED_FIELDS,
      notificationType: 'listingApproved',
    }),
);

export const rejectListing = defineCallable(
  rejectListingContract,
  'moderator',
  (request, context) =>
    applyDecision('rejectListing', request, context, {
      fields: { status: 'rejected', rejectReason: request.reason },
      notificationType: 'listingRejected',
    }),
);

export const pauseListing = defineCallable(
  pauseListingContract,
  'moderator',
  (request, context) =>
    applyDecision('pauseListing', request, context, {
      fields: {
        status: 'paused',
        pausedBy: 'moderator',
        rejectReason: request.reason,
      },
      notificationType: 'listingPaused',
    }),
);

export const restoreListing = defineCallable(
  restoreListingContract,
  'moderator',
  (request, context) =>
    applyDecision('restoreListing', request, context, {
      fields: PUBLISHED_FIELDS,
      notificationType: 'listingRestored',
    }),
);

export const dismissReports = defineCallable(
  dismissReportsContract,
  'moderator',
  (request, context) => applyDecision('dismissReports', request, context),
);

import {
  getListingContent,
  getModerationHold,
  type ListingContent,
  type ListingState,
  type ListingStatus,
} from '../listings/listing';
import type { ListingFormValues } from './formValues';
import { hasContent, type StoredListing } from './storedListing';

type ListingIdentity = Pick<ListingState, 'id' | 'ownerId'>;

/** Returns whether a moderator has approved the listing's current content. */
export function isContentApproved(status: ListingStatus): boolean {
  return status === 'approved' || status === 'paused';
}

/** Only an unreviewed listing can be saved as a draft. */
export function isUnreviewed(status: ListingStatus): boolean {
  return status === 'draft' || status === 'pending';
}

export function canOwnerResume({ status, pausedBy }: ListingState): boolean {
  return status === 'paused' && pausedBy === 'owner';
}

export function createListingState(
  identity: ListingIdentity,
  status: ListingStatus,
  now: number,
): ListingState {
  return {
    ...identity,
    status,
    rejectReason: null,
    pausedBy: null,
    submittedAt: null,
    approvedContent: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns the listing after its owner saves a draft. `previous` is null for a new listing. */
export function applyDraft(
  identity: ListingIdentity,
  previous: StoredListing | null,
  draftValues: ListingFormValues,
  now: number,
): StoredListing {
  return {
    ...(previous ?? createListingState(identity, 'draft', now)),
    status: 'draft',
    draftValues,
    updatedAt: now,
  };
}

/** Returns the listing after its owner submits `content`. `previous` is null for a new listing. */
export function applySubmission(
  identity: ListingIdentity,
  previous: StoredListing | null,
  content: ListingContent,
  now: number,
): StoredListing {
  const state = previous ?? createListingState(identity, 'draft', now);
  return {
    ...state,
    ...content,
    status: 'pending',
    rejectReason: null,
    pausedBy: getModerationHold(state),
    // Correcting a pending listing keeps its position in the queue.
    submittedAt: state.status === 'pending' ? (state.submittedAt ?? now) : now,
    approvedContent:
      hasContent(previous) && isContentApproved(previous.status)
        ? getListingContent(previous)
        : (state.approvedContent ?? null),
    draftValues: null,
    updatedAt: now,
  };
}

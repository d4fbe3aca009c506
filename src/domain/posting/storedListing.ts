import type { Listing, ListingState } from '../listings/listing';
import { toFormValues, type ListingFormValues } from './formValues';

/** After a withdrawal, the content fields still hold what was last submitted. */
type SubmittedListing = Listing & { draftValues?: ListingFormValues | null };

type UnsubmittedDraft = ListingState & { draftValues: ListingFormValues };

/** Any document of `listings`, drafts included. */
export type StoredListing = SubmittedListing | UnsubmittedDraft;

export function hasContent(
  listing: StoredListing | null,
): listing is SubmittedListing {
  return listing !== null && 'kind' in listing;
}

/** Returns what the editor opens with: the draft if there is one, else the content. */
export function getEditableValues(
  listing: StoredListing,
  formatNumber: (value: number) => string,
): ListingFormValues {
  return hasContent(listing)
    ? (listing.draftValues ?? toFormValues(listing, formatNumber))
    : listing.draftValues;
}

export function getAttachedPhotoIds(listing: StoredListing | null): string[] {
  return [
    ...new Set([
      ...(hasContent(listing) ? listing.photos : []),
      ...(listing?.draftValues?.photos ?? []),
    ]),
  ];
}

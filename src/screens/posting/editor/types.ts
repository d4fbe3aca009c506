import type { Control, UseFormReturn } from 'react-hook-form';
import type { ListingContent } from '../../../domain/listings/listing';
import type { ListingFormValues } from '../../../domain/posting/formValues';
import type { StoredListing } from '../../../domain/posting/storedListing';

export type ListingForm = UseFormReturn<
  ListingFormValues,
  unknown,
  ListingContent
>;
export type ListingControl = Control<
  ListingFormValues,
  unknown,
  ListingContent
>;

export interface EditorTarget {
  /** Null for a new listing. */
  listing: StoredListing | null;
  /** The category from which a new listing was started. */
  categoryId?: string;
  /** A moderator edits a listing without an owner, which needs no review. */
  isUnclaimed: boolean;
}

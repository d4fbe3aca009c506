import { z } from 'zod';
import { defineContract } from '../callables/contract';
import { documentIdSchema } from '../validation/fields';
import { listingFormValuesSchema } from './formValues';
import { submittedContentSchema, unclaimedContentSchema } from './submission';

const targetSchema = z.object({
  /** Null for a new listing, whose id is derived from `requestId`. */
  listingId: documentIdSchema.nullable(),
  requestId: documentIdSchema,
});

export type ListingTarget = z.infer<typeof targetSchema>;

const listingIdSchema = z.object({ listingId: documentIdSchema });

/** Saves a new listing or a draft as a draft, or withdraws a pending listing. */
export const saveListingDraftContract = defineContract({
  name: 'saveListingDraft',
  request: targetSchema.extend({ values: listingFormValuesSchema }),
  response: listingIdSchema,
});

/** Makes the listing pending. `isPending` is false when `content` is already approved. */
export const submitListingContract = defineContract({
  name: 'submitListing',
  request: targetSchema.extend({ content: submittedContentSchema }),
  response: listingIdSchema.extend({ isPending: z.boolean() }),
});

export const deleteListingContract = defineContract({
  name: 'deleteListing',
  request: listingIdSchema,
  response: z.null(),
});

/** Adds an approved listing without an owner, or edits one and keeps its status. */
export const saveUnclaimedListingContract = defineContract({
  name: 'saveUnclaimedListing',
  request: targetSchema.extend({ content: unclaimedContentSchema }),
  response: listingIdSchema,
});

export const deleteUnclaimedListingContract = defineContract({
  name: 'deleteUnclaimedListing',
  request: listingIdSchema,
  response: z.null(),
});

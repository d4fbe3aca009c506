import { z } from 'zod';
import { userSchema } from '../accounts/user';
import { defineContract } from '../callables/contract';
import { createPageSchema, cursorSchema } from '../callables/paging';
import type { Listing } from '../listings/listing';
import { documentIdSchema } from '../validation/fields';
import { reasonSchema } from './reason';
import { REPORT_STATUSES } from './report';

/** The most reports, and listings with the same phone, that a review shows. */
export const MAX_REVIEW_ROW_COUNT = 10;

export const reportListingContract = defineContract({
  name: 'reportListing',
  request: z.object({ listingId: documentIdSchema, reason: reasonSchema }),
  response: z.null(),
});

const listingReviewSchema = z.object({
  /** Null when the listing is deleted or a draft. */
  listing: z.custom<Listing>().nullable(),
  owner: userSchema
    .pick({ id: true, name: true, phone: true, accountState: true, role: true })
    .nullable(),
  /** Newest first. */
  reports: z.array(
    z.object({
      id: z.string(),
      reason: z.string(),
      status: z.enum(REPORT_STATUSES),
      createdAt: z.number(),
    }),
  ),
  samePhoneListings: z.array(z.custom<Listing>()),
});

export type ListingReview = z.infer<typeof listingReviewSchema>;

export const getListingReviewContract = defineContract({
  name: 'getListingReview',
  request: z.object({ listingId: documentIdSchema }),
  response: listingReviewSchema,
});

const reviewedStateSchema = z.object({
  listingId: documentIdSchema,
  /** `updatedAt`, or null without a listing. Only the client SDK keeps fractions of a millisecond. */
  version: z.number().transform(Math.floor).nullable(),
  reportIds: z.array(documentIdSchema).max(MAX_REVIEW_ROW_COUNT),
});

/** What the moderator had on screen. A decision applies to that state only. */
export type ReviewedState = z.infer<typeof reviewedStateSchema>;

const reasonedDecisionSchema = reviewedStateSchema.extend({
  reason: reasonSchema,
});

export const approveListingContract = defineContract({
  name: 'approveListing',
  request: reviewedStateSchema,
  response: z.null(),
});

export const rejectListingContract = defineContract({
  name: 'rejectListing',
  request: reasonedDecisionSchema,
  response: z.null(),
});

export const pauseListingContract = defineContract({
  name: 'pauseListing',
  request: reasonedDecisionSchema,
  response: z.null(),
});

export const restoreListingContract = defineContract({
  name: 'restoreListing',
  request: reviewedStateSchema,
  response: z.null(),
});

export const dismissReportsContract = defineContract({
  name: 'dismissReports',
  request: reviewedStateSchema,
  response: z.null(),
});

export const dismissPersonReportContract = defineContract({
  name: 'dismissPersonReport',
  request: z.object({ reportId: documentIdSchema }),
  response: z.null(),
});

const historyEntrySchema = z.object({
  id: z.string(),
  action: z.string(),
  /** Null once the moderator's account is deleted. */
  moderatorName: z.string().nullable(),
  /** Null when the target no longer exists. */
  targetName: z.string().nullable(),
  createdAt: z.number(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const listModerationHistoryContract = defineContract({
  name: 'listModerationHistory',
  request: z.object({ cursor: cursorSchema }),
  response: createPageSchema(historyEntrySchema),
});

import { z } from 'zod';
import { defineContract } from '../callables/contract';
import { reasonSchema } from '../moderation/reason';
import { documentIdSchema } from '../validation/fields';

const threadReferenceSchema = z.object({ threadId: documentIdSchema });

/**
 * Returns the caller's thread about a listing, or with support when `listingId`
 * is null, and creates it if needed. Fails with `messages.unavailable`. A
 * suspended account can open only its support thread.
 */
export const openThreadContract = defineContract({
  name: 'openThread',
  request: z.object({ listingId: documentIdSchema.nullable() }),
  response: threadReferenceSchema,
});

/** Sets `readAt` on every unread message of the other side. */
export const markThreadReadContract = defineContract({
  name: 'markThreadRead',
  request: threadReferenceSchema,
  response: z.object({}),
});

/** Resolves a support thread up to `lastMessageId`. A later message keeps it open. */
export const resolveSupportThreadContract = defineContract({
  name: 'resolveSupportThread',
  request: threadReferenceSchema.extend({ lastMessageId: documentIdSchema }),
  response: z.object({ isResolved: z.boolean() }),
});

/** Blocks or unblocks the other member of a direct thread, in every thread that the two share. */
export const setPartnerBlockedContract = defineContract({
  name: 'setPartnerBlocked',
  request: threadReferenceSchema.extend({ isBlocked: z.boolean() }),
  response: z.object({}),
});

/** Reports the other member of a direct thread, with their latest messages in it. */
export const reportPartnerContract = defineContract({
  name: 'reportPartner',
  request: threadReferenceSchema.extend({ reason: reasonSchema }),
  response: z.object({}),
});

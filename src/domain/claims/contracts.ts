import { z } from 'zod';
import {
  codeDeliverySchema,
  codeSubmissionSchema,
} from '../accounts/phoneCode';
import { defineContract } from '../callables/contract';
import { documentIdSchema } from '../validation/fields';

/** Sends a code to the phone of a listing that has no owner. */
export const requestClaimCodeContract = defineContract({
  name: 'requestClaimCode',
  request: z.object({ listingId: documentIdSchema }),
  response: codeDeliverySchema,
});

export const claimListingContract = defineContract({
  name: 'claimListing',
  request: codeSubmissionSchema.extend({ listingId: documentIdSchema }),
  response: z.object({}),
});

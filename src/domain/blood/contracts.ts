import { z } from 'zod';
import { defineContract } from '../callables/contract';
import { createPageSchema, cursorSchema } from '../callables/paging';
import { areaIdSchema } from '../geo/areas';
import { documentIdSchema } from '../validation/fields';
import { bloodGroupSchema } from './bloodGroups';
import {
  BLOOD_REQUEST_STATUSES,
  bloodRequestContentSchema,
} from './bloodRequest';
import { donorProfileSchema } from './donor';

const donorSummarySchema = donorProfileSchema
  .pick({ bloodGroup: true, area: true, lastDonatedAt: true })
  .extend({
    /** An opaque token for `getDonorPhone`. It differs in every response. */
    id: z.string(),
    name: z.string(),
  });

export type DonorSummary = z.infer<typeof donorSummarySchema>;

const requestSummarySchema = bloodRequestContentSchema.extend({
  id: z.string(),
  status: z.enum(BLOOD_REQUEST_STATUSES),
  notifiedCount: z.number(),
  responseCount: z.number(),
  createdAt: z.number(),
  isOwn: z.boolean(),
});

export type BloodRequestSummary = z.infer<typeof requestSummarySchema>;

const requestDetailSchema = requestSummarySchema.extend({
  /** Empty unless the caller is the requester. */
  responders: z.array(
    donorSummarySchema.extend({
      /** Null while the donor is not listed. */
      phone: z.string().nullable(),
    }),
  ),
  /** Null unless the caller has responded. */
  requester: z.object({ name: z.string(), phone: z.string() }).nullable(),
});

export type BloodRequestDetail = z.infer<typeof requestDetailSchema>;

const requestIdSchema = z.object({ requestId: documentIdSchema });

export const searchDonorsContract = defineContract({
  name: 'searchDonors',
  request: z.object({
    bloodGroup: bloodGroupSchema,
    area: areaIdSchema.nullable(),
    cursor: cursorSchema,
  }),
  response: createPageSchema(donorSummarySchema),
});

export const getDonorPhoneContract = defineContract({
  name: 'getDonorPhone',
  request: z.object({ donorId: z.string().max(500) }),
  response: z.object({ phone: z.string() }),
});

export const listBloodRequestsContract = defineContract({
  name: 'listBloodRequests',
  request: z.object({ scope: z.enum(['open', 'own']), cursor: cursorSchema }),
  response: createPageSchema(requestSummarySchema),
});

/** Responds with null when the request does not exist. */
export const getBloodRequestContract = defineContract({
  name: 'getBloodRequest',
  request: requestIdSchema,
  response: requestDetailSchema.nullable(),
});

export const createBloodRequestContract = defineContract({
  name: 'createBloodRequest',
  request: z.object({
    idempotencyKey: documentIdSchema,
    content: bloodRequestContentSchema,
  }),
  response: requestIdSchema,
});

export const closeBloodRequestContract = defineContract({
  name: 'closeBloodRequest',
  request: requestIdSchema.extend({ status: z.enum(['fulfilled', 'closed']) }),
  response: z.null(),
});

export const respondToBloodRequestContract = defineContract({
  name: 'respondToBloodRequest',
  request: requestIdSchema,
  response: z.null(),
});

export const withdrawBloodResponseContract = defineContract({
  name: 'withdrawBloodResponse',
  request: requestIdSchema,
  response: z.null(),
});

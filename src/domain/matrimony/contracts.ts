import { z } from 'zod';
import { defineContract } from '../callables/contract';
import { createPageSchema, cursorSchema } from '../callables/paging';
import { reasonSchema } from '../moderation/reason';
import { documentIdSchema } from '../validation/fields';
import { INTEREST_ACTIONS, RELATIONSHIPS } from './interest';
import { memberFilterSchema } from './memberFilter';
import { profileContentSchema } from './profile';

/** Everything that one member may learn about another. */
const memberSchema = profileContentSchema
  .pick({ gender: true, religion: true, education: true, area: true })
  .extend({
    /** The profile's `publicId`. */
    id: z.string(),
    displayName: z.string(),
    about: z.string(),
    age: z.number(),
    relationship: z.enum(RELATIONSHIPS),
    /** Null without a photo, and while `isPhotoWithheld`. */
    photo: z.string().nullable(),
    isPhotoWithheld: z.boolean(),
    /** Null until an interest is accepted. */
    phone: z.string().nullable(),
  });

export type Member = z.infer<typeof memberSchema>;

export const INTEREST_LISTS = ['received', 'sent', 'accepted'] as const;
export type InterestList = (typeof INTEREST_LISTS)[number];

const memberIdSchema = z.object({ memberId: documentIdSchema });

export const saveMatrimonyProfileContract = defineContract({
  name: 'saveMatrimonyProfile',
  request: profileContentSchema,
  response: z.null(),
});

export const setMatrimonyVisibilityContract = defineContract({
  name: 'setMatrimonyVisibility',
  request: z.object({ visible: z.boolean() }),
  response: z.null(),
});

export const deleteMatrimonyProfileContract = defineContract({
  name: 'deleteMatrimonyProfile',
  request: z.object({}),
  response: z.null(),
});

export const browseMembersContract = defineContract({
  name: 'browseMembers',
  request: memberFilterSchema.extend({ cursor: cursorSchema }),
  response: createPageSchema(memberSchema),
});

/** Responds with null when the profile is deleted, hidden or blocked. */
export const getMemberContract = defineContract({
  name: 'getMember',
  request: memberIdSchema,
  response: memberSchema.nullable(),
});

export const listInterestsContract = defineContract({
  name: 'listInterests',
  request: z.object({ list: z.enum(INTEREST_LISTS), cursor: cursorSchema }),
  response: createPageSchema(memberSchema),
});

export const updateInterestContract = defineContract({
  name: 'updateInterest',
  request: memberIdSchema.extend({ action: z.enum(INTEREST_ACTIONS) }),
  response: memberSchema,
});

export const getInterestQuotaContract = defineContract({
  name: 'getInterestQuota',
  request: z.object({}),
  response: z.object({ remainingCount: z.number() }),
});

export const blockMemberContract = defineContract({
  name: 'blockMember',
  request: memberIdSchema,
  response: z.null(),
});

export const reportMemberContract = defineContract({
  name: 'reportMember',
  request: memberIdSchema.extend({ reason: reasonSchema }),
  response: z.null(),
});

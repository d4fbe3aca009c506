import { z } from 'zod';
import type { ListingKind } from '../categories/category';
import { areaIdSchema } from '../geo/areas';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import { weeklyHoursSchema } from '../hours/weeklyHours';
import { mobilePhoneSchema } from '../text/phone';
import {
  createTextSchema,
  documentIdSchema,
  MAX_LONG_TEXT_LENGTH,
} from '../validation/fields';
import { attributeSchemas, optionalAmountSchema } from './attributes';

export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 200;
export const MAX_PHOTO_COUNT = 8;

export const PRICE_UNITS = ['fixed', 'perDay', 'perHour', 'perMonth'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export type ListingStatus =
  'draft' | 'pending' | 'approved' | 'rejected' | 'paused';

const commonFields = {
  categoryId: documentIdSchema,
  title: createTextSchema(MIN_TITLE_LENGTH, MAX_TITLE_LENGTH),
  description: createTextSchema(0, MAX_LONG_TEXT_LENGTH).default(''),
  phone: mobilePhoneSchema,
  area: areaIdSchema,
  address: createTextSchema(0, MAX_ADDRESS_LENGTH).default(''),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  priceBDT: optionalAmountSchema,
  priceUnit: z.enum(PRICE_UNITS).nullable().default(null),
  hours: weeklyHoursSchema.default([]),
  /** Photo ids; the first is the cover. */
  photos: z.array(documentIdSchema).max(MAX_PHOTO_COUNT).default([]),
};

function createKindSchema<Kind extends ListingKind>(kind: Kind) {
  return z.object({
    ...commonFields,
    kind: z.literal(kind),
    attrs: attributeSchemas[kind],
  });
}

/** The part of a listing that its owner edits. `kind` equals its category's kind. */
export const listingContentSchema = z.discriminatedUnion('kind', [
  createKindSchema('place'),
  createKindSchema('service'),
  createKindSchema('rental'),
  createKindSchema('property'),
  createKindSchema('job'),
  createKindSchema('doctor'),
  createKindSchema('lawyer'),
  createKindSchema('hotel'),
  createKindSchema('wedding'),
  createKindSchema('contact'),
]);

export type ListingContent = z.infer<typeof listingContentSchema>;

/** `account` means that the owner's account is suspended or being deleted. */
export type PausedBy = 'owner' | 'reports' | 'moderator' | 'account';

/** An absent optional field means null. */
export interface ListingState {
  id: string;
  /** Null for an imported listing that nobody has claimed. */
  ownerId: string | null;
  status: ListingStatus;
  rejectReason: string | null;
  /** A moderation hold stays in every status until a moderator clears it. */
  pausedBy?: PausedBy | null;
  /** When the listing last entered the moderation queue. */
  submittedAt?: number | null;
  /** The content at the last approval, while an edit of it is not yet approved. */
  approvedContent?: ListingContent | null;
  createdAt: number;
  /** Changes with every write, so it is also the version that a moderator approves. */
  updatedAt: number;
}

/** A listing that has been submitted at least once. */
export type Listing = ListingContent & ListingState;

const CONTENT_FIELD_NAMES = [...Object.keys(commonFields), 'kind', 'attrs'];

/** Returns `listing` without its state fields. */
export function getListingContent(listing: ListingContent): ListingContent {
  return Object.fromEntries(
    Object.entries(listing).filter(([name]) =>
      CONTENT_FIELD_NAMES.includes(name),
    ),
  ) as ListingContent;
}

/** Returns `pausedBy` when only a moderator may clear it, else null. */
export function getModerationHold({
  pausedBy,
}: Pick<ListingState, 'pausedBy'>): 'reports' | 'moderator' | null {
  return pausedBy === 'reports' || pausedBy === 'moderator' ? pausedBy : null;
}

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
export const MAX_ADDRESS_LENGTH = 200;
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

interface ListingState {
  id: string;
  /** Null for an imported listing that nobody has claimed. */
  ownerId: string | null;
  status: ListingStatus;
  rejectReason: string | null;
  createdAt: number;
  updatedAt: number;
}

export type Listing = ListingContent & ListingState;

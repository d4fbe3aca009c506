import { z } from 'zod';
import { LISTING_KINDS } from '../categories/category';
import { areaIdSchema, type AreaId } from '../geo/areas';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import {
  getListingContent,
  MAX_PHOTO_COUNT,
  PRICE_UNITS,
  type ListingContent,
} from '../listings/listing';
import { clockTimeSchema, weekdaySchema } from '../time/dhakaTime';
import { documentIdSchema } from '../validation/fields';
import { submittedContentSchema, unclaimedContentSchema } from './submission';

/**
 * The editor's input as typed, which may be incomplete or invalid. Drafts and
 * unsent input are stored in this shape, so a new field needs a default.
 */
export const listingFormValuesSchema = z.object({
  /** Empty until a category is chosen. */
  categoryId: z.string(),
  kind: z.enum(LISTING_KINDS),
  title: z.string(),
  description: z.string(),
  phone: z.string(),
  area: areaIdSchema,
  address: z.string(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  priceBDT: z.string(),
  priceUnit: z.enum(PRICE_UNITS),
  hours: z.array(
    z.object({
      days: z.array(weekdaySchema),
      open: clockTimeSchema,
      close: clockTimeSchema,
    }),
  ),
  photos: z.array(documentIdSchema).max(MAX_PHOTO_COUNT),
  /** May hold fields of other kinds, so that changing the category loses no input. */
  attrs: z.record(
    z.string().regex(/^[A-Za-z]{1,40}$/),
    z.union([z.string(), z.boolean(), z.array(z.string())]).nullish(),
  ),
});

export type ListingFormValues = z.infer<typeof listingFormValuesSchema>;

export function createBlankValues(
  area: AreaId,
  phone: string,
): ListingFormValues {
  return {
    categoryId: '',
    kind: 'place',
    title: '',
    description: '',
    phone,
    area,
    address: '',
    lat: null,
    lng: null,
    priceBDT: '',
    priceUnit: 'fixed',
    hours: [],
    photos: [],
    attrs: {},
  };
}

export function toFormValues(
  content: ListingContent,
  formatNumber: (value: number) => string = String,
): ListingFormValues {
  return {
    ...getListingContent(content),
    priceBDT: content.priceBDT === null ? '' : formatNumber(content.priceBDT),
    priceUnit: content.priceUnit ?? 'fixed',
    attrs: Object.fromEntries(
      Object.entries(content.attrs).map(([name, value]) => [
        name,
        typeof value === 'number' ? formatNumber(value) : value,
      ]),
    ),
  };
}

/** Returns the attributes that other choices make meaningless, such as the bedrooms of land. */
export function getInapplicableAttributes({
  propertyType,
  offerType,
  vehicle,
}: ListingFormValues['attrs']): string[] {
  return [
    ...(propertyType === 'land'
      ? ['bedroomCount', 'bathroomCount', 'tenantType']
      : []),
    ...(offerType === 'sale' ? ['tenantType'] : []),
    ...(vehicle === 'truck' ? ['seatCount'] : []),
    ...(vehicle !== 'truck' && vehicle !== 'other' ? ['tonnage'] : []),
    ...(vehicle === 'motorcycle' ? ['hasAc'] : []),
  ];
}

function toContentInput(values: ListingFormValues): unknown {
  const inapplicableNames = getInapplicableAttributes(values.attrs);
  return {
    ...values,
    priceUnit: values.priceBDT.trim() === '' ? null : values.priceUnit,
    attrs: Object.fromEntries(
      Object.entries(values.attrs).filter(
        ([name]) => !inapplicableNames.includes(name),
      ),
    ),
  };
}

export const ownerFormSchema = z.preprocess(
  toContentInput,
  submittedContentSchema,
);
export const unclaimedFormSchema = z.preprocess(
  toContentInput,
  unclaimedContentSchema,
);

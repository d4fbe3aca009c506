import { z } from 'zod';
import type { ListingKind } from '../categories/category';
import { areaIdSchema } from '../geo/areas';
import { clockTimeSchema, isoDateSchema } from '../time/dhakaTime';
import {
  acceptNumberText,
  createTextSchema,
  MAX_NOTE_LENGTH,
} from '../validation/fields';

export const CONSULTATION_MODES = ['inPerson', 'byPhone', 'both'] as const;
export const AMENITIES = [
  'ac',
  'wifi',
  'breakfast',
  'parking',
  'generator',
  'lift',
  'hotWater',
  'restaurant',
] as const;
export const VEHICLES = [
  'ambulance',
  'car',
  'microbus',
  'motorcycle',
  'truck',
  'other',
] as const;
export const OFFER_TYPES = ['sale', 'rent'] as const;
export const PROPERTY_TYPES = ['land', 'apartment', 'house'] as const;
export const SIZE_UNITS = ['decimal', 'katha', 'squareFeet'] as const;
export const TENANT_TYPES = ['family', 'bachelor', 'anyone'] as const;
export const JOB_TYPES = [
  'fullTime',
  'partTime',
  'contract',
  'freelance',
  'online',
] as const;

const MAX_AMOUNT_BDT = 9_999_999_999;

export const optionalAmountSchema = acceptNumberText(
  z.number().int().min(0).max(MAX_AMOUNT_BDT).nullable(),
).default(null);

const optionalLine = createTextSchema(0, 120).default('');
const optionalParagraph = createTextSchema(0, MAX_NOTE_LENGTH).default('');

function createOptionalCount(max: number) {
  return acceptNumberText(z.number().int().min(0).max(max).nullable()).default(
    null,
  );
}

function createOptionalMeasure(max: number) {
  return acceptNumberText(z.number().positive().max(max).nullable()).default(
    null,
  );
}

const experienceYears = createOptionalCount(80);

const serviceFields = {
  services: optionalParagraph,
  experienceYears,
  areasServed: z.array(areaIdSchema).max(50).default([]),
};

/** The schema of `Listing.attrs` for each kind. */
export const attributeSchemas = {
  place: z.object({}),
  service: z.object(serviceFields),
  rental: z.object({
    vehicle: z.enum(VEHICLES),
    model: optionalLine,
    seatCount: createOptionalCount(100),
    tonnage: createOptionalMeasure(100),
    hasAc: z.boolean().default(false),
    withDriver: z.boolean().default(true),
  }),
  property: z.object({
    offerType: z.enum(OFFER_TYPES),
    propertyType: z.enum(PROPERTY_TYPES),
    size: createOptionalMeasure(10_000_000),
    sizeUnit: z.enum(SIZE_UNITS).default('decimal'),
    bedroomCount: createOptionalCount(50),
    bathroomCount: createOptionalCount(50),
    tenantType: z.enum(TENANT_TYPES).nullable().default(null),
  }),
  job: z.object({
    employer: optionalLine,
    jobType: z.enum(JOB_TYPES),
    payMinBDT: optionalAmountSchema,
    payMaxBDT: optionalAmountSchema,
    deadline: isoDateSchema.nullable().default(null),
    howToApply: optionalParagraph,
  }),
  doctor: z.object({
    speciality: optionalLine,
    degrees: optionalLine,
    bmdcNumber: optionalLine,
    chamber: optionalLine,
    experienceYears,
    consultationMode: z.enum(CONSULTATION_MODES).default('inPerson'),
  }),
  lawyer: z.object({
    practiceAreas: optionalParagraph,
    court: optionalLine,
    experienceYears,
  }),
  hotel: z.object({
    roomTypes: optionalParagraph,
    amenities: z.array(z.enum(AMENITIES)).max(AMENITIES.length).default([]),
    checkInTime: clockTimeSchema.nullable().default(null),
    checkOutTime: clockTimeSchema.nullable().default(null),
  }),
  wedding: z.object({
    ...serviceFields,
    guestCapacity: createOptionalCount(100_000),
    packages: optionalParagraph,
  }),
  contact: z.object({ designation: optionalLine, organisation: optionalLine }),
} satisfies Record<ListingKind, z.ZodObject>;

export type ListingAttributes<Kind extends ListingKind> = z.infer<
  (typeof attributeSchemas)[Kind]
>;

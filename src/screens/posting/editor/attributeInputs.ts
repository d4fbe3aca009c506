import type { ListingKind } from '../../../domain/categories/category';
import type { ListingAttributes } from '../../../domain/listings/attributes';

export type AttributeName = {
  [Kind in Exclude<ListingKind, 'place'>]: keyof ListingAttributes<Kind>;
}[Exclude<ListingKind, 'place'>];

/** A key of the `listing` translations that maps each allowed value to its label. */
type OptionsKey =
  | 'vehicles'
  | 'offerTypes'
  | 'propertyTypes'
  | 'sizeUnits'
  | 'tenantTypes'
  | 'jobTypes'
  | 'consultationModes'
  | 'amenities';

type AttributeInput =
  | {
      type:
        | 'line'
        | 'paragraph'
        | 'count'
        | 'measure'
        | 'amount'
        | 'switch'
        | 'date'
        | 'time'
        | 'areas';
    }
  | {
      type: 'choice';
      optionsKey: OptionsKey;
      isMultiple?: boolean;
      isOptional?: boolean;
    };

/** The control of each attribute. A kind shows its attributes in the order of its schema. */
export const ATTRIBUTE_INPUTS: Record<AttributeName, AttributeInput> = {
  services: { type: 'paragraph' },
  experienceYears: { type: 'count' },
  areasServed: { type: 'areas' },
  vehicle: { type: 'choice', optionsKey: 'vehicles' },
  model: { type: 'line' },
  seatCount: { type: 'count' },
  tonnage: { type: 'measure' },
  hasAc: { type: 'switch' },
  withDriver: { type: 'switch' },
  offerType: { type: 'choice', optionsKey: 'offerTypes' },
  propertyType: { type: 'choice', optionsKey: 'propertyTypes' },
  size: { type: 'measure' },
  sizeUnit: { type: 'choice', optionsKey: 'sizeUnits' },
  bedroomCount: { type: 'count' },
  bathroomCount: { type: 'count' },
  tenantType: { type: 'choice', optionsKey: 'tenantTypes', isOptional: true },
  employer: { type: 'line' },
  jobType: { type: 'choice', optionsKey: 'jobTypes' },
  payMinBDT: { type: 'amount' },
  payMaxBDT: { type: 'amount' },
  deadline: { type: 'date' },
  howToApply: { type: 'paragraph' },
  speciality: { type: 'line' },
  degrees: { type: 'line' },
  bmdcNumber: { type: 'line' },
  chamber: { type: 'line' },
  consultationMode: { type: 'choice', optionsKey: 'consultationModes' },
  practiceAreas: { type: 'paragraph' },
  court: { type: 'line' },
  roomTypes: { type: 'paragraph' },
  amenities: {
    type: 'choice',
    optionsKey: 'amenities',
    isMultiple: true,
    isOptional: true,
  },
  checkInTime: { type: 'time' },
  checkOutTime: { type: 'time' },
  guestCapacity: { type: 'count' },
  packages: { type: 'paragraph' },
  designation: { type: 'line' },
  organisation: { type: 'line' },
};

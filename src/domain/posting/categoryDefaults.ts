import type { Category, ListingKind } from '../categories/category';
import type { PriceUnit } from '../listings/listing';
import type { ListingFormValues } from './formValues';

type Attributes = ListingFormValues['attrs'];

const KIND_ATTRIBUTES: Partial<Record<ListingKind, Attributes>> = {
  doctor: { consultationMode: 'inPerson' },
  property: { sizeUnit: 'decimal' },
  rental: { withDriver: true },
};

/** What choosing a starter category already says, keyed by its id. */
const CATEGORY_ATTRIBUTES: Record<string, Attributes> = {
  'ambulance-rental': { vehicle: 'ambulance' },
  'car-rental': { vehicle: 'car' },
  'microbus-rental': { vehicle: 'microbus' },
  'motorcycle-rental': { vehicle: 'motorcycle' },
  'truck-rental': { vehicle: 'truck' },
  'boat-rental': { vehicle: 'other' },
  apartment: { propertyType: 'apartment', sizeUnit: 'squareFeet' },
  house: { propertyType: 'house', sizeUnit: 'squareFeet' },
  land: { propertyType: 'land', sizeUnit: 'decimal' },
  freelancing: { jobType: 'freelance' },
  'online-earning': { jobType: 'online' },
};

export function getDefaultPriceUnit({
  kind,
  attrs,
}: Pick<ListingFormValues, 'kind' | 'attrs'>): PriceUnit {
  if (kind === 'rental' || kind === 'hotel') {
    return 'perDay';
  }
  return kind === 'property' && attrs.offerType === 'rent'
    ? 'perMonth'
    : 'fixed';
}

/** Returns `values` in `category`, with the choices that the category implies. */
export function applyCategory(
  values: ListingFormValues,
  { id, kind }: Pick<Category, 'id' | 'kind'>,
): ListingFormValues {
  if (id === values.categoryId && kind === values.kind) {
    return values;
  }
  const { size, sizeUnit } = values.attrs;
  const attrs = {
    ...KIND_ATTRIBUTES[kind],
    ...values.attrs,
    ...CATEGORY_ATTRIBUTES[id],
    ...(size ? { sizeUnit } : {}),
  };
  // A typed size or price keeps its unit.
  const priceUnit = values.priceBDT
    ? values.priceUnit
    : getDefaultPriceUnit({ kind, attrs });
  return { ...values, categoryId: id, kind, attrs, priceUnit };
}

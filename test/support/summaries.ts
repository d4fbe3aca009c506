import type { ListingSummary } from '../../src/domain/listingIndex/summary';
import { createSearchKeys } from '../../src/domain/search/searchKeys';

export type SummaryOverrides = Partial<ListingSummary> & {
  description?: string;
};

export function buildSummary({
  title = 'Test Listing',
  description,
  ...overrides
}: SummaryOverrides = {}): ListingSummary {
  return {
    id: title,
    categoryId: 'office',
    kind: 'place',
    title,
    phone: '01012345678',
    area: 'chandpur-sadar',
    lat: null,
    lng: null,
    priceBDT: null,
    priceUnit: null,
    coverPhotoId: null,
    openIntervals: [],
    attrs: {},
    searchKeys: createSearchKeys(title, description),
    ...overrides,
  };
}

import type { AreaId } from '../geo/areas';
import { getMinuteOfWeek, isOpenDuring } from '../hours/openStatus';
import { getDhakaDate, MINUTES_PER_DAY } from '../time/dhakaTime';
import type { ListingSummary, SummaryAttributes } from './summary';

/** An absent or null field does not filter. */
export interface ListingFilter {
  categoryIds?: ReadonlySet<string> | null;
  areaId?: AreaId | null;
  /** `today` means now or later today. */
  opening?: 'now' | 'today' | null;
  minPriceBDT?: number | null;
  maxPriceBDT?: number | null;
  offerType?: SummaryAttributes['offerType'] | null;
  minBedroomCount?: number | null;
  jobType?: SummaryAttributes['jobType'] | null;
}

export const PRICE_ORDERS = ['ascending', 'descending'] as const;
export type PriceOrder = (typeof PRICE_ORDERS)[number];

export type ListingPredicate = (summary: ListingSummary) => boolean;

function createOpeningPredicate(
  opening: 'now' | 'today',
  now: number,
): ListingPredicate {
  const start = getMinuteOfWeek(now);
  const end =
    opening === 'now'
      ? start + 1
      : start - (start % MINUTES_PER_DAY) + MINUTES_PER_DAY;
  return summary => isOpenDuring(summary.openIntervals, start, end);
}

function createPredicates(
  filter: ListingFilter,
  now: number,
): ListingPredicate[] {
  const {
    categoryIds,
    areaId,
    opening,
    minPriceBDT,
    maxPriceBDT,
    offerType,
    minBedroomCount,
    jobType,
  } = filter;
  const predicates: ListingPredicate[] = [];
  if (categoryIds) {
    predicates.push(summary => categoryIds.has(summary.categoryId));
  }
  if (areaId) {
    predicates.push(summary => summary.area === areaId);
  }
  if (opening) {
    predicates.push(createOpeningPredicate(opening, now));
  }
  if (typeof minPriceBDT === 'number') {
    predicates.push(
      ({ priceBDT }) => priceBDT !== null && priceBDT >= minPriceBDT,
    );
  }
  if (typeof maxPriceBDT === 'number') {
    predicates.push(
      ({ priceBDT }) => priceBDT !== null && priceBDT <= maxPriceBDT,
    );
  }
  if (offerType) {
    predicates.push(({ attrs }) => attrs.offerType === offerType);
  }
  if (minBedroomCount) {
    predicates.push(
      ({ attrs }) => (attrs.bedroomCount ?? 0) >= minBedroomCount,
    );
  }
  if (jobType) {
    predicates.push(({ attrs }) => attrs.jobType === jobType);
  }
  return predicates;
}

export function createListingPredicate(
  filter: ListingFilter,
  now: number,
): ListingPredicate {
  const predicates = createPredicates(filter, now);
  return summary => predicates.every(predicate => predicate(summary));
}

export function filterListings(
  summaries: readonly ListingSummary[],
  filter: ListingFilter,
  now: number,
): readonly ListingSummary[] {
  return createPredicates(filter, now).reduce(
    (matches, predicate) => matches.filter(predicate),
    summaries,
  );
}

/** Listings without a price come last in either order. */
export function sortByPrice(
  summaries: readonly ListingSummary[],
  order: PriceOrder,
): ListingSummary[] {
  const sign = order === 'ascending' ? 1 : -1;
  const getRank = ({ priceBDT }: ListingSummary) =>
    priceBDT === null ? Number.MAX_SAFE_INTEGER : sign * priceBDT;
  return [...summaries].sort((a, b) => getRank(a) - getRank(b));
}

/** A job takes applications through the whole of its deadline's Dhaka day. */
export function isJobClosed({ attrs }: ListingSummary, now: number): boolean {
  return !!attrs.deadline && attrs.deadline < getDhakaDate(now);
}

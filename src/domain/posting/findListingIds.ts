import type { ListingSummary } from '../listingIndex/summary';
import { createListingSearch } from '../search/listingSearch';
import { parseQuery } from '../search/query';
import { normalizePhone } from '../text/phone';

const PARTIAL_PHONE_PATTERN = /^\d{4,}$/;

function findCompleteMatches(
  summaries: readonly ListingSummary[],
  query: string,
): ListingSummary[] {
  const results = createListingSearch(summaries, []).findListings(
    parseQuery(query),
    { areaIds: [] },
  );
  return results.isPartial ? [] : results.summaries;
}

/** Returns the ids of the summaries whose phone contains `query`, or whose search keys match it. */
export function findListingIds(
  summaries: readonly ListingSummary[],
  query: string,
): string[] {
  const digits = normalizePhone(query);
  const matches = PARTIAL_PHONE_PATTERN.test(digits)
    ? summaries.filter(({ phone }) => phone.includes(digits))
    : findCompleteMatches(summaries, query);
  return matches.map(({ id }) => id);
}

import type { ListingSummary } from '../listingIndex/summary';
import { matchNames } from '../search/matchNames';
import { normalizePhone } from '../text/phone';

const PARTIAL_PHONE_PATTERN = /^\d{4,}$/;

/** Returns the ids of the summaries whose phone contains `query`, or whose title matches it. */
export function findListingIds(
  summaries: readonly ListingSummary[],
  query: string,
): string[] {
  const digits = normalizePhone(query);
  const matches = PARTIAL_PHONE_PATTERN.test(digits)
    ? summaries.filter(({ phone }) => phone.includes(digits))
    : matchNames(summaries, query, ({ title }) => [title]);
  return matches.map(({ id }) => id);
}

import type { Category } from '../categories/category';
import { sortByLocation, type Ordering } from '../geo/ranking';
import type { ListingPredicate } from '../listingIndex/filters';
import type { ListingSummary } from '../listingIndex/summary';
import { isMobilePhone } from '../text/phone';
import { createFacetIndex, type FacetMatch } from './facets';
import { appendValue } from './multimap';
import type { Query } from './query';
import {
  findCompleteMatches,
  findPartialMatches,
  groupByRelevance,
} from './relevance';
import { SCORES } from './scores';
import { addMatches, createTextIndex, type WordScores } from './textIndex';

const MAX_PARTIAL_MATCH_COUNT = 20;

export interface ListingResults {
  summaries: ListingSummary[];
  /** No listing matches every word, so `summaries` holds the closest ones. */
  isPartial: boolean;
  /** The number of complete matches that the filter removed. */
  excludedCount: number;
}

/** Returns whether some required word of `query` names neither a category nor an area. */
function hasFreeText(query: Query, facets: FacetMatch[]): boolean {
  return query.words.some(
    (_word, wordIndex) =>
      !query.optionalWordIndexes.includes(wordIndex) &&
      !facets.some(facet => facet.wordIndex === wordIndex),
  );
}

export function createListingSearch(
  summaries: readonly ListingSummary[],
  categories: readonly Category[],
) {
  const records = summaries.map(summary => summary.searchKeys);
  const textIndex = createTextIndex(records);
  const facetIndex = createFacetIndex(categories);
  const indexesByField = {
    categoryId: new Map<string, number[]>(),
    area: new Map<string, number[]>(),
  };
  summaries.forEach((summary, index) => {
    appendValue(indexesByField.categoryId, summary.categoryId, index);
    appendValue(indexesByField.area, summary.area, index);
  });

  function addPhoneMatches(scores: WordScores, phone: string): void {
    summaries.forEach((summary, index) => {
      if (summary.phone === phone) {
        scores.set(index, SCORES.exact);
      }
    });
  }

  function scoreWords(query: Query, facets: FacetMatch[]): WordScores[] {
    const wordScores = textIndex.scoreWords(query);
    facets.forEach(({ field, ids, wordIndex, score }) =>
      addMatches(
        wordScores[wordIndex]!,
        ids.map(id => ({
          score,
          recordIndexes: indexesByField[field].get(id) ?? [],
        })),
      ),
    );
    query.words.forEach((word, wordIndex) => {
      if (isMobilePhone(word)) {
        addPhoneMatches(wordScores[wordIndex]!, word);
      }
    });
    return wordScores;
  }

  /** Sorts by relevance, and equally relevant listings by `ordering`. */
  function findListings(
    query: Query,
    ordering: Ordering,
    isIncluded: ListingPredicate = () => true,
  ): ListingResults {
    const facets = facetIndex.findFacets(query);
    const wordScores = scoreWords(query, facets);
    const completeMatches = findCompleteMatches(wordScores, query);
    // Half of a category's name is no near miss: গাড়ি ভাড়া must not offer বাড়ি ভাড়া.
    const isPartial = completeMatches.size === 0 && hasFreeText(query, facets);
    const relevances = isPartial
      ? findPartialMatches(wordScores, query, summaries.length)
      : completeMatches;
    const matches = groupByRelevance(relevances, records, query).flatMap(
      indexes =>
        sortByLocation(
          indexes.map(index => summaries[index]!).filter(isIncluded),
          ordering,
        ),
    );
    return {
      summaries: isPartial
        ? matches.slice(0, MAX_PARTIAL_MATCH_COUNT)
        : matches,
      isPartial,
      excludedCount: isPartial ? 0 : relevances.size - matches.length,
    };
  }

  return { findListings, indexingSteps: textIndex.indexingSteps };
}

export type ListingSearch = ReturnType<typeof createListingSearch>;

import { useEffect, useMemo } from 'react';
import { createListingSearch } from '../../domain/search/listingSearch';
import { useListingIndex, useReferenceData } from '../../hooks/useDirectory';

/** Leaves the JavaScript thread free for input between two indexing steps. */
const STEP_INTERVAL_MS = 30;

/**
 * Returns the search over the cached listings, or undefined until they have loaded.
 * It is usable at once, and is indexed in the background so that no keystroke has to.
 */
export function useListingSearch() {
  const summaries = useListingIndex().data;
  const categories = useReferenceData('categories').data;
  const listingSearch = useMemo(
    () => summaries && createListingSearch(summaries, categories ?? []),
    [summaries, categories],
  );

  useEffect(() => {
    const steps = [...(listingSearch?.indexingSteps ?? [])];
    let timer = setTimeout(runNextStep, STEP_INTERVAL_MS);
    function runNextStep() {
      steps.shift()?.();
      if (steps.length > 0) {
        timer = setTimeout(runNextStep, STEP_INTERVAL_MS);
      }
    }
    return () => clearTimeout(timer);
  }, [listingSearch]);

  return listingSearch;
}

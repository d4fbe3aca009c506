const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `text` first and drops its earlier occurrence. Blank text changes nothing. */
export function addRecentSearch(
  recentSearches: string[],
  text: string,
): string[] {
  const search = text.trim().replace(/\s+/g, ' ');
  if (search === '') {
    return recentSearches;
  }
  const otherSearches = recentSearches.filter(
    other => other.toLowerCase() !== search.toLowerCase(),
  );
  return [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}

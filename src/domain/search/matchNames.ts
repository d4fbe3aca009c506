import { normalizeSearchText } from './searchKeys';

/** Returns the `items` with a name that matches `query`. A blank query returns all. */
export function matchNames<Item>(
  items: readonly Item[],
  query: string,
  getNames: (item: Item) => readonly string[],
): Item[] {
  const normalizedQuery = normalizeSearchText(query).trim();
  return items.filter(item =>
    getNames(item).some(name =>
      normalizeSearchText(name).includes(normalizedQuery),
    ),
  );
}

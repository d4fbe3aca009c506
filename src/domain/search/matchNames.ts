import { createNameIndex } from './nameIndex';
import { parseQuery } from './query';

/** Returns the `items` with a name that matches `query`, best first. A blank query returns all. */
export function matchNames<Item>(
  items: readonly Item[],
  query: string,
  getNames: (item: Item) => readonly string[],
): Item[] {
  return query.trim() === ''
    ? [...items]
    : createNameIndex(items, getNames).findItems(parseQuery(query));
}

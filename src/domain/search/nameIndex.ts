import { memoize } from './memoize';
import type { Query } from './query';
import {
  countTitleWords,
  deleteBelow,
  findCompleteMatches,
  groupByRelevance,
} from './relevance';
import { SCORES } from './scores';
import { createSearchKeys, type SearchKeys } from './searchKeys';
import { createTextIndex } from './textIndex';

const MIN_MENTION_PREFIX_LENGTH = 4;

/** Pickers index the same names on every keystroke, and normalising is slow on Android. */
const getNameKeys = memoize(createSearchKeys);

/** A whole name that occurs in a query, among other words. */
export interface Mention<Item> {
  item: Item;
  wordIndexes: number[];
  score: number;
}

/** Orders the longest name first, so that "khabar hotel" means restaurants and not hotels. */
export function compareMentions<Item>(a: Mention<Item>, b: Mention<Item>) {
  return b.wordIndexes.length - a.wordIndexes.length || b.score - a.score;
}

/** Indexes records that have several short names, such as categories and stops. */
export function createNameIndex<Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly string[],
) {
  const nameItems: Item[] = [];
  const records: SearchKeys[] = [];
  items.forEach(item =>
    getNames(item).forEach(name => {
      nameItems.push(item);
      records.push(getNameKeys(name));
    }),
  );
  const textIndex = createTextIndex(records);

  return {
    /** Returns the items with a name that has every query word, best first. Ties keep their order. */
    findItems(query: Query, minRelevance = 0): Item[] {
      const relevances = findCompleteMatches(
        textIndex.scoreWords(query),
        query,
      );
      deleteBelow(relevances, minRelevance);
      const matchingItems = groupByRelevance(relevances, records, query)
        .flatMap(indexes => indexes.sort((a, b) => a - b))
        .map(index => nameItems[index]!);
      return [...new Set(matchingItems)];
    },

    /** Returns the names that have no word outside the query, best first. */
    findMentions(query: Query): Mention<Item>[] {
      const mentions = new Map<number, Mention<Item>>();
      textIndex.scoreWords(query).forEach((scores, wordIndex) => {
        const minScore =
          query.words[wordIndex]!.length < MIN_MENTION_PREFIX_LENGTH
            ? SCORES.phonetic
            : SCORES.exactPrefix;
        scores.forEach((score, index) => {
          if (score >= minScore) {
            const mention = mentions.get(index);
            mentions.set(index, {
              item: nameItems[index]!,
              wordIndexes: [...(mention?.wordIndexes ?? []), wordIndex],
              score: Math.min(score, mention?.score ?? score),
            });
          }
        });
      });
      return [...mentions]
        .filter(
          ([index, { wordIndexes }]) =>
            wordIndexes.length >= countTitleWords(records[index]!),
        )
        .map(([, mention]) => mention)
        .sort(compareMentions);
    },
  };
}

export type NameIndex<Item> = ReturnType<typeof createNameIndex<Item>>;

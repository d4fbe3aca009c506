/** A vocabulary indexes the words of each initial on first use, so creating one costs nothing. */
import { buildInvertedIndex, readWord, type TermReader } from './invertedIndex';
import { appendValue } from './multimap';
import { pronounceOptionalConsonants, toSkeleton } from './phoneticKey';
import { SCORES } from './scores';
import { getSkeletonHead, type WordMatcher } from './wordMatcher';

export interface VocabularyMatch {
  score: number;
  recordIndexes: number[];
}

interface Entry {
  key: string;
  skeleton: string;
  recordIndexes: number[];
}

function groupBySkeletonHead(
  indexesByKey: Map<string, number[]>,
): Map<string, Entry[]> {
  const entriesByHead = new Map<string, Entry[]>();
  const addEntry = (entry: Entry) =>
    appendValue(entriesByHead, getSkeletonHead(entry.skeleton), entry);
  indexesByKey.forEach((recordIndexes, key) => {
    const fullKey = pronounceOptionalConsonants(key);
    addEntry({ key, skeleton: toSkeleton(key), recordIndexes });
    if (fullKey !== key) {
      addEntry({ key, skeleton: toSkeleton(fullKey), recordIndexes });
    }
  });
  return entriesByHead;
}

/** Finds words by sound. `texts` hold phonetic keys. */
export function createPhoneticVocabulary(
  texts: readonly string[],
  readKey: TermReader = readWord,
) {
  const partitions: Record<string, Map<string, Entry[]>> = {};

  function loadPartition(initialClass: string) {
    return (partitions[initialClass] ??= groupBySkeletonHead(
      buildInvertedIndex(texts, initialClass, readKey),
    ));
  }

  return {
    loadPartition,
    findMatches(matcher: WordMatcher): VocabularyMatch[] {
      const { initialClass, skeletonHead, acceptsSkeleton, scoreKey } = matcher;
      const partition = loadPartition(initialClass);
      const matches: VocabularyMatch[] = [];
      function scoreEntry(entry: Entry) {
        const score = acceptsSkeleton(entry.skeleton) ? scoreKey(entry.key) : 0;
        if (score > 0) {
          matches.push({ score, recordIndexes: entry.recordIndexes });
        }
      }
      if (skeletonHead === null) {
        partition.forEach(entries => entries.forEach(scoreEntry));
      } else {
        partition.get(skeletonHead)?.forEach(scoreEntry);
      }
      return matches;
    },
  };
}

/** Finds words by their exact spelling or its prefix. */
export function createSpellingVocabulary(texts: readonly string[]) {
  const partitions: Record<string, Map<string, number[]>> = {};

  function loadPartition(initial: string) {
    return (partitions[initial] ??= buildInvertedIndex(
      texts,
      initial,
      readWord,
    ));
  }

  return {
    loadPartition,
    findMatches(queryWord: string): VocabularyMatch[] {
      const partition = loadPartition(queryWord.charAt(0));
      const matches: VocabularyMatch[] = [];
      partition.forEach((recordIndexes, word) => {
        if (word.startsWith(queryWord)) {
          const score = word === queryWord ? SCORES.exact : SCORES.exactPrefix;
          matches.push({ score, recordIndexes });
        }
      });
      return matches;
    },
  };
}

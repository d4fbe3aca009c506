import { isMobilePhone, normalizePhone } from '../text/phone';
import { transliterateAcronym } from './acronyms';
import { findSynonymKeys } from './glossary';
import { getStems } from './inflections';
import {
  isNumeric,
  pronounceOptionalConsonants,
  toPhoneticKey,
} from './phoneticKey';
import { SCORES } from './scores';
import { joinWords } from './searchKeys';
import { findOptionalWordIndexes, removeStopWords } from './stopWords';
import { tokenizeText } from './tokenize';
import { createWordMatcher, type WordMatcher } from './wordMatcher';

/** One reading of one query word, or of two adjacent words. */
export interface QueryTerm {
  /** Equal for terms that match the same words. */
  id: string;
  key: string;
  wordIndexes: number[];
  penalty: number;
  /** For the words of a title. */
  matcher: WordMatcher;
  /** For descriptions and word pairs, where a fuzzy match is mostly noise. */
  strictMatcher: WordMatcher;
}

export interface Query {
  text: string;
  /** Comparable with `SearchKeys.spelling`. */
  spelling: string;
  words: string[];
  /** The `words` that raise a match's rank but are not required. */
  optionalWordIndexes: number[];
  terms: QueryTerm[];
}

/** Only a single word as it was typed gets a fuzzy matcher. */
function createTerms(
  typedKey: string,
  variantKeys: string[],
  wordIndexes: number[],
): QueryTerm[] {
  return [...new Set([typedKey, ...variantKeys])].filter(Boolean).map(key => {
    const isTyped = key === typedKey;
    const mode = isTyped && wordIndexes.length === 1 ? 'fuzzy' : 'strict';
    const matcher = createWordMatcher(key, mode);
    return {
      id: `${mode} ${key}`,
      key,
      wordIndexes,
      penalty: isTyped ? 0 : SCORES.variantPenalty,
      matcher,
      strictMatcher:
        mode === 'strict' ? matcher : createWordMatcher(key, 'strict'),
    };
  });
}

function getVariantKeys(word: string, key: string): string[] {
  const stemKeys = getStems(word).map(toPhoneticKey);
  const acronym = transliterateAcronym(word);
  return [
    pronounceOptionalConsonants(key),
    ...stemKeys,
    ...[key, ...stemKeys].flatMap(findSynonymKeys),
    ...(acronym ? [toPhoneticKey(acronym)] : []),
  ];
}

/** Expands `text` into every reading that an index looks up. */
export function parseQuery(text: string): Query {
  const phone = normalizePhone(text);
  const allWords = isMobilePhone(phone) ? [phone] : tokenizeText(text);
  const words = removeStopWords(allWords, 'query');
  const keys = words.map(toPhoneticKey);
  const wordTerms = keys.flatMap((key, index) =>
    createTerms(key, getVariantKeys(words[index]!, key), [index]),
  );
  const pairTerms = keys.flatMap((key, index) => {
    const nextKey = keys[index + 1];
    if (!nextKey || isNumeric(key) || isNumeric(nextKey)) {
      return [];
    }
    const pairKey = key + nextKey;
    return createTerms(pairKey, findSynonymKeys(pairKey), [index, index + 1]);
  });
  return {
    text,
    spelling: joinWords(allWords),
    words,
    optionalWordIndexes: findOptionalWordIndexes(words),
    terms: [...wordTerms, ...pairTerms],
  };
}

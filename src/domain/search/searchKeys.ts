import { memoize } from './memoize';
import { toPhoneticKey } from './phoneticKey';
import { removeStopWords } from './stopWords';
import { tokenizeText } from './tokenize';

/** Increment whenever `createSearchKeys` returns another result for the same text. */
export const SEARCH_KEY_VERSION = 1;

/** Each field is an output of `joinWords`. */
export interface SearchKeys {
  /** The words of the title as they are spelled. */
  spelling: string;
  /** The phonetic keys of the title, in order. */
  title: string;
  /** The distinct phonetic keys of the description that `title` lacks. */
  description: string;
}

/** Puts a space on both sides of every word, so that `indexOf` can find word boundaries. */
export function joinWords(words: string[]): string {
  return words.length > 0 ? ` ${words.join(' ')} ` : ' ';
}

const getPhoneticKey = memoize(toPhoneticKey);

function toPhoneticKeys(
  words: string[],
  textKind: 'title' | 'description',
): string[] {
  return removeStopWords(words, textKind).map(getPhoneticKey).filter(Boolean);
}

function getDescriptionKeys(
  description: string,
  titleKeys: string[],
): string[] {
  const keys = new Set(
    toPhoneticKeys(tokenizeText(description), 'description'),
  );
  return [...keys].filter(key => !titleKeys.includes(key));
}

export function createSearchKeys(title: string, description = ''): SearchKeys {
  const titleWords = tokenizeText(title);
  const titleKeys = toPhoneticKeys(titleWords, 'title');
  return {
    spelling: joinWords(titleWords),
    title: joinWords(titleKeys),
    description: joinWords(
      description ? getDescriptionKeys(description, titleKeys) : [],
    ),
  };
}

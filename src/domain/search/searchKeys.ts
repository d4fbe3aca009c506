import { toAsciiDigits } from '../text/digits';

/** Increment whenever `createSearchKeys` returns another result for the same text. */
export const SEARCH_KEY_VERSION = 1;

export interface SearchKeys {
  title: string;
  description: string;
}

export function normalizeSearchText(text: string): string {
  return toAsciiDigits(text.normalize('NFC').toLowerCase());
}

export function createSearchKeys(
  title: string,
  description: string,
): SearchKeys {
  return {
    title: normalizeSearchText(title),
    description: normalizeSearchText(description),
  };
}

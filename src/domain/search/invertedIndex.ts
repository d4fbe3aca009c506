import { appendValue } from './multimap';

/** Returns the term that begins at `start` of `text`, or '' when there is none. */
export type TermReader = (text: string, start: number) => string;

export const readWord: TermReader = (text, start) =>
  text.slice(start, text.indexOf(' ', start));

/** Reads two adjacent words as one, since "bus stand" is also written "busstand". */
export const readWordPair: TermReader = (text, start) => {
  const end = text.indexOf(' ', text.indexOf(' ', start) + 1);
  return end < 0 ? '' : text.slice(start, end).replace(' ', '');
};

/**
 * Maps each term that starts with one of `initials` to the indexes of the `texts`
 * that contain it. Each text is an output of `joinWords`.
 */
export function buildInvertedIndex(
  texts: readonly string[],
  initials: string,
  readTerm: TermReader,
): Map<string, number[]> {
  const indexesByTerm = new Map<string, number[]>();
  for (const initial of initials) {
    const wordStart = ` ${initial}`;
    texts.forEach((text, textIndex) => {
      let offset = text.indexOf(wordStart);
      while (offset >= 0) {
        appendValue(indexesByTerm, readTerm(text, offset + 1), textIndex);
        offset = text.indexOf(wordStart, offset + 1);
      }
    });
  }
  indexesByTerm.delete('');
  return indexesByTerm;
}

import { appendValue } from './multimap';

/** Returns the term that begins at `start` of `text`, or '' when there is none. */
export type TermReader = (text: string, start: number) => string;

export const readWord: TermReader = (text, start) =>
  text.slice(start, text.indexOf(' ', start));

/** Reads two adjacent words as one, since "bus stand" is also written "busstand". */
export const readWordPair: TermReader = (text, start) => {
  const firstWord = readWord(text, start);
  const secondWord = readWord(text, start + firstWord.length + 1);
  return secondWord && firstWord + secondWord;
};

/** The texts of all records in one string, which `indexOf` scans faster than many short ones. */
export interface Corpus {
  text: string;
  endOffsets: number[];
}

/** Each of `texts` is an output of `joinWords`, so two spaces separate two records. */
export function createCorpus(texts: readonly string[]): Corpus {
  let endOffset = 0;
  return {
    text: texts.join(''),
    endOffsets: texts.map(text => (endOffset += text.length)),
  };
}

/** Maps each term that starts with one of `initials` to the indexes of the records that contain it. */
export function buildInvertedIndex(
  { text, endOffsets }: Corpus,
  initials: string,
  readTerm: TermReader,
): Map<string, number[]> {
  const indexesByTerm = new Map<string, number[]>();
  for (const initial of initials) {
    const wordStart = ` ${initial}`;
    let recordIndex = 0;
    let offset = text.indexOf(wordStart);
    while (offset >= 0) {
      while (endOffsets[recordIndex]! <= offset) {
        recordIndex++;
      }
      appendValue(indexesByTerm, readTerm(text, offset + 1), recordIndex);
      offset = text.indexOf(wordStart, offset + 1);
    }
  }
  indexesByTerm.delete('');
  return indexesByTerm;
}

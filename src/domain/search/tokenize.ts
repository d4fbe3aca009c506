import { toAsciiDigits } from '../text/digits';
import { joinInitials } from './acronyms';

/** Latin accents, zero-width joiners and apostrophes, none of which ends a word. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u200b-\u200d]|['’]/g;
const WORD_PATTERN = /[a-z]+|[0-9]+|[\u0980-\u09e3]+/g;

/** Splits `text` into lower-case words in NFC, with ASCII digits. */
export function tokenizeText(text: string): string[] {
  return joinInitials(
    toAsciiDigits(text)
      .normalize('NFKD')
      .replace(IGNORED_CHARACTERS, '')
      .normalize('NFC')
      .toLowerCase()
      .match(WORD_PATTERN) ?? [],
  );
}

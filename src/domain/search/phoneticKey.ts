/**
 * A phonetic key spells a word of either script with one letter per sound. It
 * ignores aspiration and vowel length, and `c` is চ. A capital marks
 * what only one script tells:
 *
 *   A  আ, where a Latin `a` may also be অ or অ্যা
 *   O  the inherent vowel, which is often silent
 *   E  a Latin vowel that may be silent
 *   U  a Latin `u` that may be আ, as in "bus"
 *   D  a doubling of the previous sound
 *   G  a Latin `g` that may be গ or জ
 *   N  the nasal ঁ, and S the ষ of ক্ষ, which romanisation often omits
 */
import { transcribeBangla } from './banglaPhonetics';
import { transcribeLatin } from './latinPhonetics';

const VOWELS = 'aeiouAEOUwy';
/** Spellings of one word interchange the sounds of a class. */
export const SOUND_CLASSES = [VOWELS, 'bv', 'pf', 'sc', 'gjG', ...'dhklmnrt'];

const SKELETON_LETTERS: Record<string, string> = Object.fromEntries([
  ...SOUND_CLASSES.flatMap(sounds =>
    [...sounds].map(sound => [sound, sounds.charAt(0)]),
  ),
  ...[...VOWELS, ...'hDNS'].map(sound => [sound, '']),
]);

export function isNumeric(word: string): boolean {
  return word.charAt(0) <= '9';
}

export function isLatin(word: string): boolean {
  return !isNumeric(word) && word.charAt(0) <= 'z';
}

/** Returns the key of one word of `tokenizeText`. A number is its own key. */
export function toPhoneticKey(word: string): string {
  if (isNumeric(word)) {
    return word;
  }
  return (isLatin(word) ? transcribeLatin(word) : transcribeBangla(word))
    .replace('ngk', 'nk')
    .replace(/(.)\1+/g, '$1D');
}

/** Returns `key` with its optional consonants pronounced: "chand" rather than "chad". */
export function pronounceOptionalConsonants(key: string): string {
  return key.replace('N', 'n').replace('S', 's');
}

/** Returns every sound that another spelling of `key` may start with. */
export function getInitialClass(key: string): string {
  const initial = key.charAt(0);
  return SOUND_CLASSES.find(sounds => sounds.includes(initial)) ?? initial;
}

/** Returns the consonant classes of `key`, which vary least between spellings. */
export function toSkeleton(key: string): string {
  let skeleton = '';
  for (let index = 0; index < key.length; index++) {
    skeleton += SKELETON_LETTERS[key[index]!] ?? key[index];
  }
  return skeleton;
}

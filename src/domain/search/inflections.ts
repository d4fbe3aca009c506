import { tokenizeText } from './tokenize';

/** Case endings, classifiers and plurals. */
const SUFFIXES = tokenizeText(
  '-ের -র -য়ের -ে -য় -তে -কে -দের -রা -টি -টা -গুলো -er -r -yer -e -te -der -gulo -s -es',
);
const MIN_STEM_LENGTH = 3;

/** Returns what `word` may be without its inflection: ডাক্তার for ডাক্তারের. */
export function getStems(word: string): string[] {
  return SUFFIXES.filter(
    suffix =>
      word.endsWith(suffix) && word.length - suffix.length >= MIN_STEM_LENGTH,
  ).map(suffix => word.slice(0, -suffix.length));
}

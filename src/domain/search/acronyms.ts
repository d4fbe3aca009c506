import { isLatin } from './phoneticKey';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const LETTER_NAMES =
  'এ বি সি ডি ই এফ জি এইচ আই জে কে এল এম এন ও পি কিউ আর এস টি ইউ ভি ডব্লিউ এক্স ওয়াই জেড'
    .normalize('NFC')
    .split(' ');
const LETTER_NAME_PATTERN = new RegExp(
  [...LETTER_NAMES].sort((a, b) => b.length - a.length).join('|'),
  'g',
);
/** ও is left out because it nearly always means "and". */
const INITIALS = new Set(
  [...ALPHABET, ...LETTER_NAMES].filter(initial => initial !== 'ও'),
);
/** Two or three letters, or up to five of which at most one is a vowel. */
const ACRONYM_PATTERN = /^(?:.{2,3}|(?=.{4,5}$)[^aeiou]*[aeiou]?[^aeiou]*)$/;

/** Joins each run of initials into one word, as in "M/S" and "সি. এন. জি.". */
export function joinInitials(words: string[]): string[] {
  const joinedWords: string[] = [];
  words.forEach((word, index) => {
    if (INITIALS.has(word) && INITIALS.has(words[index - 1] ?? '')) {
      joinedWords[joinedWords.length - 1] += word;
    } else {
      joinedWords.push(word);
    }
  });
  return joinedWords;
}

/** Reads `word` as an acronym in the other script: সিএনজি for cng, and the reverse. */
export function transliterateAcronym(word: string): string | null {
  if (isLatin(word)) {
    return ACRONYM_PATTERN.test(word)
      ? word.replace(/./g, letter => LETTER_NAMES[ALPHABET.indexOf(letter)]!)
      : null;
  }
  const letters = word.replace(LETTER_NAME_PATTERN, name =>
    ALPHABET.charAt(LETTER_NAMES.indexOf(name)),
  );
  return /^[a-z]+$/.test(letters) ? letters : null;
}

/** One reading serves English and romanised Bangla. The rules apply in order. */
const RULES: [RegExp, string][] = [
  // English spellings.
  [/(?:t|ss?)ion/g, 'sOn'],
  [/tur(?=es?$|al$)/, 'char'],
  [/igh(?=t|$)/g, 'Ai'],
  [/eau|ew$/g, 'iu'],
  [/que$/, 'k'],
  [/^uni/, 'iuni'],
  [/wh/g, 'hw'],
  // A final e may be silent, and may turn the i before it into "ai".
  [/i(?=[^aeiou]e(?:[drs]|al)?$)/, 'Ei'],
  [/([^aeiou])([lr])e(?=s?$)/, '$1E$2e'],
  [/([aeiouy].*[^aeiou])e(?=s?$)/, '$1E'],
  // Consonants.
  [/^sch/, 'sk'],
  [/ch(?=[nr])|c(?![cheiyE])|q/g, 'k'],
  [/c(?=[eiyE])/g, 's'],
  [/d?g(?=[eiyE])/g, 'G'],
  [/x(?=m)|ksh/g, 'kS'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/ph/g, 'f'],
  [/bh/g, 'v'],
  [/([cdgjkst])h+/g, '$1'],
  // Vowels.
  [/([^aeiouE])y(?![aeiouE])/g, '$1Ei'],
  [/au/g, 'aw'],
  [/u(?=[^aeiouE](?:[^aeiouE]|$))/g, 'U'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/ea/g, 'eE'],
];

/** Transcribes one word of `tokenizeText` into the alphabet of phoneticKey.ts. */
export function transcribeLatin(word: string): string {
  return RULES.reduce((text, rule) => text.replace(rule[0], rule[1]), word);
}

/** Letter sequences whose sound is not the sum of their letters, in order of application. */
const SEQUENCE_RULES: [RegExp, string][] = [
  // The inherent vowel: between two consonants, and after a final conjunct.
  [/[ক-হ]\u09bc?(?=[ঁংই-হৎ])|\u09cd[ক-হ]$/g, '$&O'],
  [/ওয\u09bc/g, 'w'],
  [/য\u09bc/g, 'y'],
  [/[ডঢ]\u09bc/g, 'r'],
];

const CONJUNCT_RULES: [RegExp, string][] = [
  [/ক্ষ/g, 'kS'],
  [/জ্ঞ/g, 'g'],
  [/(.)র্য/g, '$1rj'],
  [/[অএ]?্যা/g, 'a'],
  [/্য/g, ''],
  [/([^মবরল])্ব/g, '$1w'],
];

const VIRAMA = '\u09cd';

const LETTERS_BY_SOUND = {
  A: 'আা',
  O: 'অ',
  i: 'ইঈিী',
  u: 'উঊুূ',
  e: 'এে',
  o: 'ওো',
  Oi: 'ঐৈ',
  Ou: 'ঔৌ',
  ri: 'ঋৃ',
  k: 'কখ',
  g: 'গঘ',
  ng: 'ঙং',
  c: 'চছ',
  j: 'জঝয',
  t: 'টঠতথৎ',
  d: 'ডঢদধ',
  n: 'ঞণন',
  p: 'প',
  f: 'ফ',
  b: 'ব',
  v: 'ভ',
  m: 'ম',
  r: 'র',
  l: 'ল',
  s: 'শষস',
  h: 'হ',
  N: 'ঁ',
};

const SOUND_BY_LETTER = new Map(
  Object.entries(LETTERS_BY_SOUND).flatMap(([sound, letters]) =>
    [...letters].map(letter => [letter, sound]),
  ),
);

/** Transcribes one word of `tokenizeText` into the alphabet of phoneticKey.ts. */
export function transcribeBangla(word: string): string {
  const rules = word.includes(VIRAMA)
    ? SEQUENCE_RULES.concat(CONJUNCT_RULES)
    : SEQUENCE_RULES;
  const letters = rules.reduce(
    (text, rule) => text.replace(rule[0], rule[1]),
    word,
  );
  let key = '';
  for (let index = 0; index < letters.length; index++) {
    const letter = letters[index]!;
    key += letter <= 'z' ? letter : (SOUND_BY_LETTER.get(letter) ?? '');
  }
  return key;
}

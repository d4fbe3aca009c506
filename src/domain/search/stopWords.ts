import { tokenizeText } from './tokenize';

/** Words that one spelling of a name has and another omits. */
const CONNECTORS =
  'the and of in at for o er ltd limited ও এবং এন্ড অ্যান্ড এর দি লিঃ লিমিটেড';

const REQUEST_FILLER = `
  near nearby nearest me with kacher kothay lagbe dorkar
  কাছের কাছে কোথায় চাই লাগবে দরকার আছে জন্য থেকে
`;

/** Function words and light verbs. In a title, such a word is part of the name. */
const PROSE_FILLER = `
  an or on from by is are we our you your বা অথবা না এই সব সকল প্রতি কোনো যেকোনো
  আমি আমরা আমাদের আপনি আপনার এখানে সঙ্গে সাথে পাশে নিয়ে দিয়ে আগে পরে পর্যন্ত
  আছেন থাকে থাকেন থাকলে হয় হবে হলে যায় যাবে লাগে পারেন
  করা করি করে করেন করুন করতে দেওয়া দিই দেন নেওয়া নিই পাওয়া পাবেন
`;

const NUMBER_WORDS = tokenizeText('number nambar nombor নম্বর নাম্বার');
const PHONE_WORDS = tokenizeText('phone mobile ফোন মোবাইল');

/** Words that usually phrase a request ("best doctor", "থানার নম্বর") but may also be part of a name. */
const OPTIONAL_WORDS = new Set([
  ...NUMBER_WORDS,
  ...tokenizeText(`
    a an need i want best good list contact
    amar ekjon ekta chai valo bhalo sera talika
    আমার একজন একটা একটি ভালো ভাল সেরা তালিকা লিস্ট যোগাযোগ
  `),
]);

const STOP_WORDS = {
  title: new Set(tokenizeText(CONNECTORS)),
  query: new Set(tokenizeText(CONNECTORS + REQUEST_FILLER)),
  description: new Set(
    tokenizeText(CONNECTORS + REQUEST_FILLER + PROSE_FILLER),
  ),
};

/** Returns `words` without the stop words of `textKind`, or all of them when nothing else remains. */
export function removeStopWords(
  words: string[],
  textKind: keyof typeof STOP_WORDS,
): string[] {
  const contentWords = words.filter(word => !STOP_WORDS[textKind].has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** "Mobile" is optional in "mobile number", and required in "mobile repair". */
function isOptionalWord(word: string, nextWord = ''): boolean {
  return (
    OPTIONAL_WORDS.has(word) ||
    (PHONE_WORDS.includes(word) && NUMBER_WORDS.includes(nextWord))
  );
}

/** Returns the indexes of the query `words` that a match may lack. At least one word stays required. */
export function findOptionalWordIndexes(words: string[]): number[] {
  const indexes = words.flatMap((word, index) =>
    isOptionalWord(word, words[index + 1]) ? [index] : [],
  );
  return indexes.length < words.length ? indexes : [];
}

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

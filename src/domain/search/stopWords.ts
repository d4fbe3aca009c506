import { tokenizeText } from './tokenize';

/** Function words, light verbs and the filler of a spoken request. None identifies a listing. */
const STOP_WORDS = new Set(
  tokenizeText(`
    the an and or of in on at for from with by is are we our you your ltd limited
    ও এবং এন্ড অ্যান্ড বা অথবা এর দি না এই সব সকল প্রতি কোনো যেকোনো লিঃ লিমিটেড
    আমি আমরা আমাদের আপনি আপনার এখানে জন্য থেকে সঙ্গে সাথে পাশে নিয়ে দিয়ে আগে পরে পর্যন্ত
    আছে আছেন থাকে থাকেন থাকলে হয় হবে হলে যায় যাবে লাগে পারেন
    করা করি করে করেন করুন করতে দেওয়া দিই দেন নেওয়া নিই পাওয়া পাবেন
    near nearby nearest me কাছের কাছে কোথায় চাই লাগবে দরকার o er kacher kothay lagbe dorkar
  `),
);

/** Returns `words` without stop words, or all of them when nothing else remains. */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

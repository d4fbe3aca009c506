import { readWordPair } from './invertedIndex';
import { isNumeric, SOUND_CLASSES } from './phoneticKey';
import type { Query, QueryTerm } from './query';
import { SCORES } from './scores';
import type { SearchKeys } from './searchKeys';
import {
  createPhoneticVocabulary,
  createSpellingVocabulary,
  type VocabularyMatch,
} from './vocabulary';

const MIN_DESCRIPTION_KEY_LENGTH = 2;
const MIN_PAIR_KEY_LENGTH = 4;

/** The letters that words start with, in groups that take about equally long to index. */
const LETTER_GROUPS = [
  'abcdefghijklm',
  'nopqrstuvwxyz',
  'অআইউএও',
  'কখগঘচছ',
  'জঝটডঢত',
  'থদধনপফ',
  'বভময',
  'রলশসহ',
];

/** The best score of one query word in each record that it matches, by record index. */
export type WordScores = Map<number, number>;

interface TermMatches {
  titleMatches: VocabularyMatch[];
  descriptionMatches: VocabularyMatch[];
}

export function addMatches(
  scores: WordScores,
  matches: VocabularyMatch[],
  penalty = 0,
): void {
  matches.forEach(match => {
    const score = match.score - penalty;
    match.recordIndexes.forEach(recordIndex => {
      if (score > (scores.get(recordIndex) ?? 0)) {
        scores.set(recordIndex, score);
      }
    });
  });
}

function addTermMatches(
  wordScores: WordScores[],
  { wordIndexes, penalty }: QueryTerm,
  { titleMatches, descriptionMatches }: TermMatches,
): void {
  wordIndexes.forEach(wordIndex => {
    const scores = wordScores[wordIndex]!;
    addMatches(scores, titleMatches, penalty);
    addMatches(scores, descriptionMatches, penalty + SCORES.descriptionPenalty);
  });
}

/** A word that occurs in the records is no typing error, so it needs no loose matches. */
function removeLooseMatches(
  titleMatches: VocabularyMatch[],
  descriptionMatches: VocabularyMatch[],
): VocabularyMatch[] {
  const isKnownWord = titleMatches
    .concat(descriptionMatches)
    .some(({ score }) => score === SCORES.phonetic);
  return isKnownWord
    ? titleMatches.filter(({ score }) => score > SCORES.loose)
    : titleMatches;
}

/** Finds the records whose title or description matches each word of a query. */
export function createTextIndex(records: readonly SearchKeys[]) {
  const titles = records.map(keys => keys.title);
  const spellings = createSpellingVocabulary(
    records.map(keys => keys.spelling),
  );
  const titleWords = createPhoneticVocabulary(titles);
  const titlePairs = createPhoneticVocabulary(titles, readWordPair);
  const descriptionWords = createPhoneticVocabulary(
    records.map(keys => keys.description),
  );

  function scoreSpelling(word: string): WordScores {
    const scores: WordScores = new Map();
    addMatches(scores, spellings.findMatches(word));
    return scores;
  }

  function findTermMatches({
    key,
    matcher,
    strictMatcher,
  }: QueryTerm): TermMatches {
    const descriptionMatches =
      key.length >= MIN_DESCRIPTION_KEY_LENGTH || isNumeric(key)
        ? descriptionWords.findMatches(strictMatcher)
        : [];
    const pairMatches =
      key.length >= MIN_PAIR_KEY_LENGTH
        ? titlePairs.findMatches(strictMatcher)
        : [];
    const titleMatches = removeLooseMatches(
      titleWords.findMatches(matcher).concat(pairMatches),
      descriptionMatches,
    );
    return { titleMatches, descriptionMatches };
  }

  /** A keystroke changes one word, so the other words reuse the previous query's matches. */
  let previousMatches = new Map<string, TermMatches>();

  return {
    /** Optional: each step builds a part of the index that a query would otherwise build. */
    indexingSteps: [
      ...[titleWords, descriptionWords, titlePairs].flatMap(vocabulary =>
        SOUND_CLASSES.map(sounds => () => vocabulary.loadPartition(sounds)),
      ),
      ...LETTER_GROUPS.map(
        letters => () => [...letters].forEach(spellings.loadPartition),
      ),
    ],

    /** Returns one entry for each of `query.words`. */
    scoreWords(query: Query): WordScores[] {
      const wordScores = query.words.map(scoreSpelling);
      const matchesByTerm = new Map<string, TermMatches>();
      query.terms.forEach(term => {
        const matches = previousMatches.get(term.id) ?? findTermMatches(term);
        matchesByTerm.set(term.id, matches);
        addTermMatches(wordScores, term, matches);
      });
      previousMatches = matchesByTerm;
      return wordScores;
    },
  };
}

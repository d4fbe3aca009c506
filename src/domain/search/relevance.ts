import { appendValue } from './multimap';
import type { Query } from './query';
import { SCORES } from './scores';
import type { SearchKeys } from './searchKeys';
import type { WordScores } from './textIndex';

/** The weighted mean score that a record needs when it lacks some query words. */
const MIN_PARTIAL_SCORE = 25;

/** The relevance of each matching record, by record index. */
export type Relevances = Map<number, number>;

/** Runs for every result, so it allocates nothing. */
export function countTitleWords({ title }: SearchKeys): number {
  let wordCount = 0;
  for (
    let end = title.indexOf(' ', 1);
    end > 0;
    end = title.indexOf(' ', end + 1)
  ) {
    wordCount++;
  }
  return wordCount;
}

export function deleteBelow(
  relevances: Relevances,
  minRelevance: number,
): void {
  relevances.forEach((relevance, index) => {
    if (relevance < minRelevance) {
      relevances.delete(index);
    }
  });
}

function getRequiredScores(wordScores: WordScores[], query: Query) {
  return wordScores.filter(
    (_scores, wordIndex) => !query.optionalWordIndexes.includes(wordIndex),
  );
}

function addOptionalWordBonus(relevances: Relevances, scores: WordScores) {
  scores.forEach((score, recordIndex) => {
    const relevance = relevances.get(recordIndex);
    if (relevance && score > SCORES.loose) {
      relevances.set(recordIndex, relevance + SCORES.optionalWordBonus);
    }
  });
}

/** Returns the relevance of each record that matches every required word: its mean score, plus bonuses. */
export function findCompleteMatches(
  wordScores: WordScores[],
  query: Query,
): Relevances {
  const relevances: Relevances = new Map();
  const requiredScores = getRequiredScores(wordScores, query);
  const [rarestScores, ...otherScores] = requiredScores.sort(
    (a, b) => a.size - b.size,
  );
  rarestScores?.forEach((rarestScore, recordIndex) => {
    let total = rarestScore;
    for (let index = 0; index < otherScores.length; index++) {
      const score = otherScores[index]!.get(recordIndex);
      if (!score) {
        return;
      }
      total += score;
    }
    relevances.set(recordIndex, total / requiredScores.length);
  });
  query.optionalWordIndexes.forEach(wordIndex =>
    addOptionalWordBonus(relevances, wordScores[wordIndex]!),
  );
  return relevances;
}

/** Returns the records that match enough of the query. A rare word counts for more. */
export function findPartialMatches(
  wordScores: WordScores[],
  query: Query,
  recordCount: number,
): Relevances {
  const requiredScores = getRequiredScores(wordScores, query);
  const weights = requiredScores.map(scores =>
    Math.log(1 + recordCount / (scores.size + 0.5)),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const relevances: Relevances = new Map();
  requiredScores.forEach((scores, wordIndex) => {
    const share = weights[wordIndex]! / totalWeight;
    scores.forEach((score, index) =>
      relevances.set(index, (relevances.get(index) ?? 0) + score * share),
    );
  });
  deleteBelow(relevances, MIN_PARTIAL_SCORE);
  return relevances;
}

/** Returns the bonus of a record whose whole title is the query. */
function getWholeTitleBonus(
  keys: SearchKeys,
  query: Query,
  relevance: number,
): number {
  if (keys.spelling === query.spelling) {
    return SCORES.exact;
  }
  return relevance >= SCORES.close &&
    countTitleWords(keys) <= query.words.length
    ? SCORES.wholeTitleBonus
    : 0;
}

/** Groups record indexes by equal relevance, the most relevant group first. */
export function groupByRelevance(
  relevances: Relevances,
  records: readonly SearchKeys[],
  query: Query,
): number[][] {
  const groups = new Map<number, number[]>();
  relevances.forEach((relevance, index) =>
    appendValue(
      groups,
      relevance + getWholeTitleBonus(records[index]!, query, relevance),
      index,
    ),
  );
  return [...groups.keys()]
    .sort((a, b) => b - a)
    .map(relevance => groups.get(relevance)!);
}

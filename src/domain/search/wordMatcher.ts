import { createDistanceMeasure } from './phoneticDistance';
import { getInitialClass, isNumeric, toSkeleton } from './phoneticKey';
import { SCORES } from './scores';

const MIN_FUZZY_KEY_LENGTH = 4;

/** The largest phonetic distance of a match, by the length of the query's key. */
const MAX_COSTS = [0, 10, 30, 40, 40, 75, 100, 120, 135, 150];

/** A strict match of a shorter prefix would find some word of almost every description. */
const SKELETON_HEAD_LENGTH = 3;

export interface WordMatcher {
  initialClass: string;
  /** The skeleton head of every match, or null when it may vary. */
  skeletonHead: string | null;
  /** A fast test that passes the skeleton of every key worth scoring. */
  acceptsSkeleton(skeleton: string): boolean;
  /** Returns 0 when `key` does not match. */
  scoreKey(key: string): number;
}

export function getSkeletonHead(skeleton: string): string {
  return skeleton.slice(0, SKELETON_HEAD_LENGTH);
}

function isWithinOneEdit(shorter: string, longer: string): boolean {
  const lengthDifference = longer.length - shorter.length;
  if (lengthDifference > 1) {
    return false;
  }
  let start = 0;
  let end = shorter.length;
  while (start < end && shorter[start] === longer[start]) {
    start++;
  }
  while (
    end > start &&
    shorter[end - 1] === longer[end - 1 + lengthDifference]
  ) {
    end--;
  }
  return end - start + lengthDifference <= 1;
}

function getMaxCost(key: string): number {
  const soundCount = key.replace(/[DEO]/g, '').length;
  const length = Math.ceil((soundCount + key.length) / 2);
  return isNumeric(key)
    ? 0
    : MAX_COSTS[Math.min(length, MAX_COSTS.length - 1)]!;
}

/**
 * Decides which phonetic keys match `queryKey`, and how well. A `strict` matcher
 * accepts half the distance of a `fuzzy` one, and no difference in consonants.
 */
export function createWordMatcher(
  queryKey: string,
  mode: 'fuzzy' | 'strict',
): WordMatcher {
  const querySkeleton = toSkeleton(queryKey);
  const isStrict = mode === 'strict';
  const allowsPrefix =
    !isStrict || querySkeleton.length >= SKELETON_HEAD_LENGTH;
  const fuzzyCost = getMaxCost(queryKey);
  const strictCost = Math.floor(fuzzyCost / 2);
  const maxCost = isStrict ? strictCost : fuzzyCost;
  const allowsEdit = !isStrict && queryKey.length >= MIN_FUZZY_KEY_LENGTH;
  const measureDistance = createDistanceMeasure(queryKey, maxCost);

  // A few coarse steps, so that similar spellings tie and the nearer listing wins.
  const toScore = (cost: number) =>
    SCORES.phonetic -
    SCORES.distanceStep * Math.round((3 * cost) / (fuzzyCost || 1));

  return {
    initialClass: getInitialClass(queryKey),
    skeletonHead: isStrict ? getSkeletonHead(querySkeleton) : null,
    acceptsSkeleton(skeleton) {
      if (skeleton.length < querySkeleton.length) {
        return allowsEdit && isWithinOneEdit(skeleton, querySkeleton);
      }
      return (
        skeleton === querySkeleton ||
        (allowsPrefix && skeleton.startsWith(querySkeleton)) ||
        (allowsEdit && isWithinOneEdit(querySkeleton, skeleton))
      );
    },
    scoreKey(key) {
      const { whole, prefix } = measureDistance(key);
      const wholeScore = whole <= maxCost ? toScore(whole) : 0;
      return allowsPrefix && prefix <= strictCost
        ? Math.max(wholeScore, toScore(prefix) - SCORES.prefixPenalty)
        : wholeScore;
    },
  };
}

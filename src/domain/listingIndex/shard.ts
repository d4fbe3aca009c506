import { createSearchKeys, SEARCH_KEY_VERSION } from '../search/searchKeys';
import { packRow, unpackRow } from './packedRow';
import type { ListingSummary } from './summary';

/** Fewer shards compress better on a first sync, and more make each change a smaller download. */
export const DEFAULT_SHARD_COUNT = 24;

const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 2_147_483_647;

/** Returns the id of the shard document that holds `listingId`. */
export function getShardId(listingId: string, shardCount: number): string {
  let hash = 0;
  for (let index = 0; index < listingId.length; index++) {
    hash =
      (hash * HASH_MULTIPLIER + listingId.charCodeAt(index)) % HASH_MODULUS;
  }
  return String(hash % shardCount);
}

export function packSummaries(summaries: ListingSummary[]): string {
  return JSON.stringify(summaries.map(packRow));
}

/**
 * Reverses `packSummaries`. Keys of another `searchKeyVersion` are recomputed
 * from the titles. Throws when `packedSummaries` is not a packed shard.
 */
export function unpackSummaries(
  packedSummaries: string,
  searchKeyVersion: number,
): ListingSummary[] {
  const summaries: ListingSummary[] =
    JSON.parse(packedSummaries).map(unpackRow);
  if (!summaries.every(summary => typeof summary.title === 'string')) {
    throw new TypeError('packedSummaries contains a row without a title');
  }
  if (searchKeyVersion === SEARCH_KEY_VERSION) {
    return summaries;
  }
  return summaries.map(summary => ({
    ...summary,
    searchKeys: createSearchKeys(summary.title),
  }));
}

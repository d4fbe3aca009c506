import type { ReferenceCollection } from '../reference/collections';

export const MANIFEST_PATH = 'published/manifest';
export const SHARD_COLLECTION = 'listingIndex';

/**
 * Tells a phone which cached pieces are outdated. A piece without a version
 * has never been written and is empty. Versions are compared for equality only.
 */
export interface Manifest {
  shardCount: number;
  searchKeyVersion: number;
  /** Keyed by shard document id: `'0'` to `String(shardCount - 1)`. */
  shardVersions: Record<string, number>;
  collectionVersions: Partial<Record<ReferenceCollection, number>>;
}

export interface ShardDocument {
  version: number;
  searchKeyVersion: number;
  /** The output of `packSummaries`. */
  summaries: string;
}

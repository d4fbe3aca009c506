/**
 * A shard group is one of the initial shards and the shards that were split
 * from it. `shardCount` only doubles, so a listing never leaves its group, and
 * one transaction can move it between shards.
 */
import {
  AggregateField,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  SHARD_COLLECTION,
  type ShardDocument,
} from '../../../src/domain/listingIndex/manifest';
import {
  DEFAULT_SHARD_COUNT,
  getShardId,
  packSummaries,
  unpackSummaries,
} from '../../../src/domain/listingIndex/shard';
import type { ListingSummary } from '../../../src/domain/listingIndex/summary';
import { SEARCH_KEY_VERSION } from '../../../src/domain/search/searchKeys';
import { db } from '../core/admin';
import { createVersion, mergeManifest } from './manifest';

/** Below Firestore's 1 MiB, and below 1 MB after the phone's cache escapes it as JSON. */
export const MAX_SHARD_BYTES = 750_000;

/** At most 8 shards in a group, which fits Firestore's 10 MiB request limit. */
const MAX_SHARD_COUNT = 8 * DEFAULT_SHARD_COUNT;

/** Holds `shardCount` apart from the manifest, so that reading it does not lock the manifest. */
const layoutReference = db.doc('publisher/layout');
const shardCollection = db.collection(SHARD_COLLECTION);

interface StoredShard extends ShardDocument {
  summaryCount: number;
}

interface ShardGroup {
  groupId: string;
  shardCount: number;
  storedShards: Map<string, StoredShard | undefined>;
}

export function getGroupId(listingId: string): string {
  return getShardId(listingId, DEFAULT_SHARD_COUNT);
}

function getShardIds(groupId: string, shardCount: number): string[] {
  return Array.from({ length: shardCount / DEFAULT_SHARD_COUNT }, (_, index) =>
    String(Number(groupId) + index * DEFAULT_SHARD_COUNT),
  );
}

function toStoredShard(snapshot: DocumentSnapshot): StoredShard | undefined {
  return snapshot.data() as StoredShard | undefined;
}

export function unpackShard(shard: StoredShard | undefined): ListingSummary[] {
  return shard ? unpackSummaries(shard.summaries, shard.searchKeyVersion) : [];
}

/** Distributes `summaries` over the group's shards, doubling `shardCount` until each fits. */
function packGroup(
  groupId: string,
  summaries: ListingSummary[],
  minShardCount: number,
) {
  for (
    let shardCount = minShardCount;
    shardCount <= MAX_SHARD_COUNT;
    shardCount *= 2
  ) {
    const shards = getShardIds(groupId, shardCount).map(shardId => {
      const rows = summaries
        .filter(({ id }) => getShardId(id, shardCount) === shardId)
        .sort((a, b) => (a.id < b.id ? -1 : 1));
      return {
        shardId,
        summaries: packSummaries(rows),
        summaryCount: rows.length,
      };
    });
    if (
      shards.every(
        shard => Buffer.byteLength(shard.summaries) <= MAX_SHARD_BYTES,
      )
    ) {
      return { shardCount, shards };
    }
  }
  throw new RangeError(
    `a shard of group ${groupId} exceeds ${MAX_SHARD_BYTES} bytes at shardCount ${MAX_SHARD_COUNT}`,
  );
}

export async function readShardGroup(
  transaction: Transaction,
  groupId: string,
): Promise<ShardGroup> {
  const layout = await transaction.get(layoutReference);
  const shardCount: number = layout.get('shardCount') ?? DEFAULT_SHARD_COUNT;
  const snapshots = await transaction.getAll(
    ...getShardIds(groupId, shardCount).map(id => shardCollection.doc(id)),
  );
  return {
    groupId,
    shardCount,
    storedShards: new Map(
      snapshots.map(snapshot => [snapshot.id, toStoredShard(snapshot)]),
    ),
  };
}

/** Replaces the content of `group` with `summaries`. Writes only the shards that change. */
export function writeShardGroup(
  transaction: Transaction,
  group: ShardGroup,
  summaries: ListingSummary[],
): void {
  const { shardCount, shards } = packGroup(
    group.groupId,
    summaries,
    group.shardCount,
  );
  if (shardCount !== group.shardCount) {
    transaction.set(layoutReference, { shardCount });
  }
  for (const { shardId, ...content } of shards) {
    const storedShard = group.storedShards.get(shardId);
    const isUnchanged = storedShard
      ? storedShard.summaries === content.summaries &&
        storedShard.searchKeyVersion === SEARCH_KEY_VERSION
      : content.summaryCount === 0;
    if (isUnchanged) {
      continue;
    }
    const shard: StoredShard = {
      ...content,
      version: createVersion(),
      searchKeyVersion: SEARCH_KEY_VERSION,
    };
    transaction.set(shardCollection.doc(shardId), shard);
    mergeManifest(transaction, {
      shardCount,
      searchKeyVersion: SEARCH_KEY_VERSION,
      shardVersions: { [shardId]: shard.version },
    });
  }
}

export async function readPublishedGroupIds(): Promise<string[]> {
  const { docs } = await shardCollection.select().get();
  return docs.map(({ id }) => String(Number(id) % DEFAULT_SHARD_COUNT));
}

export async function readPublishedSummaries(): Promise<ListingSummary[]> {
  const { docs } = await shardCollection.get();
  return docs.map(toStoredShard).flatMap(unpackShard);
}

export async function countPublishedSummaries(): Promise<number> {
  const result = await shardCollection
    .aggregate({ total: AggregateField.sum('summaryCount') })
    .get();
  return result.data().total;
}

import type { Query, Transaction } from 'firebase-admin/firestore';
import {
  createListingSummary,
  type ListingSummary,
} from '../../../src/domain/listingIndex/summary';
import type { Listing } from '../../../src/domain/listings/listing';
import { SEARCH_KEY_VERSION } from '../../../src/domain/search/searchKeys';
import { db } from '../core/admin';
import { requireRecord } from '../core/documents';
import { writeCheckpoint } from './checkpoint';
import {
  getGroupId,
  readPublishedGroupIds,
  readShardGroup,
  unpackShard,
  writeShardGroup,
} from './shardGroup';

const CONCURRENT_GROUP_COUNT = 8;

export const listingCollection = db.collection('listings');
export const approvedListings = listingCollection.where(
  'status',
  '==',
  'approved',
);

export async function readDocumentIds(query: Query): Promise<string[]> {
  const { docs } = await query.select().get();
  return docs.map(({ id }) => id);
}

/** Returns the summaries of those `listingIds` that exist and are approved. */
async function readCurrentSummaries(
  transaction: Transaction,
  listingIds: Set<string>,
): Promise<ListingSummary[]> {
  if (listingIds.size === 0) {
    return [];
  }
  const snapshots = await transaction.getAll(
    ...Array.from(listingIds, id => listingCollection.doc(id)),
  );
  return snapshots
    .filter(snapshot => snapshot.get('status') === 'approved')
    .map(snapshot => createListingSummary(requireRecord<Listing>(snapshot)));
}

/** Rereads `listingIds` and keeps the group's other summaries. */
function updateGroup(groupId: string, listingIds: Set<string>): Promise<void> {
  return db.runTransaction(async transaction => {
    const group = await readShardGroup(transaction, groupId);
    const otherSummaries = [...group.storedShards.values()]
      .flatMap(unpackShard)
      .filter(({ id }) => !listingIds.has(id));
    const summaries = await readCurrentSummaries(transaction, listingIds);
    writeShardGroup(transaction, group, [...otherSummaries, ...summaries]);
  });
}

/** Rereads `listingIds` and any listing that a trigger has added since they were listed. */
function rebuildGroup(groupId: string, listingIds: Set<string>): Promise<void> {
  return db.runTransaction(async transaction => {
    const group = await readShardGroup(transaction, groupId);
    const publishedIds = [...group.storedShards.values()]
      .filter(shard => shard?.searchKeyVersion === SEARCH_KEY_VERSION)
      .flatMap(unpackShard)
      .map(({ id }) => id);
    const summaries = await readCurrentSummaries(
      transaction,
      new Set([...listingIds, ...publishedIds]),
    );
    writeShardGroup(transaction, group, summaries);
  });
}

/** Calls `publishGroup` once for each group of `listingIds` and each of `extraGroupIds`. */
async function publishGroups(
  publishGroup: (groupId: string, listingIds: Set<string>) => Promise<void>,
  listingIds: string[],
  extraGroupIds: string[] = [],
): Promise<void> {
  const idsByGroup = new Map(
    extraGroupIds.map(groupId => [groupId, new Set<string>()]),
  );
  for (const listingId of listingIds) {
    const groupId = getGroupId(listingId);
    idsByGroup.set(
      groupId,
      (idsByGroup.get(groupId) ?? new Set<string>()).add(listingId),
    );
  }
  const pendingGroups = [...idsByGroup];
  while (pendingGroups.length > 0) {
    await Promise.all(
      pendingGroups
        .splice(0, CONCURRENT_GROUP_COUNT)
        .map(([groupId, ids]) => publishGroup(groupId, ids)),
    );
  }
}

/** Adds, replaces or removes the summaries of `listingIds` to match their documents. Idempotent. */
export function publishListings(listingIds: string[]): Promise<void> {
  return publishGroups(updateGroup, listingIds);
}

export function publishListing(listingId: string): Promise<void> {
  return publishListings([listingId]);
}

/** Rebuilds the index from every approved listing. Safe while listings are changing. */
export async function publishAllListings(now: number): Promise<void> {
  const [listingIds, publishedGroupIds] = await Promise.all([
    readDocumentIds(approvedListings),
    readPublishedGroupIds(),
  ]);
  await publishGroups(rebuildGroup, listingIds, publishedGroupIds);
  await writeCheckpoint(now);
}

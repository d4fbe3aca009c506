import { FieldPath, type Query } from 'firebase-admin/firestore';
import { SEARCH_KEY_VERSION } from '../../../src/domain/search/searchKeys';
import { MINUTE_MS } from '../../../src/domain/time/dhakaTime';
import {
  approvedListings,
  listingCollection,
  publishAllListings,
  publishListings,
  readCheckpoint,
  readDocumentIds,
  writeCheckpoint,
} from './publisher';
import { countPublishedSummaries, readPublishedSummaries } from './shardGroup';

/** Exceeds the time between a callable's choice of `updatedAt` and its commit. */
const COMMIT_DELAY_MS = 2 * MINUTE_MS;

/** An id range with at most this many summaries is listed instead of bisected. */
const MAX_LISTED_RANGE_SIZE = 8;

async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/**
 * Bisects `range` with count queries, and returns the ids that are in only one
 * of `range` and `publishedIds`. `publishedIds` is sorted.
 */
async function findMismatchedIds(
  range: Query,
  publishedIds: string[],
): Promise<string[]> {
  if ((await countDocuments(range)) === publishedIds.length) {
    return [];
  }
  if (publishedIds.length <= MAX_LISTED_RANGE_SIZE) {
    const approvedIds = await readDocumentIds(range);
    return [
      ...approvedIds.filter(id => !publishedIds.includes(id)),
      ...publishedIds.filter(id => !approvedIds.includes(id)),
    ];
  }
  const middleIndex = Math.floor(publishedIds.length / 2);
  const middleId = publishedIds[middleIndex];
  const halves = await Promise.all([
    findMismatchedIds(
      range.endBefore(middleId),
      publishedIds.slice(0, middleIndex),
    ),
    findMismatchedIds(range.startAt(middleId), publishedIds.slice(middleIndex)),
  ]);
  return halves.flat();
}

/** A deleted listing has no `updatedAt` to query, but it makes the two counts differ. */
async function reconcileCounts(): Promise<void> {
  const [approvedCount, publishedCount] = await Promise.all([
    countDocuments(approvedListings),
    countPublishedSummaries(),
  ]);
  if (approvedCount === publishedCount) {
    return;
  }
  const summaries = await readPublishedSummaries();
  await publishListings(
    await findMismatchedIds(
      approvedListings.orderBy(FieldPath.documentId()),
      summaries.map(({ id }) => id).sort(),
    ),
  );
}

/** Publishes the changes that the trigger missed, or everything after a new `SEARCH_KEY_VERSION`. */
export async function repairListingIndex(now: number): Promise<void> {
  const checkpoint = await readCheckpoint();
  if (checkpoint?.searchKeyVersion !== SEARCH_KEY_VERSION) {
    await publishAllListings(now);
    return;
  }
  const changedListings = listingCollection.where(
    'updatedAt',
    '>=',
    new Date(checkpoint.checkedAt - COMMIT_DELAY_MS),
  );
  await publishListings(await readDocumentIds(changedListings));
  await reconcileCounts();
  await writeCheckpoint(now);
}

import { FieldPath, type Query } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../../src/domain/time/dhakaTime';
import { readCheckedAt, writeCheckpoint } from './checkpoint';
import {
  approvedListings,
  listingCollection,
  publishAllListings,
  publishListings,
  readDocumentIds,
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

/** Publishes the changes that the trigger missed, or everything when the summaries are outdated. */
export async function repairListingIndex(now: number): Promise<void> {
  const checkedAt = await readCheckedAt();
  if (checkedAt === null) {
    await publishAllListings(now);
    return;
  }
  const changedListings = listingCollection.where(
    'updatedAt',
    '>=',
    new Date(checkedAt - COMMIT_DELAY_MS),
  );
  await publishListings(await readDocumentIds(changedListings));
  await reconcileCounts();
  await writeCheckpoint(now);
}

import { MAX_SHARD_BYTES } from '../../../functions/src/listingIndex/shardGroup';
import { publishListings } from '../../../functions/src/listingIndex/publisher';
import {
  SHARD_COLLECTION,
  type ShardDocument,
} from '../../../src/domain/listingIndex/manifest';
import { DEFAULT_SHARD_COUNT } from '../../../src/domain/listingIndex/shard';
import { createListingSummary } from '../../../src/domain/listingIndex/summary';
import { buildListing } from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import {
  createIdsInGroup,
  publishSummaries,
  readManifest,
  readPublishedIds,
} from '../../fixtures/listingIndex';

describe('a shard group whose summaries exceed 1 MiB', () => {
  const ids = createIdsInGroup('2', 100);

  beforeEach(() =>
    publishSummaries(
      ids.map(id => ({
        ...createListingSummary(buildListing({ id })),
        // 11 KB in UTF-8, at 3 bytes a character.
        title: id + 'ক'.repeat(3700),
      })),
    ),
  );

  it('is split into shards of at most MAX_SHARD_BYTES', async () => {
    const shards = await readRecords<ShardDocument>(SHARD_COLLECTION);

    const byteCounts = shards.map(shard => Buffer.byteLength(shard.summaries));
    expect(byteCounts).toHaveLength(2);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_SHARD_BYTES);
  });

  it('lists the new shard in the manifest', async () => {
    expect(await readManifest()).toMatchObject({
      shardCount: 2 * DEFAULT_SHARD_COUNT,
      shardVersions: { [DEFAULT_SHARD_COUNT + 2]: expect.any(Number) },
    });
  });

  it('holds each summary once', async () => {
    expect(await readPublishedIds()).toEqual(ids);
  });

  it('removes summaries from both shards after the split', async () => {
    await publishListings(ids.slice(1));

    expect(await readPublishedIds()).toEqual([ids[0]]);
  });
});

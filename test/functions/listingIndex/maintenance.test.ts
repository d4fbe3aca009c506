import { saveListings } from '../../../dev/sample/saveListings';
import { repairListingIndex } from '../../../functions/src/listingIndex/maintenance';
import { publishAllListings } from '../../../functions/src/listingIndex/publisher';
import {
  getGroupId,
  readPublishedSummaries,
} from '../../../functions/src/listingIndex/shardGroup';
import { createListingSummary } from '../../../src/domain/listingIndex/summary';
import type { Listing } from '../../../src/domain/listings/listing';
import { SEARCH_KEY_VERSION } from '../../../src/domain/search/searchKeys';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/dhakaTime';
import { buildListing } from '../../fixtures/directory';
import { deleteRecord, writeRecord } from '../../fixtures/documents';
import {
  publishSummaries,
  readPublishedIds,
} from '../../fixtures/listingIndex';
import { waitUntil } from '../../support/waitUntil';
import { runMaintenance } from '../../fixtures/maintenance';

const PUBLISHED_AT = Date.now();
const NOW = PUBLISHED_AT + 5 * MINUTE_MS;

/** Publishes listings whose `updatedAt` is a day before the checkpoint. */
async function publishOldListings(listingCount: number): Promise<Listing[]> {
  const listings = Array.from({ length: listingCount }, () =>
    buildListing({
      description: 'Insulin in stock',
      updatedAt: PUBLISHED_AT - DAY_MS,
    }),
  );
  await saveListings(listings);
  await publishAllListings(PUBLISHED_AT);
  return listings;
}

/** Queues two events behind the deletions of the last reset, and waits until the trigger has handled both. */
async function waitForQueuedTriggers(): Promise<void> {
  const { id, ...fields } = buildListing();
  await writeRecord(`listings/${id}`, fields);
  await waitUntil(async () => expect(await readPublishedIds()).toEqual([id]));
  await deleteRecord(`listings/${id}`);
  await waitUntil(async () => expect(await readPublishedIds()).toEqual([]));
}

describe('repairListingIndex', () => {
  it('builds the index in the first scheduled run', async () => {
    await saveListings([buildListing({ id: 'unpublished' })]);

    await runMaintenance(NOW);

    expect(await readPublishedIds()).toEqual(['unpublished']);
  });

  it.each([
    ['after the checkpoint', PUBLISHED_AT + MINUTE_MS],
    ['just before the checkpoint', PUBLISHED_AT - MINUTE_MS],
  ])(
    'publishes a missed edit whose updatedAt is %s',
    async (_description, updatedAt) => {
      const [listing] = await publishOldListings(1);
      await saveListings([{ ...listing, title: 'Edited title', updatedAt }]);

      await repairListingIndex(NOW);

      expect(await readPublishedSummaries()).toMatchObject([
        { title: 'Edited title' },
      ]);
    },
  );

  it('removes listings whose deletions were missed', async () => {
    await publishOldListings(20);
    const expectedIds = await readPublishedIds();
    for (const id of ['0', '8-middle', 'z-last']) {
      await publishSummaries([createListingSummary(buildListing({ id }))]);
    }

    await repairListingIndex(NOW);

    expect(await readPublishedIds()).toEqual(expectedIds);
  });

  it('adds a missed listing whose updatedAt is long before the checkpoint', async () => {
    await publishOldListings(20);
    await saveListings([buildListing({ id: 'missed', updatedAt: 0 })]);

    await repairListingIndex(NOW);

    expect(await readPublishedIds()).toContain('missed');
  });

  it('does not reread other listings to repair a deletion', async () => {
    const listings = await publishOldListings(20);
    // With updatedAt unchanged, this title is published only if a listing is reread.
    await saveListings(
      listings.map(listing => ({ ...listing, title: 'Reread' })),
    );
    await publishSummaries([createListingSummary(buildListing())]);

    await repairListingIndex(NOW);

    const titles = (await readPublishedSummaries()).map(({ title }) => title);
    expect(titles).toEqual(listings.map(({ title }) => title));
  });

  it('republishes every listing when the checkpoint has no summaryVersion', async () => {
    const [listing] = await publishOldListings(1);
    await saveListings([{ ...listing, title: 'Reread' }]);
    await deleteRecord('publisher/checkpoint');
    await writeRecord('publisher/checkpoint', {
      checkedAt: PUBLISHED_AT,
      searchKeyVersion: SEARCH_KEY_VERSION,
    });

    await repairListingIndex(NOW);

    expect(await readPublishedSummaries()).toMatchObject([{ title: 'Reread' }]);
  });

  it('rebuilds shards of an earlier searchKeyVersion from the listings', async () => {
    // A trigger throws on the invalid shard, and the emulator then kills its process with locks held.
    await waitForQueuedTriggers();
    const [listing] = await publishOldListings(1);
    const searchKeyVersion = SEARCH_KEY_VERSION - 1;
    await writeRecord('publisher/checkpoint', { searchKeyVersion });
    await writeRecord(`listingIndex/${getGroupId(listing.id)}`, {
      searchKeyVersion,
      summaries: 'earlier format',
    });

    await repairListingIndex(NOW);

    expect(await readPublishedSummaries()).toEqual([
      createListingSummary(listing),
    ]);
  });
});

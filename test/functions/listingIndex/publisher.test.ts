import { resetEmulators } from '../../../dev/emulators/reset';
import { saveListings } from '../../../dev/sample/saveListings';
import {
  publishAllListings,
  publishListing,
} from '../../../functions/src/listingIndex/publisher';
import {
  getGroupId,
  readPublishedSummaries,
} from '../../../functions/src/listingIndex/shardGroup';
import type { ShardDocument } from '../../../src/domain/listingIndex/manifest';
import { DEFAULT_SHARD_COUNT } from '../../../src/domain/listingIndex/shard';
import { createListingSummary } from '../../../src/domain/listingIndex/summary';
import { SEARCH_KEY_VERSION } from '../../../src/domain/search/searchKeys';
import { buildListing, createListing } from '../../fixtures/directory';
import { readRecord } from '../../fixtures/documents';
import {
  createIdsInGroup,
  publishSummaries,
  readManifest,
  readPublishedIds,
} from '../../fixtures/listingIndex';

describe('publishListing', () => {
  it('publishes the summary of an approved listing', async () => {
    const listing = await createListing({ title: 'মায়ের দোয়া ফার্মেসি' });

    expect(await readPublishedSummaries()).toEqual([
      createListingSummary(listing),
    ]);
  });

  it('writes the version of the shard to the manifest', async () => {
    const shardId = getGroupId((await createListing()).id);

    const shard = await readRecord<ShardDocument>(`listingIndex/${shardId}`);
    expect(await readManifest()).toMatchObject({
      shardCount: DEFAULT_SHARD_COUNT,
      searchKeyVersion: SEARCH_KEY_VERSION,
      shardVersions: { [shardId]: shard!.version },
    });
  });

  it.each(['draft', 'pending', 'rejected', 'paused'] as const)(
    'removes a listing whose status becomes %s',
    async status => {
      const listing = await createListing();
      await saveListings([{ ...listing, status }]);

      await publishListing(listing.id);

      expect(await readPublishedIds()).toEqual([]);
    },
  );

  it('keeps every version when the summary is unchanged', async () => {
    const [firstId, secondId] = createIdsInGroup('0', 2);
    const listing = await createListing({ id: firstId });
    await createListing({ id: secondId });
    const expectedManifest = await readManifest();
    await saveListings([{ ...listing, ownerId: 'another-owner' }]);

    await publishListing(listing.id);

    expect(await readManifest()).toEqual(expectedManifest);
  });

  it('changes the version of only the shard of an edited listing', async () => {
    const listing = await createListing({ id: createIdsInGroup('0', 1)[0] });
    await createListing({ id: createIdsInGroup('1', 1)[0] });
    const previousVersions = (await readManifest())!.shardVersions;
    await saveListings([{ ...listing, title: 'Edited title' }]);

    await publishListing(listing.id);

    const { shardVersions } = (await readManifest())!;
    expect(shardVersions['0']).not.toBe(previousVersions['0']);
    expect(shardVersions['1']).toBe(previousVersions['1']);
  });

  it('keeps every listing when calls write one shard concurrently', async () => {
    const ids = createIdsInGroup('0', 3);
    await saveListings(ids.map(id => buildListing({ id })));

    await Promise.all(ids.map(publishListing));

    expect(await readPublishedIds()).toEqual(ids);
  });

  it('does not repeat a version after the database is wiped', async () => {
    const listing = await createListing();
    const previousVersions = (await readManifest())!.shardVersions;
    await resetEmulators();

    await createListing(listing);

    expect((await readManifest())!.shardVersions).not.toEqual(previousVersions);
  });
});

describe('publishAllListings', () => {
  it('publishes the approved listings and no others', async () => {
    await saveListings([
      buildListing({ id: 'first' }),
      buildListing({ id: 'second' }),
      buildListing({ id: 'third', status: 'pending' }),
    ]);

    await publishAllListings(Date.now());

    expect(await readPublishedIds()).toEqual(['first', 'second']);
  });

  it('empties a shard whose listings no longer exist', async () => {
    await publishSummaries([createListingSummary(buildListing())]);

    await publishAllListings(Date.now());

    expect(await readPublishedIds()).toEqual([]);
  });

  it('keeps every version when nothing changed', async () => {
    await createListing();
    const expectedManifest = await readManifest();

    await publishAllListings(Date.now());

    expect(await readManifest()).toEqual(expectedManifest);
  });
});

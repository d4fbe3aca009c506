import { db } from '../../../functions/src/core/admin';
import { bumpCollectionVersion } from '../../../functions/src/listingIndex/manifest';
import { createListing, loadStarterCategories } from '../../fixtures/directory';
import { readManifest } from '../../fixtures/listingIndex';

function bumpEventsVersion(): Promise<void> {
  return db.runTransaction(async transaction =>
    bumpCollectionVersion(transaction, 'events'),
  );
}

describe('bumpCollectionVersion', () => {
  it('changes the version of the collection', async () => {
    await bumpEventsVersion();
    const previousVersion = (await readManifest())!.collectionVersions.events;

    await bumpEventsVersion();

    expect((await readManifest())!.collectionVersions.events).not.toBe(
      previousVersion,
    );
  });

  it('keeps the versions of shards and other collections', async () => {
    await loadStarterCategories();
    await createListing();
    const previousManifest = await readManifest();

    await bumpEventsVersion();

    expect(await readManifest()).toMatchObject(previousManifest!);
  });
});

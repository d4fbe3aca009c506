import { readPublishedSummaries } from '../../../functions/src/listingIndex/shardGroup';
import {
  createBulkWriteMarker,
  shouldPublishChange,
} from '../../../functions/src/listingIndex/trigger';
import { createListing } from '../../fixtures/directory';
import { deleteRecord, writeRecord } from '../../fixtures/documents';
import { readPublishedIds } from '../../fixtures/listingIndex';
import { waitUntil } from '../../support/waitUntil';

describe('onListingWritten', () => {
  it('publishes a listing when it is approved', async () => {
    const { id } = await createListing({ status: 'pending' });

    await writeRecord(`listings/${id}`, { status: 'approved' });

    await waitUntil(async () => expect(await readPublishedIds()).toEqual([id]));
  });

  it('replaces the summary of an edited listing', async () => {
    const { id } = await createListing();

    await writeRecord(`listings/${id}`, { title: 'Edited title' });

    await waitUntil(async () =>
      expect(await readPublishedSummaries()).toMatchObject([
        { title: 'Edited title' },
      ]),
    );
  });

  it('removes a paused listing', async () => {
    const { id } = await createListing();

    await writeRecord(`listings/${id}`, { status: 'paused' });

    await waitUntil(async () => expect(await readPublishedIds()).toEqual([]));
  });

  it('removes a deleted listing', async () => {
    const { id } = await createListing();

    await deleteRecord(`listings/${id}`);

    await waitUntil(async () => expect(await readPublishedIds()).toEqual([]));
  });
});

describe('shouldPublishChange', () => {
  const importedListing = { status: 'approved', ...createBulkWriteMarker() };

  it('skips a listing that a bulk write creates', () => {
    expect(shouldPublishChange(undefined, importedListing)).toBe(false);
  });

  it('skips a listing that a second bulk write replaces', () => {
    expect(
      shouldPublishChange(importedListing, {
        ...importedListing,
        ...createBulkWriteMarker(),
      }),
    ).toBe(false);
  });

  it('skips a listing that is approved neither before nor after', () => {
    expect(
      shouldPublishChange({ status: 'draft' }, { status: 'pending' }),
    ).toBe(false);
  });
});

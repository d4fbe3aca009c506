import { loadSampleDirectory } from '../../../dev/sample/directory';
import { getSampleListings } from '../../../dev/sample/directory/listings';
import { expandSampleListing } from '../../../dev/sample/directory/sampleListing';
import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';
import { AREAS } from '../../../src/domain/geo/areas';
import { getDhakaDate } from '../../../src/domain/time/dhakaTime';
import { readPublishedIds } from '../../fixtures/listingIndex';

const now = Date.now();
const listings = getSampleListings(getDhakaDate(now)).map(sample =>
  expandSampleListing(sample, [], now),
);

describe('the sample directory', () => {
  it('publishes every listing under its own id', async () => {
    await loadSampleDirectory({ now });

    expect(await readPublishedIds()).toEqual(
      listings.map(({ id }) => id).sort(),
    );
  });

  it('has a listing in every sub-category', () => {
    const expectedIds = STARTER_CATEGORIES.filter(
      ({ parentId }) => parentId,
    ).map(({ id }) => id);

    expect(new Set(listings.map(({ categoryId }) => categoryId))).toEqual(
      new Set(expectedIds),
    );
  });

  it('has a listing in every area', () => {
    expect(new Set(listings.map(({ area }) => area))).toEqual(
      new Set(AREAS.map(({ id }) => id)),
    );
  });

  it('uses only phone numbers that start with 010', () => {
    expect(listings.filter(({ phone }) => !phone.startsWith('010'))).toEqual(
      [],
    );
  });
});

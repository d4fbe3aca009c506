import { createListingSummary } from '../../../src/domain/listingIndex/summary';
import { listingContentSchema } from '../../../src/domain/listings/listing';
import { createListingSearch } from '../../../src/domain/search/listingSearch';
import { parseQuery } from '../../../src/domain/search/query';

it.each([
  ['service', { services: 'Meghna' }],
  ['lawyer', { practiceAreas: 'Meghna' }],
  ['doctor', { chamber: 'Meghna' }],
  ['contact', { organisation: 'Meghna' }],
  ['rental', { vehicle: 'car', model: 'Meghna' }],
  ['job', { jobType: 'fullTime', employer: 'Meghna' }],
])('makes a %s listing searchable by %j', (kind, attrs) => {
  const content = listingContentSchema.parse({
    kind,
    attrs,
    categoryId: 'test',
    title: 'Test Listing',
    phone: '01012345678',
    area: 'kachua',
  });
  const summaries = [createListingSummary({ ...content, id: 'test' })];

  const { findListings } = createListingSearch(summaries, []);

  expect(findListings(parseQuery('meghna'), { areaIds: [] }).summaries).toEqual(
    summaries,
  );
});

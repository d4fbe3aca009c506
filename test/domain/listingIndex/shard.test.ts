import { getSampleListings } from '../../../dev/sample/directory/listings';
import { expandSampleListing } from '../../../dev/sample/directory/sampleListing';
import {
  packSummaries,
  unpackSummaries,
} from '../../../src/domain/listingIndex/shard';
import { createListingSummary } from '../../../src/domain/listingIndex/summary';
import {
  createSearchKeys,
  SEARCH_KEY_VERSION,
} from '../../../src/domain/search/searchKeys';
import { buildSummary } from '../../support/summaries';

it('unpacks the summaries of every kind of listing unchanged', () => {
  const summaries = getSampleListings('2027-01-01').map(sample =>
    createListingSummary(expandSampleListing(sample, ['photo'], 0)),
  );

  expect(unpackSummaries(packSummaries(summaries), SEARCH_KEY_VERSION)).toEqual(
    summaries,
  );
});

it('unpacks overlapping opening intervals unchanged', () => {
  const summaries = [
    buildSummary({
      openIntervals: [
        [60, 600],
        [120, 180],
      ],
    }),
  ];

  expect(unpackSummaries(packSummaries(summaries), SEARCH_KEY_VERSION)).toEqual(
    summaries,
  );
});

it('ignores a column that a later release appends', () => {
  const summary = buildSummary();
  const [row] = JSON.parse(packSummaries([summary]));

  expect(
    unpackSummaries(
      JSON.stringify([[...row, 'new column']]),
      SEARCH_KEY_VERSION,
    ),
  ).toEqual([summary]);
});

it('recomputes the keys of another searchKeyVersion from the title', () => {
  const searchKeys = { spelling: '?', title: '?', description: '?' };
  const packedSummaries = packSummaries([
    buildSummary({ title: 'মেঘনা', searchKeys }),
  ]);

  const [summary] = unpackSummaries(packedSummaries, SEARCH_KEY_VERSION + 1);

  expect(summary.searchKeys).toEqual(createSearchKeys('মেঘনা'));
});

it.each(['', '{}', '[null]', '[["id"]]'])(
  'throws for the corrupt payload "%s"',
  payload => {
    expect(() => unpackSummaries(payload, SEARCH_KEY_VERSION)).toThrow();
  },
);

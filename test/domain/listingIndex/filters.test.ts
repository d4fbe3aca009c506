import { toWeekIntervals } from '../../../src/domain/hours/weeklyHours';
import {
  createListingPredicate,
  filterListings,
  isJobClosed,
  sortByPrice,
  type ListingFilter,
} from '../../../src/domain/listingIndex/filters';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';
import { buildSummary, type SummaryOverrides } from '../../support/summaries';

const MONDAY_NOON = toTimestamp('2027-01-04', '12:00');

function buildHours(
  weekday: number,
  open: string,
  close: string,
): SummaryOverrides {
  return { openIntervals: toWeekIntervals([{ days: [weekday], open, close }]) };
}

describe('filterListings', () => {
  it.each<[string, ListingFilter, SummaryOverrides, SummaryOverrides]>([
    [
      'category',
      { categoryIds: new Set(['bank']) },
      { categoryId: 'bank' },
      { categoryId: 'cafe' },
    ],
    ['area', { areaId: 'kachua' }, { area: 'kachua' }, { area: 'haimchar' }],
    [
      'open now',
      { opening: 'now' },
      buildHours(1, '12:00', '13:00'),
      buildHours(1, '09:00', '12:00'),
    ],
    [
      'open later today',
      { opening: 'today' },
      buildHours(1, '18:00', '21:00'),
      buildHours(2, '00:00', '09:00'),
    ],
    ['known hours', { opening: 'today' }, buildHours(1, '00:00', '00:00'), {}],
    [
      'minimum price',
      { minPriceBDT: 500 },
      { priceBDT: 500 },
      { priceBDT: 499 },
    ],
    [
      'maximum price',
      { maxPriceBDT: 500 },
      { priceBDT: 500 },
      { priceBDT: 501 },
    ],
    ['known price', { maxPriceBDT: 0 }, { priceBDT: 0 }, { priceBDT: null }],
    [
      'offer type',
      { offerType: 'rent' },
      { attrs: { offerType: 'rent' } },
      { attrs: { offerType: 'sale' } },
    ],
    [
      'bedroom count',
      { minBedroomCount: 2 },
      { attrs: { bedroomCount: 2 } },
      { attrs: { bedroomCount: 1 } },
    ],
    [
      'job type',
      { jobType: 'fullTime' },
      { attrs: { jobType: 'fullTime' } },
      {},
    ],
  ])('filters by %s', (_field, filter, included, excluded) => {
    const summaries = [included, excluded].map(buildSummary);

    expect(filterListings(summaries, filter, MONDAY_NOON)).toEqual([
      summaries[0],
    ]);
  });

  it('does not filter by a null field', () => {
    const summaries = [buildSummary()];

    expect(
      filterListings(
        summaries,
        { areaId: null, opening: null, minPriceBDT: null },
        MONDAY_NOON,
      ),
    ).toEqual(summaries);
  });
});

describe('createListingPredicate', () => {
  it('requires every field of the filter', () => {
    const isIncluded = createListingPredicate(
      { areaId: 'kachua', maxPriceBDT: 100 },
      MONDAY_NOON,
    );
    const summaries = [100, 200].map(priceBDT =>
      buildSummary({ area: 'kachua', priceBDT }),
    );

    expect(summaries.map(isIncluded)).toEqual([true, false]);
  });
});

describe('sortByPrice', () => {
  it.each([
    ['ascending', [100, 900, null]],
    ['descending', [900, 100, null]],
  ] as const)(
    'puts a listing without a price last in %s order',
    (order, expectedPrices) => {
      const summaries = [null, 900, 100].map(priceBDT =>
        buildSummary({ priceBDT }),
      );

      expect(
        sortByPrice(summaries, order).map(({ priceBDT }) => priceBDT),
      ).toEqual(expectedPrices);
    },
  );
});

describe('isJobClosed', () => {
  it.each([
    ['2027-01-04', '23:59', false],
    ['2027-01-05', '00:00', true],
  ])('with the deadline 2027-01-04 at %s %s is %s', (date, time, expected) => {
    const job = buildSummary({ attrs: { deadline: '2027-01-04' } });

    expect(isJobClosed(job, toTimestamp(date, time))).toBe(expected);
  });
});

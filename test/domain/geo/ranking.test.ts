import { getArea } from '../../../src/domain/geo/areas';
import {
  getAreaOrdering,
  getPinDistance,
  sortByLocation,
  type Locatable,
} from '../../../src/domain/geo/ranking';

const position = getArea('kachua');

function buildRecord(area: Locatable['area']): Locatable {
  return { area, lat: null, lng: null };
}

function buildPinnedRecord(latOffset: number): Locatable {
  return { area: 'kachua', lat: position.lat + latOffset, lng: position.lng };
}

describe('sortByLocation', () => {
  it('sorts by distance from the position', () => {
    const [far, near, middle] = [0.3, 0.01, -0.1].map(buildPinnedRecord);

    expect(sortByLocation([far, near, middle], { position })).toEqual([
      near,
      middle,
      far,
    ]);
  });

  it("ranks a record without a pin by its area's centre", () => {
    const [far, near] = [0.3, 0.01].map(buildPinnedRecord);
    const unpinned = buildRecord('hajiganj');

    expect(sortByLocation([far, unpinned, near], { position })).toEqual([
      near,
      unpinned,
      far,
    ]);
  });

  it('keeps the order of records at the same distance', () => {
    const records = ['b', 'c', 'a'].map(id => ({
      id,
      ...buildRecord('kachua'),
    }));

    expect(sortByLocation(records, { position })).toEqual(records);
  });

  it.each([
    ['English name', null, 'en', [null, 'hajiganj', 'kachua']],
    ['Bangla name', null, 'bn', ['kachua', null, 'hajiganj']],
    [
      'distance from the home area',
      'shahrasti',
      'en',
      ['hajiganj', 'kachua', null],
    ],
  ] as const)(
    'sorts areas by %s, with a district-wide record at the headquarters',
    (_order, homeAreaId, language, expectedAreas) => {
      const records = (['kachua', 'hajiganj', null] as const).map(buildRecord);

      const sortedRecords = sortByLocation(
        records,
        getAreaOrdering(homeAreaId, language),
      );

      expect(sortedRecords.map(({ area }) => area)).toEqual(expectedAreas);
    },
  );
});

describe('getPinDistance', () => {
  it('returns the distance in metres', () => {
    expect(getPinDistance(position, buildPinnedRecord(0.01))).toBeCloseTo(
      1112,
      0,
    );
  });

  it('returns null for a record without a pin', () => {
    expect(getPinDistance(position, buildRecord('kachua'))).toBeNull();
  });

  it('returns null without a position', () => {
    expect(getPinDistance(null, buildPinnedRecord(0.01))).toBeNull();
  });
});

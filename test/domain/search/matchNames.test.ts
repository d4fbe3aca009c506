import { matchNames } from '../../../src/domain/search/matchNames';

const stops = [
  ['চাঁদপুর কোর্ট'],
  ['সদরঘাট', 'Dhaka'],
  ['চাঁদপুর'],
  ['Laksam Junction'],
];

function findStopNames(query: string): string[] {
  return matchNames(stops, query, names => names).map(([name]) => name);
}

it.each(['', '  '])(
  'returns every item in order for the blank query "%s"',
  query => {
    expect(matchNames(stops, query, names => names)).toEqual(stops);
  },
);

it.each([
  ['sodorghat', 'সদরঘাট'],
  ['লাকসাম', 'Laksam Junction'],
])('matches %s across scripts', (query, expectedName) => {
  expect(findStopNames(query)).toEqual([expectedName]);
});

it('matches a Bangla prefix whose nasal the Latin name spells out', () => {
  expect(matchNames(['Chandpur'], 'চাঁদ', name => [name])).toEqual(['Chandpur']);
});

it('matches any name of an item', () => {
  expect(findStopNames('ঢাকা')).toEqual(['সদরঘাট']);
});

it('ranks the name that is the whole query first', () => {
  expect(findStopNames('chandpur')).toEqual(['চাঁদপুর', 'চাঁদপুর কোর্ট']);
});

it.each(['ch', 'cha', 'chan', 'chand', 'chandp'])(
  'keeps the order of items that match the prefix %s equally',
  query => {
    expect(findStopNames(query)).toEqual(['চাঁদপুর কোর্ট', 'চাঁদপুর']);
  },
);

it('returns nothing when no name has every word', () => {
  expect(findStopNames('chandpur junction')).toEqual([]);
});

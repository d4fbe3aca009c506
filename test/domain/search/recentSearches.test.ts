import { addRecentSearch } from '../../../src/domain/search/recentSearches';

it('moves a repeated search to the front, ignoring case and spacing', () => {
  expect(addRecentSearch(['launch', 'mayer doa'], ' Mayer  Doa ')).toEqual([
    'Mayer Doa',
    'launch',
  ]);
});

it('ignores blank text', () => {
  expect(addRecentSearch(['launch'], ' ')).toEqual(['launch']);
});

it('drops the oldest search beyond 8', () => {
  expect(addRecentSearch([...'87654321'], '9')).toEqual([...'98765432']);
});

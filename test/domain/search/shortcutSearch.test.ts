import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';
import { emergencyContactSchema } from '../../../src/domain/contacts/emergencyContact';
import { placeSchema } from '../../../src/domain/places/place';
import { parseQuery } from '../../../src/domain/search/query';
import { createShortcutSearch } from '../../../src/domain/search/shortcutSearch';

const searchShortcuts = createShortcutSearch({
  categories: STARTER_CATEGORIES,
  contacts: [
    { id: 'sadar', name: 'মডেল থানা', area: 'chandpur-sadar' },
    { id: 'kachua', name: 'সাচার ফাঁড়ি', area: 'kachua' },
    { id: 'fire', type: 'fire', name: 'নদী ফায়ার স্টেশন' },
    { id: 'dc', type: 'admin', name: 'জেলা প্রশাসকের কার্যালয়' },
  ].map(contact =>
    emergencyContactSchema.parse({
      type: 'police',
      ...contact,
      phone: '01012345678',
    }),
  ),
  places: [
    placeSchema.parse({
      id: 'rupsha',
      name: 'রূপসা জমিদার বাড়ি',
      area: 'faridganj',
    }),
  ],
});

const findShortcuts = (text: string) => searchShortcuts(parseQuery(text));

it.each([
  ['rokto', 'blood'],
  ['রক্তের', 'blood'],
  ['O+ rokto lagbe', 'blood'],
  ['O+', 'blood'],
  ['ও পজিটিভ', 'blood'],
  ['launch', 'launch'],
  ['lonch', 'launch'],
  ['dhaka launch', 'launch'],
  ['ট্রেন', 'train'],
  ['bus', 'bus'],
  ['patri', 'matrimony'],
  ['৯৯৯', 'emergency'],
  ['পুলিশের ফোন নম্বর', 'emergency'],
  ['ফায়ার সার্ভিস', 'emergency'],
  ['অ্যাম্বুলেন্স', 'emergency'],
])('offers for "%s" the feature %s', (text, expectedId) => {
  expect(findShortcuts(text).featureIds).toEqual([expectedId]);
});

it.each(['বাসা', 'basa vara', 'mayer doa'])(
  'offers no feature for "%s"',
  text => {
    expect(findShortcuts(text).featureIds).toEqual([]);
  },
);

it.each([
  ['daktar', 'doctor'],
  ['mistri', 'repair'],
  ['hajiganj pharmacy', 'pharmacy'],
  ['tolet', 'apartment'],
])('offers for "%s" the category %s first', (text, expectedId) => {
  expect(findShortcuts(text).categories[0].id).toBe(expectedId);
});

it('offers one of two categories with the same name', () => {
  expect(findShortcuts('হাসপাতাল').categories).toHaveLength(1);
});

it.each([
  ['kachua police', 'kachua'],
  ['মডেল থানার মোবাইল নাম্বার', 'sadar'],
  ['fire service', 'fire'],
  ['dc office', 'dc'],
])('finds for "%s" only the contact %s', (text, expectedId) => {
  expect(findShortcuts(text).contacts).toMatchObject([{ id: expectedId }]);
});

it('finds a bundled helpline by its number', () => {
  expect(findShortcuts('৩৩৩').helplines).toMatchObject([{ phone: '333' }]);
});

it('finds a place across scripts', () => {
  expect(findShortcuts('jomidar bari').places).toMatchObject([
    { id: 'rupsha' },
  ]);
});

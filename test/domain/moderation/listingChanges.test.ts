import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';
import { listingContentSchema } from '../../../src/domain/listings/listing';
import { createLanguageFormatter } from '../../../src/i18n/formatter';
import { getFieldChanges } from '../../../src/screens/moderation/review/listingChanges';

const formatter = createLanguageFormatter('en');
const approvedContent = listingContentSchema.parse({
  categoryId: 'local-job',
  kind: 'job',
  title: 'Shop assistant',
  phone: '01000000006',
  area: 'hajiganj',
  attrs: { jobType: 'fullTime' },
});

function getChanges(edit: object) {
  const content = listingContentSchema.parse({ ...approvedContent, ...edit });
  return getFieldChanges(
    approvedContent,
    content,
    STARTER_CATEGORIES,
    formatter,
  );
}

describe('getFieldChanges', () => {
  it('returns nothing for equal content', () => {
    expect(getChanges({})).toEqual([]);
  });

  it('returns the previous and new text of a changed field', () => {
    expect(getChanges({ phone: '01000000007' })).toEqual([
      { label: 'Phone', previousValue: '01000-000006', value: '01000-000007' },
    ]);
  });

  it.each([
    ['Title', { title: 'Cashier' }],
    ['Category', { categoryId: 'freelancing' }],
    ['Description', { description: 'Evening shift' }],
    ['Area', { area: 'kachua' }],
    ['Address', { address: 'Station Road' }],
    ['Map pin', { lat: 23.25, lng: 90.85 }],
    ['Hours', { hours: [{ days: [5], open: '09:00', close: '17:00' }] }],
    ['Pay', { attrs: { jobType: 'fullTime', payMinBDT: 9000 } }],
    ['Job type', { attrs: { jobType: 'online' } }],
  ])('detects a change of %s', (expectedLabel, edit) => {
    expect(getChanges(edit).map(({ label }) => label)).toEqual([expectedLabel]);
  });

  it('includes the fields that a change of kind removes', () => {
    expect(
      getChanges({ categoryId: 'pharmacy', kind: 'place', attrs: {} }),
    ).toContainEqual({
      label: 'Job type',
      previousValue: 'Full-time',
      value: '',
    });
  });
});

import * as attributes from '../../../src/domain/listings/attributes';
import { splitAmount } from '../../../src/domain/posting/amountParts';
import { coordinatesTextSchema } from '../../../src/domain/posting/coordinatesText';
import { findListingIds } from '../../../src/domain/posting/findListingIds';
import { listing as labels } from '../../../src/i18n/en/listing';
import { buildSummary } from '../../support/summaries';

it.each([
  [0, ''],
  [999, '999 one'],
  [1_250_000, '12 lakh 50 thousand'],
  [120_000_001, '12 crore 1 one'],
])('splits the amount %d into "%s"', (amount, expectedText) => {
  expect(
    splitAmount(amount)
      .map(({ value, unit }) => `${value} ${unit}`)
      .join(' '),
  ).toBe(expectedText);
});

describe('coordinatesTextSchema', () => {
  it.each([
    '23.2262, 90.6547',
    '(২৩.২২৬২ ৯০.৬৫৪৭)',
    '23.22620° N, 90.65470° E',
    'https://www.google.com/maps/place/Shop/@23.2301,90.6412,14z/data=!8m2!3d23.2262!4d90.6547',
    'https://www.google.com/maps/@23.2262,90.6547,17z',
    'https://www.google.com/maps/search/?api=1&query=23.2262%2C90.6547',
  ])('parses %s', text => {
    expect(coordinatesTextSchema.parse(text)).toEqual({
      lat: 23.2262,
      lng: 90.6547,
    });
  });

  it.each(['', '23.2262', '90.6547, 23.2262'])('rejects "%s"', text => {
    expect(coordinatesTextSchema.safeParse(text).success).toBe(false);
  });
});

describe('findListingIds', () => {
  const summaries = [
    { id: 'pharmacy', title: 'Meghna Pharmacy', phone: '01000000021' },
    { id: 'hotel', title: 'River Hotel', phone: '01000000022' },
  ].map(fields => buildSummary(fields));

  it.each(['meghna', '0021', '+৮৮০ ১০০০-০০০০২১'])(
    'finds a listing by "%s"',
    query => {
      expect(findListingIds(summaries, query)).toEqual(['pharmacy']);
    },
  );
});

// The editor takes its choices from the keys of these translations.
it.each([
  ['vehicles', attributes.VEHICLES],
  ['offerTypes', attributes.OFFER_TYPES],
  ['propertyTypes', attributes.PROPERTY_TYPES],
  ['sizeUnits', attributes.SIZE_UNITS],
  ['tenantTypes', attributes.TENANT_TYPES],
  ['jobTypes', attributes.JOB_TYPES],
  ['consultationModes', attributes.CONSULTATION_MODES],
  ['amenities', attributes.AMENITIES],
] as const)('labels exactly the allowed %s', (key, allowedValues) => {
  expect(Object.keys(labels[key])).toEqual(allowedValues);
});

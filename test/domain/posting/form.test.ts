import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';
import { applyCategory } from '../../../src/domain/posting/categoryDefaults';
import {
  createBlankValues,
  listingFormValuesSchema,
  ownerFormSchema,
  toFormValues,
  unclaimedFormSchema,
  type ListingFormValues,
} from '../../../src/domain/posting/formValues';

const NO_LOCATION = { address: '', lat: null, lng: null };

function getCategory(categoryId: string) {
  return STARTER_CATEGORIES.find(({ id }) => id === categoryId)!;
}

function buildValues(
  categoryId: string,
  overrides: Partial<ListingFormValues> = {},
): ListingFormValues {
  const values = applyCategory(
    createBlankValues('chandpur-sadar', '01000000001'),
    getCategory(categoryId),
  );
  return {
    ...values,
    title: 'Test Listing',
    address: 'Station Road',
    lat: 23.2262,
    lng: 90.6547,
    ...overrides,
    attrs: { ...values.attrs, ...overrides.attrs },
  };
}

function getIssuePaths(
  values: ListingFormValues,
  schema = ownerFormSchema,
): string[] {
  return (
    schema.safeParse(values).error?.issues.map(({ path }) => path.join('.')) ??
    []
  );
}

describe('ownerFormSchema', () => {
  it.each([
    ['a doctor without hours', buildValues('dentist'), ['hours']],
    [
      'a shop without a location',
      buildValues('grocery', NO_LOCATION),
      ['address', 'lat'],
    ],
    [
      'a local job without a location',
      buildValues('local-job', {
        ...NO_LOCATION,
        attrs: { jobType: 'fullTime' },
      }),
      ['address', 'lat'],
    ],
    ['lat without lng', buildValues('grocery', { lng: null }), ['lat']],
    [
      'a pin outside the district',
      buildValues('grocery', { lat: 23.81, lng: 90.41 }),
      ['lat'],
    ],
    [
      'a reversed pay range',
      buildValues('freelancing', {
        attrs: { payMinBDT: '9000', payMaxBDT: '8000' },
      }),
      ['attrs.payMaxBDT'],
    ],
    ['a property without offerType', buildValues('land'), ['attrs.offerType']],
    [
      'a title of 2 characters',
      buildValues('grocery', { title: ' ab ' }),
      ['title'],
    ],
    [
      'a title of 81 characters',
      buildValues('grocery', { title: 'a'.repeat(81) }),
      ['title'],
    ],
    [
      'a repeated photo',
      buildValues('grocery', { photos: ['a', 'a'] }),
      ['photos'],
    ],
    [
      'a ninth photo',
      buildValues('grocery', { photos: [...'abcdefghi'] }),
      ['photos'],
    ],
    [
      'a price that is not a number',
      buildValues('plumber', { priceBDT: '5 hundred' }),
      ['priceBDT'],
    ],
  ])('rejects %s', (_description, values, expectedPaths) => {
    expect(getIssuePaths(values)).toEqual(expectedPaths);
  });

  it('accepts an online job without an address or pin', () => {
    expect(getIssuePaths(buildValues('online-earning', NO_LOCATION))).toEqual(
      [],
    );
  });

  it('stores no priceUnit without a price', () => {
    expect(ownerFormSchema.parse(buildValues('hotel'))).toMatchObject({
      priceBDT: null,
      priceUnit: null,
    });
  });

  it('ignores the bedrooms of land', () => {
    const values = buildValues('land', {
      attrs: { offerType: 'sale', bedroomCount: 'three' },
    });

    expect(ownerFormSchema.parse(values).attrs).toMatchObject({
      bedroomCount: null,
    });
  });

  it('drops the attributes of another kind', () => {
    expect(
      ownerFormSchema.parse(
        buildValues('grocery', { attrs: { degrees: 'MBBS' } }),
      ).attrs,
    ).toEqual({});
  });
});

it('accepts an unclaimed doctor without hours or a location', () => {
  expect(
    getIssuePaths(buildValues('dentist', NO_LOCATION), unclaimedFormSchema),
  ).toEqual([]);
});

it.each([
  'grocery',
  'plumber',
  'truck-rental',
  'apartment',
  'freelancing',
  'dentist',
  'lawyer',
  'hotel',
  'catering',
  'journalist',
])(
  'converts the content of a %s listing to storable form values and back unchanged',
  categoryId => {
    const content = ownerFormSchema.parse(
      buildValues(categoryId, {
        priceBDT: '1,200',
        hours: [{ days: [5], open: '17:00', close: '01:00' }],
        attrs: {
          offerType: 'rent',
          size: '850.5',
          tonnage: '1.5',
          experienceYears: '৭',
          payMinBDT: '9000',
          amenities: ['wifi'],
        },
      }),
    );

    expect(
      ownerFormSchema.parse(
        listingFormValuesSchema.parse(toFormValues(content)),
      ),
    ).toEqual(content);
  },
);

describe('applyCategory', () => {
  it('sets the vehicle and price unit that the category implies', () => {
    expect(buildValues('truck-rental')).toMatchObject({
      priceUnit: 'perDay',
      attrs: { vehicle: 'truck' },
    });
  });

  it('keeps the units of a typed size and price', () => {
    const values = buildValues('land', {
      priceBDT: '9000',
      priceUnit: 'perMonth',
      attrs: { size: '5', sizeUnit: 'katha' },
    });

    expect(applyCategory(values, getCategory('house'))).toMatchObject({
      priceUnit: 'perMonth',
      attrs: { sizeUnit: 'katha' },
    });
  });
});

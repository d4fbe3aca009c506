import type { Category } from '../../../src/domain/categories/category';
import {
  listingContentSchema,
  PRICE_UNITS,
  type Listing,
} from '../../../src/domain/listings/listing';
import { hasPriceDetails, parseAmounts } from '../cells/amounts';
import { parseHours } from '../cells/hours';
import { parseArea } from '../cells/location';
import { createEnumParser, createLookup, toMatchKey } from '../cells/text';
import { parseWeekdays } from '../cells/weekdays';
import { selectColumns } from '../columns';
import type { ImportFormat } from '../parseFile';
import type { Row } from '../Row';
import { createIdAssigner, readLine, readPhone, readPin } from './commonFields';
import { ATTRIBUTE_COLUMNS, readAttributes } from './listingAttributes';

/** The fields by which a row finds its existing listing. */
export type ListingKey = Pick<Listing, 'id' | 'categoryId' | 'title' | 'phone'>;

const parsePriceUnit = createEnumParser(
  PRICE_UNITS,
  { perDay: 'day', perHour: 'hour', perMonth: 'month' },
  { fixed: 'এককালীন', perDay: 'দৈনিক', perHour: 'ঘণ্টা', perMonth: 'মাসিক' },
);

/** A name that a category shares with one of its children means the child. */
function createCategoryLookup(categories: Category[]) {
  return createLookup(
    categories,
    ({ id, name, nameEn }) => {
      const childKeys = categories
        .filter(child => child.parentId === id)
        .flatMap(child => [child.id, child.name, child.nameEn].map(toMatchKey));
      return [
        id,
        ...[name, nameEn].filter(
          ownName => !childKeys.includes(toMatchKey(ownName)),
        ),
      ];
    },
    'the id or name of a category',
  );
}

function readHours(row: Row) {
  const closedDays = row.parseCell('closedDays', parseWeekdays) ?? [];
  return row
    .parseCell('hours', parseHours)
    ?.map(period => ({
      ...period,
      days: period.days.filter(day => !closedDays.includes(day)),
    }))
    .filter(period => period.days.length > 0);
}

/** Appends the hours and price cells that say more than their fields can hold. */
function readDescription(
  row: Row,
  hasWeeklyHours: boolean,
): string | undefined {
  const lines = [row.getText('description')];
  const hoursText = row.getText('hours');
  const priceText = row.getText('price');
  if (hoursText && !hasWeeklyHours && row.problems.length === 0) {
    row.addWarning(
      'hours',
      'gives no weekly times and is added to the description',
    );
    lines.push(hoursText);
  }
  if (priceText && hasPriceDetails(priceText)) {
    lines.push(priceText);
  }
  return lines.filter(Boolean).join('\n') || undefined;
}

export function createListingsFormat(
  existingListings: ListingKey[],
  categories: Category[],
): ImportFormat {
  const assignId = createIdAssigner<Partial<ListingKey>>(
    existingListings,
    ({ categoryId, title, phone }) => [categoryId, title, phone],
  );
  const findCategory = createCategoryLookup(categories);
  return {
    columns: {
      ...selectColumns(
        'category',
        'title',
        'phone',
        'area',
        'address',
        'description',
        'lat',
        'lng',
        'price',
        'priceUnit',
        'hours',
        'closedDays',
      ),
      ...ATTRIBUTE_COLUMNS,
    },
    requiredColumns: ['category', 'title', 'phone', 'area'],
    columnsByField: { categoryId: 'category', priceBDT: 'price' },
    schema: listingContentSchema,
    readFields(row) {
      const category = row.parseCell('category', findCategory);
      // The default lets the schema check the other cells of a row with an unknown category.
      const kind = category?.kind ?? 'place';
      const hours = readHours(row);
      return assignId(row, {
        categoryId: category?.id,
        kind,
        title: readLine(row, 'title'),
        phone: readPhone(row, 'mobile'),
        area: row.parseCell('area', parseArea),
        address: readLine(row, 'address'),
        ...readPin(row),
        priceBDT: row.parseCell('price', parseAmounts)?.[0],
        priceUnit: row.parseCell('priceUnit', parsePriceUnit),
        hours,
        description: readDescription(row, !!hours),
        attrs: readAttributes(row, kind),
      });
    },
  };
}

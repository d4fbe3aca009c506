import type {
  ReferenceCollection,
  ReferenceRecord,
} from '../../../src/domain/reference/collections';
import type { ImportFormat } from '../parseFile';
import { createCategoriesFormat } from './categories';
import { createContactsFormat } from './contacts';
import { createDeparturesFormat } from './departures';
import { createListingsFormat, type ListingKey } from './listings';
import { createPlacesFormat } from './places';
import { createStopsFormat } from './stops';

export const COLLECTIONS_BY_IMPORT_TYPE = {
  categories: 'categories',
  contacts: 'emergencyContacts',
  listings: 'listings',
  places: 'places',
  stops: 'stops',
  departures: 'departures',
} as const;

export type ImportType = keyof typeof COLLECTIONS_BY_IMPORT_TYPE;

/** Resolves the existing records of a collection, or null when they are unknown. */
export type CollectionReader = <Name extends ReferenceCollection>(
  name: Name,
) => Promise<ReferenceRecord<Name>[] | null>;

export async function createFormat(
  type: ImportType,
  readCollection: CollectionReader,
  readListingKeys?: () => Promise<ListingKey[]>,
): Promise<ImportFormat> {
  switch (type) {
    case 'categories':
      return createCategoriesFormat((await readCollection('categories')) ?? []);
    case 'contacts':
      return createContactsFormat(
        (await readCollection('emergencyContacts')) ?? [],
      );
    case 'listings':
      return createListingsFormat(
        (await readListingKeys?.()) ?? [],
        (await readCollection('categories')) ?? [],
      );
    case 'places':
      return createPlacesFormat((await readCollection('places')) ?? []);
    case 'stops':
      return createStopsFormat((await readCollection('stops')) ?? []);
    case 'departures':
      return createDeparturesFormat(
        (await readCollection('departures')) ?? [],
        await readCollection('stops'),
      );
  }
}

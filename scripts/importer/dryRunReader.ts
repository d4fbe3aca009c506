import { categorySchema } from '../../src/domain/categories/category';
import { STARTER_CATEGORIES } from '../../src/domain/categories/starterCategories';
import type {
  ReferenceCollection,
  ReferenceRecord,
} from '../../src/domain/reference/collections';
import type { CollectionReader } from './formats';
import { createCategoriesFormat } from './formats/categories';
import { parseFile } from './parseFile';

/** A dry run has no backend. It knows the starter categories and those in `categoriesPath`. */
export async function createDryRunReader(
  categoriesPath?: string,
): Promise<CollectionReader> {
  const parsedRows = categoriesPath
    ? (
        await parseFile(
          categoriesPath,
          createCategoriesFormat(STARTER_CATEGORIES),
        )
      ).parsedRows
    : [];
  const categories = [
    ...STARTER_CATEGORIES,
    ...parsedRows.map(({ record }) => categorySchema.parse(record)),
  ];
  const knownRecords: {
    [Name in ReferenceCollection]?: ReferenceRecord<Name>[];
  } = {
    categories: [
      ...new Map(categories.map(category => [category.id, category])).values(),
    ],
  };
  return async name => knownRecords[name] ?? null;
}

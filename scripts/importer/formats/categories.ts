import {
  categorySchema,
  LISTING_KINDS,
  type Category,
} from '../../../src/domain/categories/category';
import { getNextSort } from '../../../src/domain/moderation/categoryForm';
import { parseNumber } from '../../../src/domain/text/digits';
import { createEnumParser, createLookup, toMatchKey } from '../cells/text';
import { selectColumns } from '../columns';
import type { ImportFormat } from '../parseFile';
import { createRecordId, readNames, splitList } from './commonFields';

const parseKind = createEnumParser(LISTING_KINDS);

function findParent(categories: Category[], text: string): Category {
  const topLevelCategories = categories.filter(
    category => category.parentId === null,
  );
  return createLookup(
    topLevelCategories,
    ({ id, name, nameEn }) => [id, name, nameEn],
    'a top-level category that exists or is on an earlier row',
  )(text);
}

export function createCategoriesFormat(
  existingCategories: Category[],
): ImportFormat {
  /** Includes the rows read so far, so that a child can name a parent above it. */
  const categoriesById = new Map(
    existingCategories.map(category => [category.id, category]),
  );

  return {
    columns: selectColumns(
      'id',
      'parent',
      'name',
      'nameEn',
      'kind',
      'icon',
      'tone',
      'sort',
      'synonyms',
    ),
    requiredColumns: ['name'],
    columnsByField: { parentId: 'parent' },
    schema: categorySchema,
    readFields(row) {
      const categories = [...categoriesById.values()];
      const names = readNames(row);
      const parent = row.parseCell('parent', text =>
        findParent(categories, text),
      );
      const parentId = parent?.id ?? null;
      const namesake = categories.find(
        category =>
          category.parentId === parentId &&
          toMatchKey(category.name) === toMatchKey(names.name ?? ''),
      );
      const id =
        row.getText('id') ??
        namesake?.id ??
        createRecordId(parentId, names.name);
      const existing = categoriesById.get(id);
      const defaults = existing ?? parent;
      const kind = row.parseCell('kind', parseKind) ?? defaults?.kind;
      if (existing && kind !== existing.kind) {
        row.addProblem(
          'kind',
          `differs from the category's kind ${existing.kind}, which its listings depend on`,
        );
      }
      if (existing && parent && parentId !== existing.parentId) {
        row.addProblem(
          'parent',
          'would move an existing category; do that in the category editor',
        );
      }

      const fields = {
        id,
        parentId: existing ? existing.parentId : parentId,
        ...names,
        kind,
        icon: row.getText('icon')?.toLowerCase() ?? defaults?.icon ?? 'shape',
        tone: row.getText('tone')?.toLowerCase() ?? defaults?.tone ?? 'blue',
        sort:
          row.parseCell('sort', text => parseNumber(text) ?? text) ??
          existing?.sort ??
          getNextSort(categories),
        synonyms: row.parseCell('synonyms', splitList),
      };
      const category = categorySchema.safeParse(fields).data;
      if (category && !existing) {
        categoriesById.set(id, category);
      }
      return fields;
    },
  };
}

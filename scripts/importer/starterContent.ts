import { STARTER_CATEGORIES } from '../../src/domain/categories/starterCategories';
import { STARTER_GUIDES } from '../../src/domain/guides/starterGuides';
import { readCollection, writeRecords } from './backend';
import type { RecordFields } from './parseFile';

async function addMissingRecords(
  name: 'categories' | 'guides',
  records: RecordFields[],
): Promise<number> {
  const existingIds = new Set((await readCollection(name)).map(({ id }) => id));
  const { created } = await writeRecords(
    name,
    records.filter(({ id }) => !existingIds.has(id)),
    () => {},
  );
  return created;
}

/** Adds the starter categories and guides that are absent, and so keeps moderators' edits. */
export async function loadStarterContent() {
  return {
    categoryCount: await addMissingRecords('categories', STARTER_CATEGORIES),
    guideCount: await addMissingRecords('guides', STARTER_GUIDES),
  };
}

import {
  deleteCategory,
  saveCategory,
} from '../../../functions/src/moderation/categories';
import type { Category } from '../../../src/domain/categories/category';
import { createBlankCategory } from '../../../src/domain/moderation/categoryForm';
import { createListing, saveReferenceRecords } from '../../fixtures/directory';
import { readRecord, readRecords, writeRecord } from '../../fixtures/documents';
import { readManifest } from '../../fixtures/listingIndex';
import { createModerator } from '../../fixtures/moderation';
import type { TestUser } from '../../fixtures/users';

const repair = { ...createBlankCategory('repair', []), name: 'Repair' };
const food = { ...repair, id: 'food', name: 'Food' };
const plumber = {
  ...repair,
  id: 'plumber',
  name: 'Plumber',
  parentId: 'repair',
};

let moderator: TestUser;

function saveAsModerator(record: Category) {
  return saveCategory.run({ record }, moderator.id, Date.now());
}

function deleteAsModerator(id: string) {
  return deleteCategory.run({ id }, moderator.id, Date.now());
}

beforeEach(async () => {
  moderator = await createModerator();
  await saveReferenceRecords('categories', [repair, food, plumber]);
});

describe('saveCategory', () => {
  it('changes the version that phones listen to', async () => {
    const previousManifest = await readManifest();

    await saveAsModerator({ ...plumber, tone: 'green' });

    expect((await readManifest())!.collectionVersions.categories).not.toBe(
      previousManifest!.collectionVersions.categories,
    );
  });

  it('renames a category that has listings', async () => {
    await createListing({ categoryId: 'plumber' });

    await saveAsModerator({ ...plumber, name: 'Pipe fitter' });

    expect(await readRecord('categories/plumber')).toMatchObject({
      name: 'Pipe fitter',
    });
  });

  it('refuses to change the kind of a category that has listings', async () => {
    await createListing({ categoryId: 'plumber' });

    await expect(
      saveAsModerator({ ...plumber, kind: 'hotel' }),
    ).rejects.toMatchObject({
      code: 'moderation.categoryHasListings',
    });
  });

  it.each([
    [
      'a missing parent',
      { ...food, parentId: 'missing' },
      'moderation.invalidParent',
    ],
    [
      'itself as parent',
      { ...food, parentId: 'food' },
      'moderation.invalidParent',
    ],
    [
      'a child as parent',
      { ...food, parentId: 'plumber' },
      'moderation.invalidParent',
    ],
    [
      'both a parent and children',
      { ...repair, parentId: 'food' },
      'moderation.categoryHasChildren',
    ],
    [
      "a sibling's name",
      { ...food, name: 'Repair' },
      'moderation.duplicateCategory',
    ],
  ])('refuses a category with %s', async (_description, category, code) => {
    await expect(saveAsModerator(category)).rejects.toMatchObject({ code });
  });
});

describe('deleteCategory', () => {
  it('records the name of the deleted category, once for a retry', async () => {
    await deleteAsModerator('food');
    await deleteAsModerator('food');

    expect(await readRecords('auditLog')).toMatchObject([
      {
        moderatorId: moderator.id,
        action: 'deleteCategory',
        targetName: 'Food',
      },
    ]);
  });

  it('refuses a category that has children', async () => {
    await expect(deleteAsModerator('repair')).rejects.toMatchObject({
      code: 'moderation.categoryHasChildren',
    });
  });

  it('refuses a category that has a pending listing', async () => {
    await createListing({ categoryId: 'plumber', status: 'pending' });

    await expect(deleteAsModerator('plumber')).rejects.toMatchObject({
      code: 'moderation.categoryHasListings',
    });
  });

  it('refuses a category that has a guide', async () => {
    await writeRecord('guides/leaks', { categoryId: 'plumber' });

    await expect(deleteAsModerator('plumber')).rejects.toMatchObject({
      code: 'moderation.categoryHasGuides',
    });
  });
});

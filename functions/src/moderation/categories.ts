import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/callables/AppError';
import type { Category } from '../../../src/domain/categories/category';
import { db } from '../core/admin';
import { listingCollection } from '../listingIndex/publisher';
import { defineEditorCallables } from '../reference/editorCallables';
import { readReferenceRecord } from '../reference/records';

function queryChildren(parentId: string | null) {
  return db.collection('categories').where('parentId', '==', parentId);
}

async function assertNoListings(transaction: Transaction, { id }: Category) {
  const listings = await transaction.get(
    listingCollection.where('categoryId', '==', id).limit(1),
  );
  if (!listings.empty) {
    throw new AppError(
      'moderation.categoryHasListings',
      `category ${id} has listings`,
    );
  }
}

async function assertNoChildren(transaction: Transaction, { id }: Category) {
  const children = await transaction.get(queryChildren(id).limit(1));
  if (!children.empty) {
    throw new AppError(
      'moderation.categoryHasChildren',
      `category ${id} has children`,
    );
  }
}

async function assertNoGuides(transaction: Transaction, { id }: Category) {
  const guides = await transaction.get(
    db.collection('guides').where('categoryId', '==', id).limit(1),
  );
  if (!guides.empty) {
    throw new AppError(
      'moderation.categoryHasGuides',
      `category ${id} has guides`,
    );
  }
}

/** Keeps the tree at two levels. */
async function assertValidParent(transaction: Transaction, category: Category) {
  if (category.parentId === null) {
    return;
  }
  const parent = await readReferenceRecord(
    transaction,
    'categories',
    category.parentId,
  );
  if (!parent || parent.parentId !== null || parent.id === category.id) {
    throw new AppError(
      'moderation.invalidParent',
      `parentId must be another top-level category, received ${category.parentId}`,
    );
  }
  await assertNoChildren(transaction, category);
}

async function assertUniqueName(
  transaction: Transaction,
  { id, parentId, name }: Category,
) {
  const matches = await transaction.get(
    queryChildren(parentId).where('name', '==', name),
  );
  if (matches.docs.some(match => match.id !== id)) {
    throw new AppError(
      'moderation.duplicateCategory',
      `parentId ${parentId} already has a category named ${name}`,
    );
  }
}

export const [saveCategory, deleteCategory] = defineEditorCallables(
  'categories',
  {
    async beforeSave(category, previousCategory, { transaction }) {
      await assertValidParent(transaction, category);
      await assertUniqueName(transaction, category);
      if (previousCategory && previousCategory.kind !== category.kind) {
        await assertNoListings(transaction, category);
      }
    },
    async beforeDelete(category, { transaction }) {
      await assertNoChildren(transaction, category);
      await assertNoListings(transaction, category);
      await assertNoGuides(transaction, category);
    },
  },
);

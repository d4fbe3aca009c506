import type { Category } from './category';

/** The starter categories whose listings other screens show. */
export const LINKED_CATEGORY_IDS = {
  ambulances: 'ambulance-rental',
  restaurants: 'food',
  hotels: 'lodging',
};

/** Returns the children of `parentId` by `sort`. Null returns the top-level categories. */
export function getChildCategories(
  categories: readonly Category[],
  parentId: string | null,
): Category[] {
  return categories
    .filter(category => category.parentId === parentId)
    .sort((a, b) => a.sort - b.sort);
}

/** Returns `categoryId` and the ids of its children. */
export function getSubtreeIds(
  categories: readonly Category[],
  categoryId: string,
): Set<string> {
  return new Set([
    categoryId,
    ...getChildCategories(categories, categoryId).map(child => child.id),
  ]);
}

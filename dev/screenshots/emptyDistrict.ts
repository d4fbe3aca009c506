import { STARTER_CATEGORIES } from '../../src/domain/categories/starterCategories';
import type { Scene } from './scene';

function createCacheEntry(payload: unknown): string {
  const header = { formatVersion: 1, version: 0, cachedAt: Date.now() };
  return `${JSON.stringify(header)}\n${JSON.stringify(payload)}`;
}

/** A district that has its categories and nothing else. The stalled network keeps the sample data out. */
export const EMPTY_DISTRICT: Partial<Scene> = {
  network: 'stalled',
  storageItems: {
    'cache:categories': createCacheEntry(['all']),
    'cache:categories:all': createCacheEntry(STARTER_CATEGORIES),
    'cache:emergencyContacts': createCacheEntry([]),
    'cache:stops': createCacheEntry([]),
    'cache:departures': createCacheEntry([]),
    'cache:listingIndex': createCacheEntry([]),
  },
};

export const DISTRICT_WITHOUT_CATEGORIES: Partial<Scene> = {
  ...EMPTY_DISTRICT,
  storageItems: {
    ...EMPTY_DISTRICT.storageItems,
    'cache:categories:all': createCacheEntry([]),
  },
};

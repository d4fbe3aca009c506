import { useStore } from 'zustand';
import type { IconAppearance } from '../components/IconTile';
import type { Category } from '../domain/categories/category';
import type {
  ReferenceCollection,
  ReferenceRecord,
} from '../domain/reference/collections';
import type { DatasetStore } from '../stores/datasetStore';
import { useRuntime } from './useRuntime';

function useDataset<Row>(store: DatasetStore<Row>) {
  return { ...useStore(store), refetch: useRuntime().directory.refresh };
}

/** Returns the cached summaries of every approved listing. */
export function useListingIndex() {
  return useDataset(useRuntime().directory.listingIndex);
}

/** Returns the cached records of a moderator-maintained collection. */
export function useReferenceData<Name extends ReferenceCollection>(name: Name) {
  return useDataset<ReferenceRecord<Name>>(
    useRuntime().directory.references[name],
  );
}

export function useCategory(
  categoryId: string | null | undefined,
): Category | undefined {
  return useStore(useRuntime().directory.references.categories, ({ data }) =>
    data?.find(category => category.id === categoryId),
  );
}

export function getCategoryAppearance(
  category: Pick<Category, 'icon' | 'tone'> | undefined,
): IconAppearance {
  return category
    ? { icon: `mdi:${category.icon}`, tone: category.tone }
    : { icon: 'mdi:shape', tone: 'neutral' };
}

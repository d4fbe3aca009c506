import { createStore } from 'zustand';
import type { AppError } from '../domain/callables/AppError';
import {
  createDatasetCache,
  type CacheAdapters,
  type CachedRows,
} from '../services/cache/datasetCache';
import type { Dataset, PublishedVersions } from '../services/cache/datasets';

export function createDatasetStore<Row>(
  dataset: Dataset<Row>,
  adapters: CacheAdapters,
) {
  const cache = createDatasetCache(dataset, adapters);
  const store = createStore<CachedRows<Row>>()(() => ({
    data: undefined,
    cachedAt: null,
    error: null,
  }));
  let queue = Promise.resolve();

  /** Runs `task` after every earlier one and stores its result. */
  function enqueueTask(
    task: () => Promise<Partial<CachedRows<Row>>>,
  ): Promise<void> {
    queue = queue.then(task).then(state => store.setState(state));
    return queue;
  }

  return {
    ...store,
    restore: () => enqueueTask(cache.restoreRows),
    sync: (manifest: PublishedVersions) =>
      enqueueTask(() => cache.syncRows(manifest)),
    reportError: (error: AppError | null) =>
      enqueueTask(async () => ({ error })),
  };
}

export type DatasetStore<Row> = ReturnType<typeof createDatasetStore<Row>>;

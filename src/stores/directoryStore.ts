import type { AppError } from '../domain/callables/AppError';
import {
  REFERENCE_COLLECTIONS,
  type ReferenceCollection,
  type ReferenceRecord,
} from '../domain/reference/collections';
import type { Unsubscribe } from '../platform/types';
import type { CacheAdapters } from '../services/cache/datasetCache';
import {
  createListingIndexDataset,
  createReferenceDataset,
  fetchManifest,
  subscribeToManifest,
  type PublishedVersions,
} from '../services/cache/datasets';
import { awaitRequest, toAppError } from '../services/errors';
import type { FirebaseClients } from '../services/firebaseClients';
import type { ConnectionStore } from './connectionStore';
import { createDatasetStore, type DatasetStore } from './datasetStore';

type ReferenceStores = {
  [Name in ReferenceCollection]: DatasetStore<ReferenceRecord<Name>>;
};

/** Holds every cached dataset and keeps it in step with the server's manifest. */
export function createDirectoryStore(
  clients: FirebaseClients,
  adapters: CacheAdapters,
  connection: ConnectionStore,
) {
  const listingIndex = createDatasetStore(
    createListingIndexDataset(clients),
    adapters,
  );
  const references = Object.fromEntries(
    REFERENCE_COLLECTIONS.map(name => [
      name,
      createDatasetStore(createReferenceDataset(clients, name), adapters),
    ]),
  ) as ReferenceStores;
  const referenceStores = Object.values(references);

  // The small collections go first, so that Home and Emergency never wait for shards.
  const stores = [...referenceStores, listingIndex];

  async function restore(): Promise<void> {
    await Promise.all(stores.map(store => store.restore()));
  }

  async function sync(manifest: PublishedVersions): Promise<void> {
    connection.setState({ isBackendReachable: true });
    await Promise.all(referenceStores.map(store => store.sync(manifest)));
    await listingIndex.sync(manifest);
  }

  function reportError(error: AppError | null): void {
    stores.forEach(store => store.reportError(error));
  }

  function startSync(): Unsubscribe {
    return subscribeToManifest(clients, {
      onData(manifest) {
        reportError(null);
        void sync(manifest);
      },
      onError(error) {
        connection.setState({ isBackendReachable: false });
        reportError(error);
      },
    });
  }

  /** Never rejects: a failure keeps the cached rows and their `cachedAt`. */
  async function refresh(): Promise<void> {
    reportError(null);
    try {
      await sync(await awaitRequest(fetchManifest(clients)));
    } catch (error) {
      reportError(toAppError(error));
    }
  }

  return { listingIndex, references, restore, startSync, refresh };
}

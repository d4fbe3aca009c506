import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryConstraint,
} from 'firebase/firestore';
import {
  MANIFEST_PATH,
  SHARD_COLLECTION,
  type Manifest,
  type ShardDocument,
} from '../../domain/listingIndex/manifest';
import {
  packSummaries,
  unpackSummaries,
} from '../../domain/listingIndex/shard';
import type { ListingSummary } from '../../domain/listingIndex/summary';
import {
  referenceSchemas,
  type ReferenceCollection,
  type ReferenceRecord,
} from '../../domain/reference/collections';
import type { Unsubscribe } from '../../platform/types';
import type { FirebaseClients } from '../firebaseClients';
import {
  subscribeToDocument,
  toRecord,
  toRecords,
  type Observer,
} from '../subscriptions';
import type { CacheEntry } from './cacheEntries';

/** The manifest is absent, or lacks fields, until something has been published. */
export type PublishedVersions = Partial<Manifest> | null;

/** Server data that the phone caches in separately versioned pieces. */
export interface Dataset<Row> {
  name: string;
  getPieceVersions(manifest: PublishedVersions): Record<string, number>;
  /** Rejects when offline. The SDK's plain reads would resolve with no documents instead. */
  downloadPiece(
    pieceId: string,
    version: number,
  ): Promise<Omit<CacheEntry, 'cachedAt'>>;
  decodePiece(entry: CacheEntry): Row[];
}

/** Events accumulate without limit, so a phone keeps only the latest ones. */
const DOWNLOAD_CONSTRAINTS: Partial<
  Record<ReferenceCollection, QueryConstraint[]>
> = { events: [orderBy('startsAt', 'desc'), limit(100)] };

export function createReferenceDataset<Name extends ReferenceCollection>(
  { firestore }: FirebaseClients,
  name: Name,
): Dataset<ReferenceRecord<Name>> {
  return {
    name,
    getPieceVersions(manifest): Record<string, number> {
      const version = manifest?.collectionVersions?.[name];
      return version === undefined ? {} : { all: version };
    },
    async downloadPiece(_pieceId, version) {
      const records = toRecords(
        await getDocsFromServer(
          query(
            collection(firestore, name),
            ...(DOWNLOAD_CONSTRAINTS[name] ?? []),
          ),
        ),
      );
      // A record that only a later release understands must not hide the others.
      const validRecords = records.filter(
        record => referenceSchemas[name].safeParse(record).success,
      );
      return { version, payload: JSON.stringify(validRecords) };
    },
    decodePiece: ({ payload }) =>
      referenceSchemas[name]
        .array()
        .parse(JSON.parse(payload)) as ReferenceRecord<Name>[],
  };
}

export function createListingIndexDataset({
  firestore,
}: FirebaseClients): Dataset<ListingSummary> {
  return {
    name: SHARD_COLLECTION,
    getPieceVersions: manifest => manifest?.shardVersions ?? {},
    async downloadPiece(shardId, version) {
      const shard = toRecord<ShardDocument>(
        await getDocFromServer(doc(firestore, SHARD_COLLECTION, shardId)),
      );
      return shard
        ? {
            version: shard.version,
            searchKeyVersion: shard.searchKeyVersion,
            payload: shard.summaries,
          }
        : { version, payload: packSummaries([]) };
    },
    decodePiece: ({ payload, searchKeyVersion = 0 }) =>
      unpackSummaries(payload, searchKeyVersion),
  };
}

export function subscribeToManifest(
  { firestore }: FirebaseClients,
  observer: Observer<PublishedVersions>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, MANIFEST_PATH), observer);
}

export async function fetchManifest({
  firestore,
}: FirebaseClients): Promise<PublishedVersions> {
  return toRecord<Manifest>(
    await getDocFromServer(doc(firestore, MANIFEST_PATH)),
  );
}

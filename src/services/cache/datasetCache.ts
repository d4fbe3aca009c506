import { z } from 'zod';
import type { AppError } from '../../domain/callables/AppError';
import type { PlatformAdapters } from '../../platform/types';
import { toAppError } from '../errors';
import {
  readCacheEntry,
  removeCacheEntry,
  writeCacheEntry,
  type CacheEntry,
} from './cacheEntries';
import type { Dataset, PublishedVersions } from './datasets';

export type CacheAdapters = Pick<
  PlatformAdapters,
  'storage' | 'clock' | 'crashReporter'
>;

export interface CachedRows<Row> {
  /** Undefined until the cache or the server has supplied the dataset. */
  data: Row[] | undefined;
  /** When the server last confirmed every piece. */
  cachedAt: number | null;
  error: AppError | null;
}

const pieceIdsSchema = z.array(z.string());

/**
 * Keeps one dataset in memory and in storage. The entry `<name>` lists the piece
 * ids, and `<name>:<pieceId>` holds each piece. Calls must not overlap.
 */
export function createDatasetCache<Row>(
  dataset: Dataset<Row>,
  { storage, clock, crashReporter }: CacheAdapters,
) {
  const pieces = new Map<string, { version: number; rows: Row[] }>();
  let data: Row[] | undefined;
  let cachedAt: number | null = null;

  const getPieceKey = (pieceId: string) => `${dataset.name}:${pieceId}`;
  const decodePiece = (entry: CacheEntry) => ({
    version: entry.version,
    rows: dataset.decodePiece(entry),
  });
  const collectRows = (pieceIds: string[]) =>
    pieceIds.flatMap(pieceId => pieces.get(pieceId)?.rows ?? []);

  /** A full disk must not hide downloaded data, so a storage error is only reported. */
  function reportStorageError(error: unknown) {
    crashReporter.recordError(error);
  }

  async function restorePiece(pieceId: string) {
    const piece = await readCacheEntry(
      storage,
      getPieceKey(pieceId),
      decodePiece,
    );
    if (piece) {
      pieces.set(pieceId, piece);
    }
  }

  async function downloadPiece(pieceId: string, version: number) {
    const entry = {
      ...(await dataset.downloadPiece(pieceId, version)),
      cachedAt: clock.now(),
    };
    pieces.set(pieceId, decodePiece(entry));
    await writeCacheEntry(storage, getPieceKey(pieceId), entry).catch(
      reportStorageError,
    );
  }

  async function removePiece(pieceId: string) {
    pieces.delete(pieceId);
    await removeCacheEntry(storage, getPieceKey(pieceId)).catch(
      reportStorageError,
    );
  }

  /** Reads the stored pieces. An unreadable piece is left out, so the next sync downloads it. */
  async function restoreRows(): Promise<CachedRows<Row>> {
    const listEntry = await readCacheEntry(storage, dataset.name, entry => ({
      cachedAt: entry.cachedAt,
      pieceIds: pieceIdsSchema.parse(JSON.parse(entry.payload)),
    }));
    if (listEntry) {
      await Promise.all(listEntry.pieceIds.map(restorePiece));
      if (pieces.size > 0 || listEntry.pieceIds.length === 0) {
        data = collectRows(listEntry.pieceIds);
        cachedAt = listEntry.cachedAt;
      }
    }
    return { data, cachedAt, error: null };
  }

  /** Downloads the pieces whose version differs from `manifest`. A failed piece keeps its rows. */
  async function syncRows(
    manifest: PublishedVersions,
  ): Promise<CachedRows<Row>> {
    const versions = dataset.getPieceVersions(manifest);
    const pieceIds = Object.keys(versions);
    const outdatedVersions = Object.entries(versions).filter(
      ([pieceId, version]) => pieces.get(pieceId)?.version !== version,
    );
    const obsoletePieceIds = [...pieces.keys()].filter(
      pieceId => !(pieceId in versions),
    );

    const results = await Promise.allSettled([
      ...outdatedVersions.map(([pieceId, version]) =>
        downloadPiece(pieceId, version),
      ),
      ...obsoletePieceIds.map(removePiece),
    ]);
    const failure = results.find(result => result.status === 'rejected');
    const error = failure ? toAppError(failure.reason) : null;
    if (error && pieces.size === 0) {
      return { data, cachedAt, error };
    }

    if (results.length > 0 || !data) {
      data = collectRows(pieceIds);
    }
    cachedAt = error && cachedAt ? cachedAt : clock.now();
    await writeCacheEntry(storage, dataset.name, {
      version: 0,
      cachedAt,
      payload: JSON.stringify(pieceIds),
    }).catch(reportStorageError);
    return { data, cachedAt, error };
  }

  return { restoreRows, syncRows };
}

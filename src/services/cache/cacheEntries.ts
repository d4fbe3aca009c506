import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/types';

const FORMAT_VERSION = 1;

const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** The manifest's version of the piece. */
  version: z.number(),
  searchKeyVersion: z.number().optional(),
  cachedAt: z.number(),
});

export interface CacheEntry extends Omit<
  z.infer<typeof headerSchema>,
  'formatVersion'
> {
  payload: string;
}

function getStorageKey(key: string): string {
  return `cache:${key}`;
}

/** Stores a JSON header line and then the payload, so that the payload is parsed only once. */
export function writeCacheEntry(
  storage: KeyValueStorage,
  key: string,
  { payload, ...header }: CacheEntry,
): Promise<void> {
  return storage.setItem(
    getStorageKey(key),
    `${JSON.stringify({ formatVersion: FORMAT_VERSION, ...header })}\n${payload}`,
  );
}

/** Resolves null when the entry is absent or unreadable, or when `decode` throws. */
export async function readCacheEntry<T>(
  storage: KeyValueStorage,
  key: string,
  decode: (entry: CacheEntry) => T,
): Promise<T | null> {
  try {
    const text = await storage.getItem(getStorageKey(key));
    if (text === null) {
      return null;
    }
    const headerLength = text.indexOf('\n');
    const header = headerSchema.parse(JSON.parse(text.slice(0, headerLength)));
    return decode({ ...header, payload: text.slice(headerLength + 1) });
  } catch {
    return null;
  }
}

export function removeCacheEntry(
  storage: KeyValueStorage,
  key: string,
): Promise<void> {
  return storage.removeItem(getStorageKey(key));
}

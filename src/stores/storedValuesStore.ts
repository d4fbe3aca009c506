import { z } from 'zod';
import type { PlatformAdapters } from '../platform/types';
import { createPersistedStore } from './createPersistedStore';

const valuesSchema = z.record(z.string(), z.unknown()).catch({});

const storedValuesSchema = z.object({
  /** Kept across sign-outs: recent searches, the last route. */
  device: valuesSchema,
  /** Cleared at sign-out: the user document, unsent forms. */
  account: valuesSchema,
  /** The account that `account` belongs to; null for a guest. */
  uid: z.string().nullable().catch(null),
});

/** Small values that features keep on the phone. Each reader validates its own value. */
export function createStoredValuesStore(adapters: PlatformAdapters) {
  return createPersistedStore('storedValues', storedValuesSchema, adapters);
}

import { z } from 'zod';
import { areaIdSchema } from '../domain/geo/areas';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../domain/text/language';
import type { PlatformAdapters } from '../platform/types';
import { createPersistedStore } from './createPersistedStore';

const preferencesSchema = z.object({
  language: z.enum(LANGUAGES).catch(DEFAULT_LANGUAGE),
  /** The area that the user picked by hand. */
  areaId: areaIdSchema.nullable().catch(null),
  hasRequestedLocation: z.boolean().catch(false),
  /** Listing ids, newest first. */
  bookmarkIds: z.array(z.string()).catch([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore(adapters: PlatformAdapters) {
  return createPersistedStore('preferences', preferencesSchema, adapters);
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

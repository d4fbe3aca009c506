import type { z } from 'zod';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PlatformAdapters } from '../platform/types';

/**
 * Creates a store that is saved under `name`. Every field of `schema` has a
 * `.catch()` default, so an unreadable field never discards the others.
 * A release that changes a field's meaning raises `version` and adds `migrate`.
 */
export function createPersistedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  { storage, crashReporter }: PlatformAdapters,
) {
  return createStore<State>()(
    persist(() => schema.parse({}), {
      name,
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: key => storage.getItem(key),
        setItem: (key, value) =>
          storage
            .setItem(key, value)
            .catch(error => crashReporter.recordError(error)),
        removeItem: key => storage.removeItem(key),
      })),
      merge: (storedState, currentState) =>
        schema.safeParse(storedState).data ?? currentState,
      skipHydration: true,
    }),
  );
}

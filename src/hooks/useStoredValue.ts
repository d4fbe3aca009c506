import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** Declare it as a module constant. */
export interface StoredValue<Value> {
  /** `account` values are cleared at sign-out. */
  scope: 'device' | 'account';
  key: string;
  schema: z.ZodType<Value>;
}

/** Keeps a small JSON value across restarts. The value is undefined when absent or unreadable. */
export function useStoredValue<Value>({
  scope,
  key,
  schema,
}: StoredValue<Value>) {
  const { storedValues } = useRuntime();
  const storedJson = useStore(storedValues, state => state[scope][key]);
  const value = useMemo(
    () => schema.safeParse(storedJson).data,
    [schema, storedJson],
  );
  const setValue = useCallback(
    (newValue: Value | undefined) => {
      storedValues.setState(state => ({
        [scope]: { ...state[scope], [key]: newValue },
      }));
    },
    [storedValues, scope, key],
  );
  return [value, setValue] as const;
}

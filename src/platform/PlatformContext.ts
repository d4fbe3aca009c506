import { createContext, useContext } from 'react';
import type { PlatformAdapters } from './types';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatformAdapters(): PlatformAdapters {
  const adapters = useContext(PlatformContext);
  if (!adapters) {
    throw new Error('usePlatformAdapters requires a PlatformContext provider');
  }
  return adapters;
}

import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

export function useIsForeground(): boolean {
  return useStore(useRuntime().connection, state => state.isForeground);
}

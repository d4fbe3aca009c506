import { useStore } from 'zustand';
import { selectIsOnline } from '../stores/connectionStore';
import { useRuntime } from './useRuntime';

export function useIsOnline(): boolean {
  return useStore(useRuntime().connection, selectIsOnline);
}

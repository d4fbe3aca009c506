import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** Returns the time for rendering, at most 30 seconds old. An event handler reads `clock.now()`. */
export function useNow(): number {
  return useStore(useRuntime().time, state => state.now);
}

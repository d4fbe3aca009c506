import { useStore } from 'zustand';
import type { Session } from '../stores/sessionStore';
import { useRuntime } from './useRuntime';

export function useSession(): Session {
  return useStore(useRuntime().session);
}

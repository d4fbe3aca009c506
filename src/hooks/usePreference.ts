import { useStore } from 'zustand';
import type { Preferences } from '../stores/preferencesStore';
import { useRuntime } from './useRuntime';

export function usePreference<Key extends keyof Preferences>(key: Key) {
  const { preferences } = useRuntime();
  const value = useStore(preferences, state => state[key]);
  const setValue = (newValue: Preferences[Key]) => {
    preferences.setState({ [key]: newValue });
  };
  return [value, setValue] as const;
}

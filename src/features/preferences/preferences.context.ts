import { useStore } from 'zustand';
import { createRequiredContext } from '../../lib/required-context';
import type { Preferences } from './preferences.schema';
import type { PreferencesStore } from './preferences.store';

export const [PreferencesProvider, usePreferencesStore] =
  createRequiredContext<PreferencesStore>('Preferences');

export function usePreference<Key extends keyof Preferences>(
  key: Key
): Preferences[Key] {
  return useStore(usePreferencesStore().store, preferences => preferences[key]);
}

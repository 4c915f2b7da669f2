import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTaskQueue } from '../../lib/task-queue';
import type { KeyValueStorage } from '../../platform/services';
import { preferencesSchema, type Preferences } from './preferences.schema';

const STORAGE_KEY = 'boostscope.preferences.v1';

export interface PreferencesStore {
  store: StoreApi<Preferences>;
  /** Stores `changes`, then applies them. A failed write changes nothing. */
  update(changes: Partial<Preferences>): Promise<void>;
  reset(): Promise<void>;
}

export async function loadPreferences(
  storage: KeyValueStorage
): Promise<PreferencesStore> {
  const storedJson = await storage.getItem(STORAGE_KEY);
  const store = createStore<Preferences>(() =>
    preferencesSchema.parse(JSON.parse(storedJson ?? '{}'))
  );
  const enqueueTask = createTaskQueue();

  return {
    store,
    update: changes =>
      enqueueTask(async () => {
        const preferences = { ...store.getState(), ...changes };
        await storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
        store.setState(preferences);
      }),
    reset: () =>
      enqueueTask(async () => {
        await storage.removeItem(STORAGE_KEY);
        store.setState(preferencesSchema.parse({}));
      })
  };
}

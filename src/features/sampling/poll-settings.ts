import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../lib/subscription';
import type { Pid } from '../pids/pid.types';
import type { Preferences } from '../preferences/preferences.schema';

/** What polling restarts for. */
export interface PollSettings {
  /** The enabled PIDs. */
  pids: readonly Pid[];
  intervalMs: number;
  stMinByte: number;
}

export interface PollSettingsSource {
  /** The identity of the result, and of its `pids`, changes only with its content. */
  getSettings(): PollSettings;
  onChange(listener: () => void): Unsubscribe;
}

export function createPollSettingsSource(
  preferencesStore: StoreApi<Preferences>,
  pidStore: StoreApi<{ pids: readonly Pid[] }>
): PollSettingsSource {
  let settings: PollSettings = { pids: [], intervalMs: 0, stMinByte: 0 };

  function getSettings(): PollSettings {
    const { intervalMs, stMinByte } = preferencesStore.getState();
    const enabledPids = pidStore.getState().pids.filter(pid => pid.enabled);
    const hasSamePids =
      enabledPids.length === settings.pids.length &&
      enabledPids.every((pid, index) => pid === settings.pids[index]);

    if (
      !hasSamePids ||
      intervalMs !== settings.intervalMs ||
      stMinByte !== settings.stMinByte
    ) {
      const pids = hasSamePids ? settings.pids : enabledPids;
      settings = { pids, intervalMs, stMinByte };
    }

    return settings;
  }

  function onChange(listener: () => void): Unsubscribe {
    const initialSettings = getSettings();
    const handleChange = (): void => {
      if (getSettings() !== initialSettings) {
        listener();
      }
    };
    const unsubscribes = [
      preferencesStore.subscribe(handleChange),
      pidStore.subscribe(handleChange)
    ];

    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }

  return { getSettings, onChange };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimeout, Clock } from '../../lib/clock';
import { createEmitter, type Unsubscribe } from '../../lib/subscription';
import { getLimitExcess } from '../gauges/gauge-scale';
import type { Pid } from '../pids/pid.types';

/** An excursion ends once the value has stayed within its limits this long. */
const EXCURSION_HOLD_OFF_MS = 2000;
/** A warning stays listed this long after its last value past a limit. */
const WARNING_DISPLAY_MS = 15_000;
const PUBLISH_INTERVAL_MS = 250;

export interface Warning {
  pid: Pid;
  /** The value furthest past a limit while listed, in the PID's own unit. */
  worstValue: number;
  /** At `worstValue`. NaN when unknown. */
  engineSpeedRpm: number;
  /** True until the excursion ends. */
  isActive: boolean;
  /** True from the user's dismissal until the next excursion. */
  isDismissed: boolean;
}

export interface Warnings {
  /** Oldest first. A worsening value is published four times a second at most. */
  store: StoreApi<{ warnings: readonly Warning[] }>;
  onExcursionStart(listener: () => void): Unsubscribe;
  dismissAll(): void;
}

interface WarningTracker extends Warnings {
  /** Call for each value that is past a limit of `pid`. */
  recordViolation(pid: Pid, value: number, engineSpeedRpm: number): void;
  clear(): void;
}

interface Entry {
  warning: Warning;
  lastViolationMs: number;
}

export function createWarningTracker(clock: Clock): WarningTracker {
  const store: Warnings['store'] = createStore(() => ({
    warnings: [] as readonly Warning[]
  }));
  const excursionStarts = createEmitter();
  const entriesByPid = new Map<Pid, Entry>();
  let cancelPublish: CancelTimeout | null = null;

  function expireEntries(): void {
    const nowMs = clock.getMonotonicMs();

    for (const [pid, entry] of entriesByPid) {
      const ageMs = nowMs - entry.lastViolationMs;

      if (ageMs >= WARNING_DISPLAY_MS) {
        entriesByPid.delete(pid);
      } else if (ageMs >= EXCURSION_HOLD_OFF_MS && entry.warning.isActive) {
        entry.warning = { ...entry.warning, isActive: false };
      }
    }
  }

  function publishWarnings(): void {
    expireEntries();

    const warnings = Array.from(entriesByPid.values(), entry => entry.warning);
    const published = store.getState().warnings;

    cancelPublish?.();
    cancelPublish =
      warnings.length > 0
        ? clock.scheduleTimeout(publishWarnings, PUBLISH_INTERVAL_MS)
        : null;

    if (
      warnings.length !== published.length ||
      warnings.some((warning, index) => warning !== published[index])
    ) {
      store.setState({ warnings });
    }
  }

  function startExcursion(warning: Warning, nowMs: number): void {
    expireEntries();

    const listed = entriesByPid.get(warning.pid)?.warning;
    const isListedWorse =
      listed && !listed.isDismissed && !isWorse(warning.worstValue, listed);

    // Deleting first moves the entry to the end of the map's order.
    entriesByPid.delete(warning.pid);
    entriesByPid.set(warning.pid, {
      warning: isListedWorse ? { ...listed, isActive: true } : warning,
      lastViolationMs: nowMs
    });
    publishWarnings();
    excursionStarts.emit();
  }

  return {
    store,
    onExcursionStart: excursionStarts.subscribe,
    recordViolation(pid, value, engineSpeedRpm) {
      const nowMs = clock.getMonotonicMs();
      const entry = entriesByPid.get(pid);

      if (!entry || nowMs - entry.lastViolationMs >= EXCURSION_HOLD_OFF_MS) {
        startExcursion(
          {
            pid,
            worstValue: value,
            engineSpeedRpm,
            isActive: true,
            isDismissed: false
          },
          nowMs
        );

        return;
      }

      entry.lastViolationMs = nowMs;

      if (isWorse(value, entry.warning)) {
        entry.warning = { ...entry.warning, worstValue: value, engineSpeedRpm };
      }
    },
    dismissAll() {
      for (const entry of entriesByPid.values()) {
        entry.warning = { ...entry.warning, isDismissed: true };
      }

      publishWarnings();
    },
    clear() {
      entriesByPid.clear();
      publishWarnings();
    }
  };
}

function isWorse(value: number, { pid, worstValue }: Warning): boolean {
  return getLimitExcess(pid, value) > getLimitExcess(pid, worstValue);
}

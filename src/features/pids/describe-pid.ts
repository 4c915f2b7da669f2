import { findDependents } from './pid-dependencies';
import type { Pid, PidDefinition } from './pid.types';

/** The columns of a list row after its name: "22 · F40C · rpm · Default|ROUND|0". */
export function describePid(pid: PidDefinition): string {
  return [
    pid.controller === 'transmission' && 'Transmission',
    pid.mode === 'calculated' ? 'Calculated' : pid.mode,
    pid.identifierHex,
    pid.unit,
    // The space lets a long field wrap between its placements.
    pid.tabField.replace(/;\s*/g, '; ')
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Keeps the PIDs whose row contains every word of `query`. */
export function searchPids(pids: readonly Pid[], query: string): Pid[] {
  const words = query.toLowerCase().match(/\S+/g) ?? [];

  return pids.filter(pid => {
    const text =
      `${pid.name} ${pid.variable} ${describePid(pid)}`.toLowerCase();

    return words.every(word => text.includes(word));
  });
}

/** Returns the enabled PIDs that stay unread because an input is disabled. */
export function findPidsWithDisabledInput(pids: readonly Pid[]): Set<Pid> {
  const disabledVariables = pids
    .filter(pid => !pid.enabled)
    .map(pid => pid.variable);

  return new Set(
    findDependents(pids, disabledVariables).filter(pid => pid.enabled)
  );
}

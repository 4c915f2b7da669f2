import { filterByQuery } from '../../lib/search';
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
  return filterByQuery(
    pids,
    query,
    pid => `${pid.name} ${pid.variable} ${describePid(pid)}`
  );
}

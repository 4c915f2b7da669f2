import { parsePidFile } from '../../../../src/features/pids/csv/pid-file';
import { planImport } from '../../../../src/features/pids/csv/plan-import';

export function importText(text, options = {}) {
  return planImport(parsePidFile(text), { listedPids: [], ...options });
}

export function getSkipReasons(plan) {
  return plan.skippedRows.map(row => row.reason);
}

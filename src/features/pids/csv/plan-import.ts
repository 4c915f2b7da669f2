import { UserError } from '../../../lib/errors';
import type { Controller } from '../../../protocol/controller';
import {
  MAX_ENABLED_MODE_3E_COUNT,
  MAX_PID_COUNT,
  MAX_PRIORITY_COUNT
} from '../pid-limits';
import {
  countEnabledMode3e,
  countPriority,
  findPidListError
} from '../pid-list-rules';
import type { PidDefinition } from '../pid.types';
import { getAddedRows } from './added-rows';
import { assignVariables } from './assign-variables';
import { convertRows } from './convert-rows';
import type { ImportPlan, ImportRow } from './import.types';
import { linkExpressions } from './link-expressions';
import { getColumnKey, getColumns } from './pid-columns';
import type { PidFile } from './pid-file';
import {
  skipListedPids,
  skipRepeatedRows,
  skipUsedVariables
} from './skip-duplicates';

export interface ImportOptions {
  /** The list that the file is added to. */
  listedPids: readonly PidDefinition[];
  /** The controller of a community list, which has no column for it. */
  controller?: Controller;
  /** Whether a variable in use is replaced by a free one or skips its row. */
  renamesUsedVariables?: boolean;
}

/**
 * Works out what importing `file` would add, skip and adjust, and writes
 * nothing. Throws a `UserError` when the file is ambiguous or exceeds a limit.
 */
export function planImport(
  file: PidFile,
  {
    listedPids,
    controller = 'engine',
    renamesUsedVariables = file.format === 'community'
  }: ImportOptions
): ImportPlan {
  const rows = convertRows(file, controller);
  const isCommunity = file.format === 'community';

  if (isCommunity) {
    skipRepeatedRows(rows);
  }

  checkRowCount(rows);
  skipListedPids(rows, listedPids);

  if (!renamesUsedVariables) {
    skipUsedVariables(rows, listedPids);
  }

  assignVariables(rows, listedPids);
  // A community list's aliases never refer to the variables of `listedPids`.
  linkExpressions(
    rows,
    listedPids,
    isCommunity ? [] : listedPids.map(pid => pid.variable)
  );
  applyRequestLimits(rows, listedPids);

  const plan = summarizeRows(file, rows);
  const listError = findPidListError([...listedPids, ...plan.definitions]);

  if (listError) {
    throw new UserError(listError.message);
  }

  return plan;
}

function checkRowCount(rows: readonly ImportRow[]): void {
  const rowCount = getAddedRows(rows).length;

  if (rowCount > MAX_PID_COUNT) {
    throw new UserError(
      `A list holds at most ${MAX_PID_COUNT} PIDs. This file has ${rowCount}.`
    );
  }
}

/** A row past a request limit is still added, without the flag that breaks it. */
function applyRequestLimits(
  rows: readonly ImportRow[],
  listedPids: readonly PidDefinition[]
): void {
  const pids = [...listedPids];

  for (const { definition, adjustments } of getAddedRows(rows)) {
    const { controller } = definition;
    pids.push(definition);

    if (countEnabledMode3e(pids) > MAX_ENABLED_MODE_3E_COUNT) {
      definition.enabled = false;
      adjustments.push(
        `Added as disabled: at most ${MAX_ENABLED_MODE_3E_COUNT} mode 3E PIDs can be enabled.`
      );
    }

    if (countPriority(pids, controller) > MAX_PRIORITY_COUNT[controller]) {
      definition.isPriority = false;
      adjustments.push(
        `Added without priority: at most ${MAX_PRIORITY_COUNT[controller]} ${controller} PIDs can have it.`
      );
    }
  }
}

function summarizeRows(file: PidFile, rows: readonly ImportRow[]): ImportPlan {
  const addedRows = getAddedRows(rows);
  const knownKeys = getColumns(file.format).map(getColumnKey);

  return {
    definitions: addedRows.map(row => row.definition),
    skippedRows: rows.flatMap(({ lineNumber, name, skipReason }) =>
      skipReason === null ? [] : [{ lineNumber, name, reason: skipReason }]
    ),
    adjustments: addedRows.flatMap(({ lineNumber, name, adjustments }) =>
      adjustments.map(description => ({ lineNumber, name, description }))
    ),
    ignoredColumns: file.headerCells.filter(
      cell => cell !== '' && !knownKeys.includes(getColumnKey(cell))
    )
  };
}

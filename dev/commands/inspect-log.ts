import Sqlite from 'better-sqlite3';
import { openDatabase } from '../../src/db/database';
import { analyzeLog } from '../../src/features/analysis/analyze-log';
import { importLog } from '../../src/features/logs/csv/import-log';
import { openLogRepository } from '../../src/features/logs/log.repository';
import { systemClock } from '../../src/lib/clock';
import type { InputFile } from '../../src/platform/services';
import { createNodeSqlConnection } from '../node/sqlite-connection';
import { runInspectCommand } from './run-inspect-command';

/** Imports `file` into a temporary database and reports its analysis. */
async function inspectLog(file: InputFile): Promise<object> {
  const repository = await openLogRepository(
    await openDatabase(createNodeSqlConnection(new Sqlite(':memory:')))
  );
  const { summary, notices } = await importLog(file, {
    repository,
    clock: systemClock,
    signal: new AbortController().signal,
    onProgress: () => undefined
  });
  const session = await repository.getSession(summary.id);
  const columns = await repository.openColumns(summary.id);
  const { pulls, noPullsReason } = await analyzeLog(columns, {}, 'metric');

  return {
    rowCount: summary.rowCount,
    durationMs: summary.durationMs,
    calibration: session?.calibration?.fileName ?? null,
    notices,
    channels: columns.channels.map(({ name, unit }) => ({ name, unit })),
    pulls: pulls.map(
      ({ startMs, endMs, gear, startRpm, endRpm, findings }) => ({
        startMs,
        endMs,
        gear,
        startRpm,
        endRpm,
        findings: findings.map(
          ({ check, severity, title, detail, timeMs }) => ({
            check,
            severity,
            title,
            detail,
            timeMs
          })
        )
      })
    ),
    noPullsReason
  };
}

void runInspectCommand('inspect:log', inspectLog);

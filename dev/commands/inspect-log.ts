import Sqlite from 'better-sqlite3';
import { resolve } from 'node:path';
import { openDatabase } from '../../src/db/database';
import { analyzeLog } from '../../src/features/analysis/analyze-log';
import { importLog } from '../../src/features/logs/csv/import-log';
import { openLogRepository } from '../../src/features/logs/log.repository';
import { systemClock } from '../../src/lib/clock';
import { getErrorMessage } from '../../src/lib/errors';
import { openInputFile } from '../node/input-file';
import { createNodeSqlConnection } from '../node/sqlite-connection';

/** Imports the file into a temporary database and prints its analysis as JSON. */
async function inspectLog(path: string | undefined): Promise<void> {
  if (path === undefined) {
    throw new Error('Usage: npm run -s inspect:log -- FILE');
  }

  const repository = await openLogRepository(
    await openDatabase(createNodeSqlConnection(new Sqlite(':memory:')))
  );
  // npm runs a script in the package's directory; INIT_CWD is the caller's.
  const file = openInputFile(resolve(process.env.INIT_CWD ?? '.', path));
  const { summary, notices } = await importLog(file, {
    repository,
    clock: systemClock,
    signal: new AbortController().signal,
    onProgress: () => undefined
  });
  const session = await repository.getSession(summary.id);
  const columns = await repository.openColumns(summary.id);
  const { pulls } = await analyzeLog(columns, {}, 'metric');

  const report = {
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
    )
  };

  console.log(JSON.stringify(report, null, 2));
}

inspectLog(process.argv[2]).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});

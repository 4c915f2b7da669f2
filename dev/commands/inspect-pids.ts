import { readPidFile } from '../../src/features/pids/csv/pid-file';
import { planImport } from '../../src/features/pids/csv/plan-import';
import type { InputFile } from '../../src/platform/services';
import { runInspectCommand } from './run-inspect-command';

/** Reports what importing `file` into an empty list would do. */
async function inspectPids(file: InputFile): Promise<object> {
  const { definitions, ...summary } = planImport(await readPidFile(file), {
    listedPids: []
  });
  const pids = definitions.map((definition, sortIndex) => ({
    ...definition,
    sortIndex
  }));

  return { pids, ...summary };
}

void runInspectCommand('inspect:pids', inspectPids);

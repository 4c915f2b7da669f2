import { resolve } from 'node:path';
import { readPidFile } from '../../src/features/pids/csv/pid-file';
import { planImport } from '../../src/features/pids/csv/plan-import';
import { getErrorMessage } from '../../src/lib/errors';
import { openInputFile } from '../node/input-file';

/** Prints, as JSON, what importing the file into an empty list would do. */
async function inspectPids(path: string | undefined): Promise<void> {
  if (path === undefined) {
    throw new Error('Usage: npm run -s inspect:pids -- FILE');
  }

  // npm runs a script in the package's directory; INIT_CWD is the caller's.
  const file = openInputFile(resolve(process.env.INIT_CWD ?? '.', path));
  const { definitions, ...summary } = planImport(await readPidFile(file), {
    listedPids: []
  });
  const pids = definitions.map((definition, sortIndex) => ({
    ...definition,
    sortIndex
  }));

  console.log(JSON.stringify({ pids, ...summary }, null, 2));
}

inspectPids(process.argv[2]).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});

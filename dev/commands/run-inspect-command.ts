import { resolve } from 'node:path';
import { getErrorMessage } from '../../src/lib/errors';
import type { InputFile } from '../../src/platform/services';
import { openInputFile } from '../node/input-file';

/**
 * Prints the report on the file named in the arguments as JSON. A failure goes
 * to standard error, with exit code 1.
 */
export async function runInspectCommand(
  scriptName: string,
  createReport: (file: InputFile) => Promise<object>
): Promise<void> {
  const paths = process.argv.slice(2);

  try {
    if (paths.length !== 1) {
      throw new Error(`Usage: npm run -s ${scriptName} -- FILE`);
    }

    // npm runs a script in the package's directory; INIT_CWD is the caller's.
    const file = openInputFile(resolve(process.env.INIT_CWD ?? '.', paths[0]));

    console.log(JSON.stringify(await createReport(file), null, 2));
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}

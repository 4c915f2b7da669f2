import { createRequiredContext } from '../../lib/required-context';

export const [DataResetProvider, useDataReset] =
  createRequiredContext<() => Promise<void>>('DataReset');

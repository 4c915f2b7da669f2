import { createRequiredContext } from '../../lib/required-context';
import type { LiveValues } from './live-values';

export const [LiveValuesProvider, useLiveValues] =
  createRequiredContext<LiveValues>('LiveValues');

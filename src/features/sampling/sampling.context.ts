import { createRequiredContext } from '../../lib/required-context';
import type { SampleSource } from './sampling.types';

export const [SampleSourceProvider, useSampleSource] =
  createRequiredContext<SampleSource>('SampleSource');

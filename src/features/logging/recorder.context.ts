import { createRequiredContext } from '../../lib/required-context';
import type { Recorder } from './recorder.types';

export const [RecorderProvider, useRecorder] =
  createRequiredContext<Recorder>('Recorder');

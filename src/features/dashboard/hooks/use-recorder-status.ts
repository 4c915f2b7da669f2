import { useStore } from 'zustand';
import { formatElapsedTime } from '../../../lib/format';
import { useRecorder } from '../../logging/recorder.context';
import type { RecorderStatus } from '../../logging/recorder.types';

/** `label` is "Log · Off", "Armed" or "Logging · 0:07". */
export function useRecorderStatus(): { status: RecorderStatus; label: string } {
  const { store } = useRecorder();
  const status = useStore(store, state => state.status);
  const elapsedMs = useStore(store, state => state.elapsedMs);
  const labels = {
    off: 'Log · Off',
    armed: 'Armed',
    logging: `Logging · ${formatElapsedTime(elapsedMs)}`
  };

  return { status, label: labels[status] };
}

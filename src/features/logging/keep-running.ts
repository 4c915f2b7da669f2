import type { Unsubscribe } from '../../lib/subscription';
import type { Services } from '../../platform/services';
import type { Recorder } from './recorder.types';

const BACKGROUND_FAILURE_MESSAGE =
  'This phone refused background logging. Keep Boostscope open while you log.';

/** Holds the wake lock and the background service while Log is Armed or Logging. */
export function keepRunningWhileArmed(
  recorder: Recorder,
  { display, background }: Pick<Services, 'display' | 'background'>
): void {
  let releaseWakeLock: Unsubscribe | null = null;

  recorder.store.subscribe(({ status }) => {
    if (status !== 'off' && releaseWakeLock === null) {
      releaseWakeLock = display.acquireWakeLock();
      background
        .start()
        .catch(() =>
          recorder.store.setState({ errorMessage: BACKGROUND_FAILURE_MESSAGE })
        );
    } else if (status === 'off' && releaseWakeLock !== null) {
      releaseWakeLock();
      releaseWakeLock = null;
      void background.stop();
    }
  });
}

import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../lib/clock';
import type { FileService } from '../../platform/services';
import { onLinkDown, type Connection } from '../connection/connection.types';
import type { LogRepository } from '../logs/log.repository';
import { MAX_LOG_ROW_COUNT } from '../logs/log.types';
import type { PidList } from '../pids/pid-list';
import type { PreferencesStore } from '../preferences/preferences.store';
import type { Sample, SampleSource } from '../sampling/sampling.types';
import { parseTrigger } from '../trigger/trigger';
import type {
  Recorder,
  RecorderState,
  SessionEndCause
} from './recorder.types';
import { Recording } from './recording';
import { snapshotChannel } from './snapshot-channel';
import { createTriggerEvaluator } from './trigger-evaluator';

const MIN_FREE_BYTE_COUNT = 50 * 1024 * 1024;
const WRITE_FAILURE_MESSAGE =
  'The log could not be written. Earlier rows are kept. Free some storage and try again.';

interface RecorderOptions {
  samples: SampleSource;
  connection: Connection;
  pidList: PidList;
  preferences: PreferencesStore;
  logs: LogRepository;
  files: FileService;
  clock: Clock;
}

/** The Off / Armed / Logging state machine. Samples drive every transition into Logging. */
export function createRecorder({
  samples,
  connection,
  pidList,
  preferences,
  logs,
  files,
  clock
}: RecorderOptions): Recorder {
  const store = createStore<RecorderState>(() => ({
    status: 'off',
    elapsedMs: 0,
    isTriggerMet: null,
    lastSession: null,
    errorMessage: null
  }));
  const evaluateTrigger = createTriggerEvaluator();
  let preRollSamples: Sample[] = [];
  let recording: Recording | null = null;
  let triggerFailedAtMs: number | null = null;
  let pendingSessionEnds: Promise<unknown> = Promise.resolve();

  /** Returns why logging cannot run, in the user's words. */
  function findArmError(): string | null {
    const { pids } = pidList.store.getState();
    const trigger = parseTrigger(preferences.store.getState().equation, pids);

    if (!pids.some(pid => pid.enabled)) {
      return 'There is nothing to log. Add or turn on a PID first.';
    }

    if (!trigger.isValid) {
      return `Fix the trigger first. ${trigger.errorMessage}`;
    }

    return files.getFreeByteCount() < MIN_FREE_BYTE_COUNT
      ? 'Less than 50 MB of storage is free. Delete some logs or files first.'
      : null;
  }

  function turnOffWithError(
    endCause: SessionEndCause,
    errorMessage: string
  ): void {
    endSession(endCause, 'off');
    store.setState({ status: 'off', errorMessage });
  }

  function startSession(sample: Sample): void {
    const armError = findArmError();

    if (armError !== null) {
      store.setState({ status: 'off', errorMessage: armError });

      return;
    }

    const firstSamples = [...preRollSamples, sample];
    const originTimestampMs = firstSamples[0].timestampMs;
    const startedAtMs =
      clock.getEpochMs() - (sample.timestampMs - originTimestampMs);
    const newRecording = new Recording({
      logs,
      clock,
      originTimestampMs,
      session: {
        name: null,
        source: 'recorded',
        startedAt: new Date(startedAtMs).toISOString(),
        channels: sample.pids.map(snapshotChannel),
        equation: preferences.store.getState().equation,
        calibration: connection.store.getState().calibration
      },
      onWriteFailure: () =>
        turnOffWithError('writeFailed', WRITE_FAILURE_MESSAGE)
    });

    firstSamples.forEach(firstSample => newRecording.appendSample(firstSample));
    recording = newRecording;
    preRollSamples = [];
    triggerFailedAtMs = null;
    store.setState({ status: 'logging', elapsedMs: 0 });
  }

  function endSession(
    endCause: SessionEndCause,
    nextStatus: 'off' | 'armed'
  ): void {
    if (recording === null) {
      return;
    }

    const isInterrupted = endCause === 'linkLost' || endCause === 'writeFailed';
    const sessionEnd = recording
      .finish(isInterrupted ? 'interrupted' : 'complete')
      .then(({ sessionId, isEveryRowStored }) => {
        store.setState({
          lastSession: {
            id: sessionId,
            endCause: isEveryRowStored ? endCause : 'writeFailed'
          }
        });

        if (!isEveryRowStored) {
          store.setState({ errorMessage: WRITE_FAILURE_MESSAGE });
        }
      });

    pendingSessionEnds = Promise.all([pendingSessionEnds, sessionEnd]).then(
      () => undefined
    );
    recording = null;
    store.setState({ status: nextStatus, elapsedMs: 0 });
  }

  function hasStopDelayPassed(sample: Sample, isTriggerMet: boolean): boolean {
    const { stopMode, stopDelayMs } = preferences.store.getState();

    if (isTriggerMet || stopMode === 'manual') {
      triggerFailedAtMs = null;

      return false;
    }

    triggerFailedAtMs ??= sample.timestampMs;

    return sample.timestampMs - triggerFailedAtMs >= stopDelayMs;
  }

  function recordSample(activeRecording: Recording, sample: Sample): void {
    activeRecording.appendSample(sample);
    const elapsedMs = Math.floor(activeRecording.durationMs / 1000) * 1000;

    if (activeRecording.rowCount >= MAX_LOG_ROW_COUNT) {
      endSession('rowLimit', 'armed');
    } else if (elapsedMs !== store.getState().elapsedMs) {
      store.setState({ elapsedMs });
    }
  }

  function handleSample(sample: Sample): void {
    const { equation, preRollRows } = preferences.store.getState();
    const isTriggerMet = evaluateTrigger(equation, sample);

    if (isTriggerMet !== store.getState().isTriggerMet) {
      store.setState({ isTriggerMet });
    }

    if (recording && hasStopDelayPassed(sample, isTriggerMet)) {
      endSession('triggerFalse', 'armed');
    }

    if (recording) {
      recordSample(recording, sample);
    } else if (isTriggerMet && store.getState().status === 'armed') {
      startSession(sample);
    } else {
      preRollSamples.push(sample);
      preRollSamples.splice(0, preRollSamples.length - preRollRows);
    }
  }

  function resetSampleSequence(endCause: SessionEndCause): void {
    endSession(endCause, 'armed');
    preRollSamples = [];
    store.setState({ isTriggerMet: null });
  }

  function handlePidListChange(): void {
    resetSampleSequence('pidListChanged');
    const armError =
      store.getState().status === 'armed' ? findArmError() : null;

    if (armError !== null) {
      store.setState({ status: 'off', errorMessage: armError });
    }
  }

  async function stop(): Promise<void> {
    endSession('user', 'off');
    store.setState({ status: 'off' });
    await pendingSessionEnds;
  }

  samples.onSample(handleSample);
  pidList.store.subscribe(handlePidListChange);
  connection.onUserDisconnect(() => void stop());
  onLinkDown(connection.store, () => resetSampleSequence('linkLost'));

  return {
    store,
    stop,
    arm() {
      if (store.getState().status === 'off') {
        const errorMessage = findArmError();
        store.setState({
          status: errorMessage === null ? 'armed' : 'off',
          errorMessage
        });
      }
    },
    dismissError: () => store.setState({ errorMessage: null })
  };
}

import { createRecorder } from '../../../src/features/logging/recorder';
import { createEmitter } from '../../../src/lib/subscription';
import { createPidDefinition } from '../../support/pid-factory';
import { startRuntime } from '../../support/start-runtime';

/** Arms a recorder that is fed directly, on a clock whose timeouts never fire. */
async function armRecorder() {
  const { runtime, clock, readLog } = await startRuntime({
    pids: [createPidDefinition()]
  });
  const samples = createEmitter();
  const { pids } = runtime.pidList.store.getState();
  const recorder = createRecorder({
    ...runtime,
    samples: { onSample: samples.subscribe },
    files: runtime.services.files,
    clock: { ...clock, scheduleTimeout: () => () => {} }
  });

  async function emitSamples(sampleCount) {
    for (let index = 0; index < sampleCount; index++) {
      samples.emit({
        timestampMs: index * 20,
        pids,
        values: Float64Array.of(index)
      });
    }

    await clock.advance(0);
  }

  recorder.arm();

  return {
    recorder,
    emitSamples,
    readLog,
    getSummaries: () => runtime.logs.store.getState().summaries
  };
}

it('stores rows although no timeout fires', async () => {
  const { emitSamples, getSummaries } = await armRecorder();

  await emitSamples(101);

  expect(getSummaries()[0].rowCount).toBe(101);
});

it('completes a log at 200,000 rows and continues in a new one', async () => {
  const { recorder, emitSamples, getSummaries, readLog } = await armRecorder();

  await emitSamples(200_002);
  await recorder.stop();
  const [nextLog, fullLog] = getSummaries().toSorted(
    (first, second) => first.rowCount - second.rowCount
  );

  expect(fullLog).toMatchObject({ rowCount: 200_000, state: 'complete' });
  expect((await readLog(nextLog.id)).valuesByName['Engine Speed']).toEqual([
    200_000, 200_001
  ]);
});

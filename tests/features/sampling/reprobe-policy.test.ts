import { createVirtualClock } from '../../../dev/simulator/virtual-clock';
import { createReprobePolicy } from '../../../src/features/sampling/reprobe-policy';

/** Returns the seconds at which a probe is allowed, checking once a second. */
function getProbeSeconds({
  need,
  hasValues = true,
  recordingSeconds = 0,
  statusAfterLog = 'off',
  durationSeconds
}) {
  const clock = createVirtualClock();
  const shouldReprobe = createReprobePolicy(clock, () =>
    clock.getMonotonicMs() < recordingSeconds * 1000
      ? 'logging'
      : statusAfterLog
  );

  return [...Array(durationSeconds).keys()].filter(() => {
    const isProbeDue = shouldReprobe(need, hasValues);
    clock.skip(1000);

    return isProbeDue;
  });
}

test('a fault that persists is probed less and less often', () => {
  expect(getProbeSeconds({ need: 'required', durationSeconds: 40 })).toEqual([
    0, 2, 5, 10, 19, 36
  ]);
});

test('periodic probes double their spacing', () => {
  expect(getProbeSeconds({ need: 'periodic', durationSeconds: 200 })).toEqual([
    10, 30, 70, 150
  ]);
});

test.each([
  [true, [10]],
  [false, [10, 30, 70]]
])(
  'while Armed with hasValues %s, periodic probes run at %j s',
  (hasValues, expectedSeconds) => {
    expect(
      getProbeSeconds({
        need: 'periodic',
        hasValues,
        statusAfterLog: 'armed',
        durationSeconds: 100
      })
    ).toEqual(expectedSeconds);
  }
);

test.each(['periodic', 'optional'])(
  'the %s probe waits until after the log and a gear change',
  need => {
    expect(
      getProbeSeconds({ need, recordingSeconds: 60, durationSeconds: 63 })
    ).toEqual([62]);
  }
);

test('a required probe waits at most 10 s for a log', () => {
  expect(
    getProbeSeconds({
      need: 'required',
      recordingSeconds: 60,
      durationSeconds: 12
    })
  ).toEqual([10]);
});

test('a log without values is not waited for', () => {
  expect(
    getProbeSeconds({
      need: 'required',
      hasValues: false,
      recordingSeconds: 60,
      durationSeconds: 1
    })
  ).toEqual([0]);
});

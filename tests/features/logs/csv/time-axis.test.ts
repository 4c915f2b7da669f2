import * as fc from 'fast-check';
import { buildTimeAxis } from '../../../../src/features/logs/csv/time-axis';

/** Rounds as a 32-bit float of seconds does after 26 days. */
const quantizeTime = timeMs => Math.fround(2_250_000 + timeMs / 1000) * 1000;

test('uneven times without a repeat are kept', () => {
  expect(buildTimeAxis([5000, 5044, 5080, 5300], true)).toEqual({
    timesMs: Float64Array.of(0, 44, 80, 300),
    isTimeRebuilt: false
  });
});

test('rebuilding keeps a pause where it was', () => {
  const trueTimesMs = Array.from(
    { length: 400 },
    (_, index) => index * 40 + (index >= 150 ? 60_000 : 0)
  );

  const { timesMs } = buildTimeAxis(trueTimesMs.map(quantizeTime), true);

  expect(
    Math.max(
      ...timesMs.map((timeMs, index) => Math.abs(timeMs - trueTimesMs[index]))
    )
  ).toBeLessThan(250);
});

test('any rebuilt axis strictly increases from 0 to the same duration', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(0, 0, 0, 200, 300, 9000), {
        maxLength: 200,
        size: 'max'
      }),
      stepsMs => {
        let sumMs = 7000;
        const loggedTimesMs = [0, ...stepsMs, 250, 0].map(
          stepMs => (sumMs += stepMs)
        );

        const { timesMs } = buildTimeAxis(loggedTimesMs, true);

        expect([timesMs[0], timesMs.at(-1)]).toEqual([0, sumMs - 7000]);
        expect(
          timesMs.every(
            (timeMs, index) => index === 0 || timeMs > timesMs[index - 1]
          )
        ).toBe(true);
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});

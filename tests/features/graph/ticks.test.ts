import * as fc from 'fast-check';
import { createRoundTicks } from '../../../src/features/graph/ticks';

function getLabels(min, max, minStep = 0, maxStepCount = 5) {
  return createRoundTicks({ min, max }, maxStepCount, minStep).map(
    tick => tick.label
  );
}

test.each([
  [2400, 6900, ['3000', '4000', '5000', '6000']],
  [-3.7, 0.3, ['-3', '-2', '-1', '0']],
  [0.78, 1.02, ['0.80', '0.85', '0.90', '0.95', '1.00']],
  [-0.3, 0.3, ['-0.2', '0.0', '0.2']]
])('labels %d to %d with round values', (min, max, expectedLabels) => {
  expect(getLabels(min, max)).toEqual(expectedLabels);
});

test('never steps by less than minStep', () => {
  expect(getLabels(1.8, 4.2, 1)).toEqual(['2', '3', '4']);
});

test('gives two to six distinct labels for any interval', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -1e7, max: 1e7, noNaN: true }),
      fc.double({ min: 1e-3, max: 1e7, noNaN: true }),
      fc.integer({ min: 1, max: 5 }),
      (min, span, maxStepCount) => {
        const labels = getLabels(min, min + span, 0, maxStepCount);

        expect(labels.length).toBeGreaterThanOrEqual(2);
        expect(labels.length).toBeLessThanOrEqual(6);
        expect(new Set(labels).size).toBe(labels.length);
      }
    ),
    { seed: 1 }
  );
});

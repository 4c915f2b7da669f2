import { readTraceValue } from '../../../src/features/graph/trace';
import { createTestTrace } from './chart-fixtures';

test('reads the nearest stored value instead of interpolating', () => {
  const trace = createTestTrace([10, 20]);

  expect([40, 60].map(x => readTraceValue(trace, x))).toEqual([10, 20]);
});

test('reads an isolated sample at its own x', () => {
  expect(readTraceValue(createTestTrace([NaN, 7, NaN]), 100)).toBe(7);
});

test.each([
  ['at an unread sample', createTestTrace([1, NaN, 3]), 100],
  ['before the first sample', createTestTrace([1, 2]), -10],
  ['after the last sample', createTestTrace([1, 2]), 110],
  ['inside a long step', createTestTrace([1, 2], [0, 5000]), 100],
  ['without samples', createTestTrace([]), 0]
])('reads NaN %s', (_, trace, x) => {
  expect(readTraceValue(trace, x)).toBeNaN();
});

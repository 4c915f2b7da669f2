import {
  createTimeAxis,
  getMaxTimeStepMs
} from '../../../src/features/graph/time-axis';
import { createTimes } from './chart-fixtures';

function getLabels(durationMs, min = 0, max = durationMs) {
  return createTimeAxis(Float64Array.of(0, durationMs))
    .createTicks({ min, max }, 5)
    .map(tick => tick.label);
}

test('labels a short axis in seconds', () => {
  expect(getLabels(9000)).toEqual(['0 s', '2 s', '4 s', '6 s', '8 s']);
});

test('labels a long axis in minutes and seconds', () => {
  expect(getLabels(130_000)).toEqual(['0:00', '0:30', '1:00', '1:30', '2:00']);
});

test('adds decimals to the labels of a narrow viewport', () => {
  expect(getLabels(130_000, 59_200, 60_600)).toEqual([
    '0:59.5',
    '1:00.0',
    '1:00.5'
  ]);
});

test('carries a rounded second into the minutes', () => {
  const axis = createTimeAxis(Float64Array.of(0, 130_000));

  expect(axis.formatValue(119_999)).toBe('2:00.00');
});

test.each([[[]], [[0]]])('has a domain for the times %j', timesMs => {
  expect(createTimeAxis(Float64Array.from(timesMs)).domain).toEqual({
    min: 0,
    max: 200
  });
});

test.each([
  ['rows every 20 ms', createTimes(10_000, 20), 1000],
  ['rows every second', createTimes(100, 1000), 5000],
  ['a long pause', Float64Array.of(0, 40, 80, 60_000), 1000]
])('derives the longest joined step from %s', (_, timesMs, expectedStepMs) => {
  expect(getMaxTimeStepMs(timesMs)).toBe(expectedStepMs);
});

import { createPidCalculator } from '../../../src/features/pids/calculate-pids';
import { createPidDefinition, createVariable } from '../../support/pid-factory';

const createRead = (variable, expression = null) =>
  createPidDefinition({ variable, expression });
const createCalculated = (variable, expression) =>
  createPidDefinition({ variable, mode: 'calculated', expression });

function calculateRow(pids, decodedValues) {
  const values = Float64Array.from(decodedValues);
  createPidCalculator(pids)(values);

  return Array.from(values);
}

it('follows references to later PIDs', () => {
  const pids = [
    createCalculated('c', 'b * 2'),
    createCalculated('b', 'a + 1'),
    createRead('a')
  ];

  expect(calculateRow(pids, [NaN, NaN, 4])).toEqual([10, 5, 4]);
});

it('gives dependents the final value of a PID that is read', () => {
  const pids = [createCalculated('b', 'a + 1'), createRead('a', 'x * x')];

  expect(calculateRow(pids, [NaN, 3])).toEqual([10, 9]);
});

it('takes x as a variable only in a calculated PID', () => {
  const pids = [
    createRead('x'),
    createRead('a', 'x ^ 2'),
    createCalculated('b', 'x ^ 2')
  ];

  expect(calculateRow(pids, [5, 3, NaN])).toEqual([5, 9, 25]);
});

it.each(['a * 0', 'a ^ 0', '1 ^ a', 'min(a, 1)', 'max(1, a)'])(
  'leaves %s unread while a is unread',
  expression => {
    const pids = [createRead('a'), createCalculated('b', expression)];

    expect(calculateRow(pids, [NaN, 0])).toEqual([NaN, NaN]);
  }
);

it('leaves a division by zero unread', () => {
  const pids = [createRead('a'), createCalculated('b', '1 / a')];

  expect(calculateRow(pids, [0, 0])).toEqual([0, NaN]);
});

it('does not pass off the raw value when an input is disabled', () => {
  expect(calculateRow([createRead('a', 'x - b')], [7])).toEqual([NaN]);
});

it('leaves a cycle unread and calculates the rest', () => {
  const pids = [
    createCalculated('a', 'b'),
    createCalculated('b', 'a'),
    createCalculated('c', '2')
  ];

  expect(calculateRow(pids, [1, 1, 1])).toEqual([NaN, NaN, 2]);
});

it('calculates a chain as long as the list limit', () => {
  const pids = Array.from({ length: 500 }, (_, index) =>
    createCalculated(
      createVariable(index),
      index === 499 ? '1' : `${createVariable(index + 1)} + 1`
    )
  );

  expect(calculateRow(pids, Array(500).fill(NaN))[0]).toBe(500);
});

import { createPidCalculator } from '../../../src/features/pids/calculate-pids';
import { createPidDefinition, createVariable } from '../../support/pid-factory';

const createReadPid = (variable, expression = null) =>
  createPidDefinition({ variable, expression });
const createCalculatedPid = (variable, expression) =>
  createPidDefinition({ variable, mode: 'calculated', expression });

function calculateRow(pids, decodedValues) {
  const values = Float64Array.from(decodedValues);
  createPidCalculator(pids)(values);

  return Array.from(values);
}

it('follows references to later PIDs', () => {
  const pids = [
    createCalculatedPid('c', 'b * 2'),
    createCalculatedPid('b', 'a + 1'),
    createReadPid('a')
  ];

  expect(calculateRow(pids, [NaN, NaN, 4])).toEqual([10, 5, 4]);
});

it('gives dependents the final value of a PID that is read', () => {
  const pids = [createCalculatedPid('b', 'a + 1'), createReadPid('a', 'x * x')];

  expect(calculateRow(pids, [NaN, 3])).toEqual([10, 9]);
});

it('takes x as a variable only in a calculated PID', () => {
  const pids = [
    createReadPid('x'),
    createReadPid('a', 'x ^ 2'),
    createCalculatedPid('b', 'x ^ 2')
  ];

  expect(calculateRow(pids, [5, 3, NaN])).toEqual([5, 9, 25]);
});

it.each(['a * 0', 'a ^ 0', '1 ^ a', 'min(a, 1)', 'max(1, a)'])(
  'leaves %s unread while a is unread',
  expression => {
    const pids = [createReadPid('a'), createCalculatedPid('b', expression)];

    expect(calculateRow(pids, [NaN, 0])).toEqual([NaN, NaN]);
  }
);

it('leaves a division by zero unread', () => {
  const pids = [createReadPid('a'), createCalculatedPid('b', '1 / a')];

  expect(calculateRow(pids, [0, 0])).toEqual([0, NaN]);
});

it('does not return the raw value when an input is disabled', () => {
  expect(calculateRow([createReadPid('a', 'x - b')], [7])).toEqual([NaN]);
});

it('leaves a cycle unread and calculates the rest', () => {
  const pids = [
    createCalculatedPid('a', 'b'),
    createCalculatedPid('b', 'a'),
    createCalculatedPid('c', '2')
  ];

  expect(calculateRow(pids, [1, 1, 1])).toEqual([NaN, NaN, 2]);
});

it('calculates a chain as long as the list limit', () => {
  const pids = Array.from({ length: 500 }, (_, index) =>
    createCalculatedPid(
      createVariable(index),
      index === 499 ? '1' : `${createVariable(index + 1)} + 1`
    )
  );

  expect(calculateRow(pids, Array(500).fill(NaN))[0]).toBe(500);
});

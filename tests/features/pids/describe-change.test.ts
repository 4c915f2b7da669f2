import {
  describeDeletion,
  describeDisabling,
  describeRenaming
} from '../../../src/features/pids/describe-change';
import { createPid, createVariable } from '../../support/pid-factory';

const MANIFOLD = createPid({ name: 'Manifold', variable: 'm' });
const BOOST = createPid({
  name: 'Boost',
  variable: 'b',
  mode: 'calculated',
  expression: 'm - 100'
});
const pids = [MANIFOLD, BOOST];

it('warns of a trigger that uses a dependent of the deleted PID', () => {
  expect(describeDeletion([MANIFOLD], { pids, equation: 'b>1' })).toBe(
    'Boost is calculated from it and will be deleted too. The logging trigger uses Boost, so no log will start until you change it. Saved logs keep their values.'
  );
});

it('does not warn of a dependent that is disabled along with its input', () => {
  expect(describeDisabling(pids, { pids, equation: '' })).toBe('');
});

it('does not warn of a dependent that is disabled already', () => {
  const consumers = {
    pids: [MANIFOLD, { ...BOOST, enabled: false }],
    equation: ''
  };

  expect(describeDisabling([MANIFOLD], consumers)).toBe('');
});

it('counts the dependents that it does not name', () => {
  const dependents = Array.from({ length: 9 }, (_, index) => ({
    ...BOOST,
    name: `P${index}`,
    variable: createVariable(index)
  }));

  expect(
    describeDisabling([MANIFOLD], { pids: dependents, equation: '' })
  ).toBe(
    'P0, P1, P2, P3 and 5 others are calculated from it and will have no value.'
  );
});

it('names where a variable will be renamed', () => {
  expect(describeRenaming(MANIFOLD, 'map', { pids, equation: 'm>1' })).toBe(
    '“m” will be replaced by “map” in the logging trigger and Boost.'
  );
});

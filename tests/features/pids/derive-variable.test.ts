import { deriveVariable } from '../../../src/features/pids/derive-variable';

it.each([
  ['Engine Speed', 'es'],
  ['IAT', 'iat'],
  ['Knock Cyl 2', 'kcb'],
  ['X', 'xa'],
  ['油温', 'a']
])('abbreviates %s to %s', (label, expected) => {
  expect(deriveVariable(label, new Set())).toBe(expected);
});

it('finds distinct variables for a full list of equal names', () => {
  const variables = new Set();

  for (let index = 0; index < 500; index++) {
    variables.add(deriveVariable('Boost', variables));
  }

  expect([...variables].filter(text => /^[a-z]{1,3}$/.test(text))).toHaveLength(
    500
  );
});

import { filterByQuery } from '../../src/lib/search';

const NAMES = ['Knock Cyl 1', 'Knock Cyl 2', 'Boost'];

it.each([
  ['ignores letter case', 'bOOST', ['Boost']],
  ['requires every word, in any order', '2 knock', ['Knock Cyl 2']],
  ['keeps every item for a blank query', '  ', NAMES]
])('%s', (_title, query, expectedNames) => {
  expect(filterByQuery(NAMES, query, name => name)).toEqual(expectedNames);
});

import {
  findFocusedPullIndex,
  getPullViewport
} from '../../../src/features/review/pull-viewport';

const pulls = [
  { startMs: 2000, endMs: 10_000 },
  { startMs: 12_000, endMs: 20_000 }
];

test.each([
  ['the viewport of a pull', getPullViewport(pulls[1]), 1],
  ['a viewport inside a pull', { min: 3000, max: 4000 }, 0],
  ['a viewport over two pulls', { min: 5000, max: 15_000 }, null]
])('finds the focused pull of %s', (_, viewport, expectedIndex) => {
  expect(findFocusedPullIndex(pulls, viewport)).toBe(expectedIndex);
});

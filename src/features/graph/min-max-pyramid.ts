import type { Interval } from './interval';

const BLOCK_SHIFT = 2;
const BLOCK_SIZE = 1 << BLOCK_SHIFT;
const BLOCK_MASK = BLOCK_SIZE - 1;

interface PyramidLevel {
  minima: Float64Array;
  maxima: Float64Array;
}

/**
 * Level 0 is the data. Each entry of a later level summarizes `BLOCK_SIZE`
 * entries of the level before, so a range query takes logarithmic time.
 */
export type MinMaxPyramid = readonly PyramidLevel[];

// Every comparison with NaN is false, which is how the loops below skip it.

function summarizeLevel({ minima, maxima }: PyramidLevel): PyramidLevel {
  const blockCount = Math.floor(minima.length / BLOCK_SIZE);
  const blockMinima = new Float64Array(blockCount);
  const blockMaxima = new Float64Array(blockCount);

  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const endIndex = (blockIndex + 1) * BLOCK_SIZE;
    let min = Infinity;
    let max = -Infinity;

    for (let index = endIndex - BLOCK_SIZE; index < endIndex; index++) {
      min = minima[index] < min ? minima[index] : min;
      max = maxima[index] > max ? maxima[index] : max;
    }

    blockMinima[blockIndex] = min;
    blockMaxima[blockIndex] = max;
  }

  return { minima: blockMinima, maxima: blockMaxima };
}

export function createMinMaxPyramid(values: Float64Array): MinMaxPyramid {
  let level: PyramidLevel = { minima: values, maxima: values };
  const levels = [level];

  while (level.minima.length >= BLOCK_SIZE) {
    level = summarizeLevel(level);
    levels.push(level);
  }

  return levels;
}

/**
 * Returns the extent of the values from `startIndex` up to but excluding
 * `endIndex`, or null when all of them are NaN.
 */
export function queryExtent(
  pyramid: MinMaxPyramid,
  startIndex: number,
  endIndex: number
): Interval | null {
  let min = Infinity;
  let max = -Infinity;
  let low = startIndex;
  let high = endIndex;

  for (let levelIndex = 0; low < high; levelIndex++) {
    const { minima, maxima } = pyramid[levelIndex];

    // Consume each end until it is aligned to a block of the next level.
    for (; low < high && low & BLOCK_MASK; low++) {
      if (minima[low] < min) {
        min = minima[low];
      }
      if (maxima[low] > max) {
        max = maxima[low];
      }
    }

    while (low < high && high & BLOCK_MASK) {
      high--;
      if (minima[high] < min) {
        min = minima[high];
      }
      if (maxima[high] > max) {
        max = maxima[high];
      }
    }

    low >>= BLOCK_SHIFT;
    high >>= BLOCK_SHIFT;
  }

  return min <= max ? { min, max } : null;
}

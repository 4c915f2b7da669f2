import * as fc from 'fast-check';
import {
  decimateTrace,
  findColumnBoundaries
} from '../../../src/features/graph/decimate-trace';
import { createTestTrace } from './chart-fixtures';

function decimateRange(trace, min, max, columnCount = 300) {
  const viewport = { min, max };

  return decimateTrace(
    trace,
    viewport,
    findColumnBoundaries(trace.xValues, viewport, columnCount)
  );
}

function getYValues(polylines) {
  return polylines.map(polyline => polyline.map(point => point.y));
}

test('keeps every sample when there are more columns than samples', () => {
  expect(decimateRange(createTestTrace([1, 3, 2]), 0, 200)).toEqual([
    [
      { x: 0, y: 1 },
      { x: 100, y: 3 },
      { x: 200, y: 2 }
    ]
  ]);
});

test.each([20_000_000, 13_000_000, 12_345_800])(
  'shows a one-sample spike among 200,000 in a viewport that ends at %d',
  max => {
    const yValues = new Float64Array(200_000);
    yValues[123_457] = -3.4;

    const [polyline] = getYValues(
      decimateRange(createTestTrace(yValues), 0, max)
    );

    expect(Math.min(...polyline)).toBe(-3.4);
  }
);

test('emits at most two points per column', () => {
  const yValues = Array.from({ length: 50_000 }, (_, index) => index % 7);

  expect(decimateRange(createTestTrace(yValues), 0, 5e6).flat()).toHaveLength(
    600
  );
});

test('keeps the minimum and maximum of every column', () => {
  const valueArbitrary = fc.oneof(
    { arbitrary: fc.integer(), weight: 5 },
    { arbitrary: fc.constant(NaN), weight: 1 }
  );

  fc.assert(
    fc.property(
      fc.array(valueArbitrary, { minLength: 200, maxLength: 200 }),
      yValues => {
        const points = decimateRange(
          createTestTrace(yValues),
          0,
          20_000,
          20
        ).flat();

        for (let column = 0; column < 20; column++) {
          const expected = yValues
            .slice(column * 10, column * 10 + 10)
            .filter(value => !Number.isNaN(value));
          const actual = points
            .filter(point => Math.floor(point.x / 1000) === column)
            .map(point => point.y);

          expect(Math.min(...actual)).toBe(Math.min(...expected));
          expect(Math.max(...actual)).toBe(Math.max(...expected));
        }
      }
    ),
    { seed: 1, numRuns: 30 }
  );
});

test('leaves a gap over unread samples', () => {
  const trace = createTestTrace([1, 2, NaN, NaN, 5, 6]);

  expect(getYValues(decimateRange(trace, 0, 500))).toEqual([
    [1, 2],
    [5, 6]
  ]);
});

test('leaves a gap over a step longer than maxXStep', () => {
  const trace = createTestTrace([1, 2, 3, 4], [0, 100, 5000, 5100]);

  expect(getYValues(decimateRange(trace, 0, 5100))).toEqual([
    [1, 2],
    [3, 4]
  ]);
});

test('keeps a sample between two gaps as a single point', () => {
  expect(decimateRange(createTestTrace([NaN, 7, NaN]), 0, 200)).toEqual([
    [{ x: 100, y: 7 }]
  ]);
});

test('continues the line to both edges of the viewport', () => {
  expect(decimateRange(createTestTrace([0, 10, 30]), 50, 150)).toEqual([
    [
      { x: 50, y: 5 },
      { x: 100, y: 10 },
      { x: 150, y: 20 }
    ]
  ]);
});

test('draws the line through a viewport that lies between two samples', () => {
  expect(getYValues(decimateRange(createTestTrace([0, 100]), 25, 75))).toEqual([
    [25, 75]
  ]);
});

test('draws nothing for a trace without a read value', () => {
  expect(decimateRange(createTestTrace([NaN, NaN, NaN]), 0, 200)).toEqual([]);
});

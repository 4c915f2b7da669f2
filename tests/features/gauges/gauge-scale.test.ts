import {
  getFillSpan,
  getLimitExcess,
  getPeakFraction,
  getWarningSpans
} from '../../../src/features/gauges/gauge-scale';
import { createPidDefinition } from '../../support/pid-factory';

function createChannel(rangeMin, rangeMax, limits = {}) {
  return createPidDefinition({ rangeMin, rangeMax, ...limits });
}

describe('getFillSpan', () => {
  it.each([
    ['grows up from zero inside the range', -1, 3, 1, 0.25, 0.5],
    ['grows down from zero inside the range', -1, 3, -0.5, 0.125, 0.25],
    ['grows down from zero at the end of the range', -4, 0, -1, 0.75, 1],
    ['grows from rangeMin when zero is outside the range', 40, 140, 90, 0, 0.5],
    ['grows from rangeMin on a reversed range', 0, -5, -4, 0, 0.8],
    ['stops at the end of the range', 0, 100, 250, 0, 1],
    ['stops at the start of the range', 40, 140, -10, 0, 0],
    ['is empty on an empty range', 5, 5, 7, 0, 0]
  ])('%s', (_title, rangeMin, rangeMax, value, start, end) => {
    expect(getFillSpan({ rangeMin, rangeMax }, value)).toEqual({
      start: expect.closeTo(start),
      end: expect.closeTo(end)
    });
  });
});

describe('getPeakFraction', () => {
  it.each([
    [
      'marks the highest boost, even after a deeper vacuum',
      -1,
      3,
      -0.9,
      0.2,
      0.3
    ],
    ['marks the lowest knock on a reversed range', 0, -5, -4, 0, 0.8],
    ['marks the lowest knock on a negative range', -5, 0, -4, 0, 0.2],
    [
      'marks the extreme further from zero on a symmetric range',
      -20,
      20,
      -10,
      5,
      0.25
    ]
  ])('%s', (_title, rangeMin, rangeMax, min, max, expectedFraction) => {
    expect(
      getPeakFraction({ rangeMin, rangeMax }, { value: 0, min, max })
    ).toBeCloseTo(expectedFraction);
  });
});

describe('getWarningSpans', () => {
  it('covers the range past each limit', () => {
    expect(
      getWarningSpans(createChannel(0, 100, { warnMin: 10, warnMax: 80 }))
    ).toEqual([
      { start: 0, end: 0.1 },
      { start: 0.8, end: 1 }
    ]);
  });

  it('puts a lower limit at the far end of a reversed range', () => {
    expect(getWarningSpans(createChannel(0, -5, { warnMin: -4 }))).toEqual([
      { start: 0.8, end: 1 }
    ]);
  });

  it('omits limits outside the range', () => {
    expect(
      getWarningSpans(createChannel(0, 100, { warnMin: -1000, warnMax: 1000 }))
    ).toEqual([]);
  });
});

describe('getLimitExcess', () => {
  it.each([
    [12, 2],
    [10, 0],
    [-2, 0],
    [-5, 3],
    [NaN, 0]
  ])(
    'gives %d an excess of %d over the limits -2 and 10',
    (value, expectedExcess) => {
      expect(getLimitExcess({ warnMin: -2, warnMax: 10 }, value)).toBe(
        expectedExcess
      );
    }
  );
});

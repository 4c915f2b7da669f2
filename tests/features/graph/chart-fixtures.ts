import { createTimeAxis } from '../../../src/features/graph/time-axis';
import { createTrace } from '../../../src/features/graph/trace';

export function createTimes(rowCount, stepMs = 100) {
  return Float64Array.from({ length: rowCount }, (_, index) => index * stepMs);
}

export function createTestTrace(
  yValues,
  xValues = createTimes(yValues.length)
) {
  return createTrace({
    xValues: Float64Array.from(xValues),
    yValues: Float64Array.from(yValues),
    maxXStep: 1000
  });
}

/** Creates a chart of one lane with a value every 100 ms. */
export function createTestModel(yValues, overrides = {}) {
  const trace = createTestTrace(yValues);

  return {
    xAxis: createTimeAxis(trace.xValues),
    bands: [],
    lanes: [
      {
        key: 'boost',
        title: null,
        unit: 'bar',
        decimalPlaces: 2,
        series: [
          {
            name: 'Boost',
            label: 'Boost',
            appearance: { colorIndex: 0 },
            trace
          }
        ]
      }
    ],
    ...overrides
  };
}

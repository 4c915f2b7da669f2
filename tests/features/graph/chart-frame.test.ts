import { computeChartFrame } from '../../../src/features/graph/chart-frame';
import {
  computeChartLayout,
  MAX_LANE_COUNT
} from '../../../src/features/graph/chart-layout';
import { createTestModel } from './chart-fixtures';

const SIZE = { width: 340, preferredHeight: 400, fontScale: 1 };

function computeFrame(model, viewport = model.xAxis.domain) {
  const layout = computeChartLayout(model.lanes, SIZE);
  const frame = computeChartFrame(model, viewport, layout);

  return { layout, frame, lane: frame.lanes[0] };
}

test('draws a value at the height of its tick', () => {
  const { lane } = computeFrame(createTestModel([0, 1, 2]));
  const tick = lane.yTicks.find(({ label }) => label === '1.0');

  expect(lane.seriesPolylines[0][0][1].y).toBeCloseTo(tick.position);
});

test('draws a sample above the tick of its time', () => {
  const { frame, lane } = computeFrame(createTestModel([0, 1, 2]));
  const tick = frame.xTicks.find(({ label }) => label === '0.10 s');

  expect(lane.seriesPolylines[0][0][1].x).toBeCloseTo(tick.position);
});

test('fits the y axis to the visible values', () => {
  const model = createTestModel([0, 1, 2, 3, 900]);
  const { lane } = computeFrame(model, { min: 0, max: 300 });

  expect(lane.yTicks.map(tick => tick.label)).toEqual(['0', '1', '2', '3']);
});

test('centres a constant channel on a labelled scale', () => {
  const { layout, lane } = computeFrame(createTestModel([1.5, 1.5, 1.5]));
  const { plotTop, plotHeight } = layout.lanes[0];

  expect(lane.yTicks.map(tick => tick.label)).toEqual(['1.49', '1.50', '1.51']);
  expect(lane.seriesPolylines[0][0][0].y).toBeCloseTo(plotTop + plotHeight / 2);
});

test('draws a single sample as one point', () => {
  const { layout, lane } = computeFrame(createTestModel([1.5]));

  expect(lane.seriesPolylines).toEqual([
    [[{ x: layout.plotLeft, y: expect.any(Number) }]]
  ]);
});

test('draws an empty lane for a channel that was never read', () => {
  expect(computeFrame(createTestModel([NaN, NaN])).lane).toEqual({
    yDomain: null,
    yTicks: [],
    seriesPolylines: [[]]
  });
});

test('clips bands to the viewport', () => {
  const bands = [
    { min: 0, max: 50 },
    { min: 200, max: 400 }
  ];
  const model = createTestModel([0, 1, 2, 3, 4], { bands });
  const { layout, frame } = computeFrame(model, { min: 100, max: 300 });

  expect(frame.bands).toEqual([
    { min: layout.plotLeft + layout.plotWidth / 2, max: SIZE.width }
  ]);
});

test('keeps the most lanes within a 4,096-pixel texture on a 3x screen', () => {
  const lanes = Array(MAX_LANE_COUNT).fill(createTestModel([0]).lanes[0]);
  const { height } = computeChartLayout(lanes, { ...SIZE, fontScale: 1.3 });

  expect(height * 3).toBeLessThan(4096);
});

import { createChartController } from '../../../src/features/graph/chart-controller';
import { createTimeAxis } from '../../../src/features/graph/time-axis';
import { createTimes } from './chart-fixtures';

let controller;

const getViewport = () => controller.store.getState().viewport;
const getCursorX = () => controller.store.getState().cursorX;

beforeEach(() => {
  controller = createChartController(createTimeAxis(createTimes(101)));
});

test('keeps the anchor in position while zooming', () => {
  controller.zoomView(2, 0.2);

  expect(getViewport()).toEqual({ min: 1000, max: 6000 });
});

test('zooms around the cursor by default', () => {
  controller.moveCursor(8000);
  controller.zoomView(2);

  expect(getViewport()).toEqual({ min: 4000, max: 9000 });
});

test('stops zooming in at the minimum span', () => {
  controller.zoomView(1000, 0.5);
  controller.zoomView(2, 0);

  expect(getViewport()).toEqual({ min: 4900, max: 5100 });
});

test('stops zooming out at the domain', () => {
  controller.zoomView(2, 1);
  controller.zoomView(0.1, 0);

  expect(getViewport()).toEqual({ min: 0, max: 10_000 });
});

test.each([0, NaN, Infinity])('ignores a scale of %d', scale => {
  controller.zoomView(scale, 0.5);

  expect(getViewport()).toEqual({ min: 0, max: 10_000 });
});

test('keeps the span when a pan reaches the end of the domain', () => {
  controller.showInterval({ min: 6000, max: 8000 });
  controller.panView(5);

  expect(getViewport()).toEqual({ min: 8000, max: 10_000 });
});

test('snaps the cursor to the nearest stop', () => {
  controller.moveCursor(1260);

  expect(getCursorX()).toBe(1300);
});

test.each([
  [{ min: 7010, max: 8000 }, 7100],
  [{ min: 1000, max: 1990 }, 1900]
])('keeps the cursor inside the viewport %j', (viewport, expectedX) => {
  controller.showInterval(viewport);

  expect(getCursorX()).toBe(expectedX);
});

test('steps the cursor by a fiftieth of a wide viewport', () => {
  controller.stepCursor(-1);

  expect(getCursorX()).toBe(4800);
});

test('steps the cursor by one stop and follows it out of the viewport', () => {
  controller.showInterval({ min: 1000, max: 1500 }, 1500);
  controller.stepCursor(1);

  expect(controller.store.getState()).toEqual({
    viewport: { min: 1100, max: 1600 },
    cursorX: 1600
  });
});

test('stops the cursor at the last stop', () => {
  controller.moveCursor(10_000);
  controller.stepCursor(1);

  expect(getCursorX()).toBe(10_000);
});

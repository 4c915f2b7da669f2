import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { playSelectionHaptic } from '../../../lib/haptics';
import type { ChartController } from '../chart-controller';
import {
  getPlotFraction,
  projectX,
  unprojectX,
  type ChartLayout
} from '../chart-layout';
import { createHorizontalPan } from '../horizontal-pan';

/** The cursor plays one haptic per this many points of travel. */
const HAPTIC_SPACING = 14;
const MAX_TAP_DISTANCE = 10;
/** Two quick taps further apart than this only move the cursor. */
const MAX_DOUBLE_TAP_DISTANCE = 32;

function scrubCursor(
  controller: ChartController,
  layout: ChartLayout,
  position: number
): void {
  const { viewport, cursorX: previousX } = controller.store.getState();
  controller.moveCursor(unprojectX(position, viewport, layout));

  const [previousStep, step] = [
    previousX,
    controller.store.getState().cursorX
  ].map(x => Math.floor(projectX(x, viewport, layout) / HAPTIC_SPACING));

  if (step !== previousStep) {
    playSelectionHaptic();
  }
}

/**
 * One finger moves the cursor, two fingers zoom and pan, and a double tap resets.
 * The callbacks run on the JavaScript thread, where the samples are.
 */
function createPlotGesture(
  controller: ChartController,
  layout: ChartLayout
): ComposedGesture {
  const scrub = createHorizontalPan()
    .withTestId('chart-scrub')
    .onUpdate(({ x }) => scrubCursor(controller, layout, x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('chart-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x }) => scrubCursor(controller, layout, x));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('chart-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(() => controller.resetZoom());
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('chart-pinch')
    .onChange(({ scaleChange, focalX }) =>
      controller.zoomView(scaleChange, getPlotFraction(focalX, layout))
    );
  // Activates on the first movement, before a scroll view can take the touches.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('chart-pan')
    .minPointers(2)
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX }) => controller.panView(-changeX / layout.plotWidth));

  // A drag that activates cancels the taps.
  return Gesture.Race(
    Gesture.Simultaneous(scrub, pinch, pan),
    Gesture.Simultaneous(tap, doubleTap)
  );
}

export function usePlotGesture(
  controller: ChartController,
  layout: ChartLayout
): ComposedGesture {
  return useMemo(
    () => createPlotGesture(controller, layout),
    [controller, layout]
  );
}

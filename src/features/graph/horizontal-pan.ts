import { Gesture, type PanGesture } from 'react-native-gesture-handler';

// Below the platforms' scroll thresholds: 8 points on Android and 10 on iOS.
const ACTIVATION_OFFSET_X = 5;
const FAILURE_OFFSET_Y = 8;

/** A one-finger drag that leaves vertical drags to the enclosing scroll view. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
    .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y]);
}

/** Reanimated's `clamp`, for modules that must not import React Native. */
export function clampNumber(value: number, min: number, max: number): number {
  'worklet';

  return Math.min(Math.max(value, min), max);
}

import { FadeIn, FadeInDown } from 'react-native-reanimated';

// Reanimated skips each of these when the system asks for reduced motion.

/** Moves a control's thumb or indicator. */
export const CONTROL_SPRING = { mass: 1, stiffness: 340, damping: 32 };

/** Settles a surface after a drag. */
export const SETTLE_SPRING = {
  mass: 1,
  stiffness: 260,
  damping: 28,
  overshootClamping: true
};

export const FADE_ENTRANCE = FadeIn.duration(150);
export const RISE_ENTRANCE = FadeInDown.duration(180);

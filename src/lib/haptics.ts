import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync
} from 'expo-haptics';
import { ignoreRejection } from './errors';

// A phone without a haptic engine rejects the call; the visible change remains.

/** A choice changed: a toggle, a segment, a step of the graph cursor. */
export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreRejection);
}

/** A long press or a drag took effect. */
export function playImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreRejection);
}

/** A gauge passed its limit. */
export function playWarningHaptic(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(ignoreRejection);
}

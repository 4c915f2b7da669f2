import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { nanoid } from 'nanoid/non-secure';
import { ignoreRejection } from '../../lib/errors';
import type { DisplayService, Orientation } from '../services';

const ORIENTATION_LOCKS: Record<Orientation, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  any: OrientationLock.DEFAULT
};

// On Android these calls reject while no activity is visible, and then there
// is no screen to rotate or keep on.
export const displayService: DisplayService = {
  lockOrientation: orientation =>
    lockAsync(ORIENTATION_LOCKS[orientation]).catch(ignoreRejection),
  acquireWakeLock() {
    const tag = nanoid();
    activateKeepAwakeAsync(tag).catch(ignoreRejection);

    return () => void deactivateKeepAwake(tag).catch(ignoreRejection);
  }
};

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';

import type {HapticKind, Haptics, ScreenLock} from '../device/feedback';

const HAPTIC_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  // The system's selection tick cannot be felt through gloves.
  selection: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  triggerHaptic: kind => trigger(HAPTIC_TYPES[kind]),
};

export function createScreenLock(): ScreenLock {
  // The native flag is a boolean, so only the last release may clear it.
  const locks = new Set<symbol>();
  return {
    keepAwake() {
      const lock = Symbol();
      locks.add(lock);
      activateKeepAwake();
      return () => {
        locks.delete(lock);
        if (locks.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}

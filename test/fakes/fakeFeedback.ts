import type {
  HapticKind,
  Haptics,
  ScreenLock,
} from '../../services/device/feedback';

export function createFakeHaptics() {
  const triggeredKinds: HapticKind[] = [];
  const haptics: Haptics = {
    triggerHaptic(kind) {
      triggeredKinds.push(kind);
    },
  };
  return {...haptics, triggeredKinds};
}

export function createFakeScreenLock() {
  const locks = new Set<symbol>();
  const screenLock: ScreenLock = {
    keepAwake() {
      const lock = Symbol('screenLock');
      locks.add(lock);
      return () => {
        locks.delete(lock);
      };
    },
  };
  return {...screenLock, getIsAwake: () => locks.size > 0};
}

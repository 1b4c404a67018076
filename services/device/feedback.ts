import type {Unsubscribe} from './subscription';

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  triggerHaptic(kind: HapticKind): void;
}

export interface ScreenLock {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
}

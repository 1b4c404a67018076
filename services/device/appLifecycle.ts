import type {Unsubscribe} from './subscription';

export interface AppLifecycle {
  /** Reports each move to the foreground (true) or background (false). */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

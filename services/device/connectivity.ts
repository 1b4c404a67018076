import type {Unsubscribe} from './subscription';

export interface Connectivity {
  /** Reports the current state once it is known, then every change. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

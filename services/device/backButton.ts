import type {Unsubscribe} from './subscription';

/** Android's back button or back gesture. */
export interface BackButton {
  /** Sends each press to the newest listener only, instead of the navigator. */
  interceptPress(listener: () => void): Unsubscribe;
}

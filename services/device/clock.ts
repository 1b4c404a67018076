export type CancelTimer = () => void;

export interface Clock {
  /** The phone's time in Unix milliseconds. */
  getTimeMs(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

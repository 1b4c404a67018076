import type {Clock} from '../../services/device/clock';

type Timer = {dueTimeMs: number; callback: () => void};

export const DEFAULT_START_TIME_MS = Date.parse('2026-07-01T10:00:00Z');

/** Resolves after all promise chains that need no timer have settled. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export function createManualClock(startTimeMs = DEFAULT_START_TIME_MS) {
  const timers = new Set<Timer>();
  let timeMs = startTimeMs;

  function findNextTimer(endTimeMs: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueTimeMs <= endTimeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  const clock: Clock = {
    getTimeMs: () => timeMs,
    setTimer(callback, delayMs) {
      const timer = {dueTimeMs: timeMs + delayMs, callback};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
  };

  return {
    ...clock,
    /** Runs due timers in order, and flushes promises before and after each. */
    async advanceTime(durationMs: number) {
      const endTimeMs = timeMs + durationMs;
      await flushPromises();
      let timer = findNextTimer(endTimeMs);
      while (timer) {
        timers.delete(timer);
        timeMs = Math.max(timeMs, timer.dueTimeMs);
        timer.callback();
        await flushPromises();
        timer = findNextTimer(endTimeMs);
      }
      timeMs = endTimeMs;
    },
    /** Changes the wall clock. Pending timers keep their remaining delay. */
    setTimeMs(newTimeMs: number) {
      timers.forEach(timer => {
        timer.dueTimeMs += newTimeMs - timeMs;
      });
      timeMs = newTimeMs;
    },
    getTimerCount: () => timers.size,
  };
}

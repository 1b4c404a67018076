import {useEffect, useReducer} from 'react';

import {useServices} from '../ServicesContext';

/** Returns the phone's own time in Unix milliseconds, and renders again every `intervalMs`. */
export function useDeviceTime(intervalMs: number): number {
  const {clock} = useServices().device;
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () => clock.setTimer(countTick, intervalMs),
    [clock, intervalMs, tickCount],
  );
  return clock.getTimeMs();
}

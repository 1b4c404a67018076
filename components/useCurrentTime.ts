import {useEffect, useReducer} from 'react';

import {useServices} from './ServicesContext';

/** Returns the server-corrected time in Unix milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const {device, serverClock} = useServices();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () => device.clock.setTimer(countTick, intervalMs),
    [device, intervalMs, tickCount],
  );
  return serverClock.getTimeMs();
}

import {useEffect, useReducer} from 'react';

import type {Weld} from '../../models/api';
import {getCoolingEndMs} from '../../models/weld';
import {useServices} from '../ServicesContext';

/** The end of cooling in Unix milliseconds while the weld cools, and null afterwards. */
export function useCoolingEnd(weld: Weld): number | null {
  const {device, serverClock} = useServices();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const endMs = getCoolingEndMs(weld);
  const isCooling = endMs !== null && endMs > serverClock.getTimeMs();

  useEffect(() => {
    if (isCooling) {
      return device.clock.setTimer(countTick, endMs - serverClock.getTimeMs());
    }
  }, [device, serverClock, endMs, isCooling, tickCount]);
  return isCooling ? endMs : null;
}

import {useServices} from '../ServicesContext';
import {useDeviceTime} from './useDeviceTime';

/** Like `useDeviceTime`, but corrected by the offset to the server's clock. */
export function useCurrentTime(intervalMs: number): number {
  useDeviceTime(intervalMs);
  return useServices().serverClock.getTimeMs();
}

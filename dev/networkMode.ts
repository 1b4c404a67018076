import type {Clock} from '../services/device/clock';

const SLOW_RESPONSE_MS = 3_000;
const STALL_CHECK_INTERVAL_MS = 100;

/** `stalled` holds requests until the mode changes. `refusing` answers them with 503. */
export type NetworkMode =
  | 'online'
  | 'slow'
  | 'stalled'
  | 'offline'
  | 'refusing';

/** Resolves when the simulated network lets a request proceed. */
export async function waitForNetwork(getMode: () => NetworkMode, clock: Clock) {
  const waitForTimer = (delayMs: number) =>
    new Promise<void>(resolve => clock.setTimer(resolve, delayMs));

  while (getMode() === 'stalled') {
    await waitForTimer(STALL_CHECK_INTERVAL_MS);
  }
  if (getMode() === 'slow') {
    await waitForTimer(SLOW_RESPONSE_MS);
  }
}

import {z} from 'zod';

import type {Device} from './device/Device';
import {parseJson} from './parseJson';

const STORAGE_KEY = 'serverClock';
// The Date header has a resolution of one second and arrives with latency.
const TOLERANCE_MS = 5_000;

const storedOffsetSchema = z.object({
  version: z.literal(1),
  offsetMs: z.number(),
});

export interface ServerClock {
  /** The phone's time plus the last known offset of the server's. */
  getTimeMs(): number;
  recordServerTime(serverTimeMs: number): void;
  restoreOffset(): Promise<void>;
}

export function createServerClock({
  clock,
  crashReporter,
  storage,
}: Pick<Device, 'clock' | 'crashReporter' | 'storage'>): ServerClock {
  let offsetMs = 0;

  return {
    getTimeMs: () => clock.getTimeMs() + offsetMs,
    recordServerTime(serverTimeMs) {
      const measuredOffsetMs = serverTimeMs - clock.getTimeMs();
      if (Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        storage
          .setItem(STORAGE_KEY, JSON.stringify({version: 1, offsetMs}))
          .catch(() => crashReporter.reportFailure('storage', 'clock_write'));
      }
    },
    async restoreOffset() {
      try {
        const text = await storage.getItem(STORAGE_KEY);
        offsetMs = parseJson(text, storedOffsetSchema)?.offsetMs ?? 0;
      } catch {
        crashReporter.reportFailure('storage', 'clock_read');
      }
    },
  };
}

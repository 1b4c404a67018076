import type {Weld} from './api';
import {toCalendarDate} from './calendar';
import type {Position} from './geo';

export type Outcome = Weld['result'] | 'invalid';

export const COUNTED_OUTCOMES = ['ok', 'failed', 'invalid'] as const;
export type CountedOutcome = (typeof COUNTED_OUTCOMES)[number];
export type OutcomeCounts = Record<`${CountedOutcome}Count`, number>;

type OutcomeFields = Pick<Weld, 'result'> & Partial<Pick<Weld, 'status'>>;

export const MAX_GOOD_ACCURACY_M = 25;

/** An invalidation overrides the unit's result. */
export function getOutcome({result, status}: OutcomeFields): Outcome {
  return status === 'invalid' ? 'invalid' : result;
}

/** Aborted welds count and filter as failed. */
export function toCountedOutcome(outcome: Outcome): CountedOutcome {
  return outcome === 'aborted' ? 'failed' : outcome;
}

export function getCountedOutcome(weld: OutcomeFields): CountedOutcome {
  return toCountedOutcome(getOutcome(weld));
}

export function isPositionInaccurate(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > MAX_GOOD_ACCURACY_M;
}

export function getPosition({
  lat,
  lng,
}: Pick<Weld, 'lat' | 'lng'>): Position | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** Cooling starts when the fusion ends. Null if the unit sent no cooling time. */
export function getCoolingEndMs({
  startedAt,
  durationS,
  coolingTimeS,
}: Pick<Weld, 'startedAt' | 'durationS' | 'coolingTimeS'>): number | null {
  return coolingTimeS === null
    ? null
    : Date.parse(startedAt) + (durationS + coolingTimeS) * 1000;
}

/**
 * Responses and live events arrive in any order. Photos and an invalidation are
 * never taken back, so a copy that lacks them is the older one.
 */
export function isOlderCopy(weld: Weld, other: Weld): boolean {
  return (
    weld.receivedPhotoCount < other.receivedPhotoCount ||
    (weld.status === 'valid' && other.status === 'invalid')
  );
}

export function sumCounts(counts: OutcomeCounts): number {
  return counts.okCount + counts.failedCount + counts.invalidCount;
}

/** The ok share of the valid welds, rounded down so that a failure never shows as 100%. */
export function getOkRate({
  okCount,
  failedCount,
}: OutcomeCounts): number | null {
  const validCount = okCount + failedCount;
  return validCount === 0
    ? null
    : Math.floor((okCount * 1000) / validCount) / 1000;
}

// Lists sort and date hundreds of unchanged welds for each live event and each upload.
const startTimesMs = new WeakMap<Weld, number>();
const startDates = new WeakMap<Weld, string>();

export function getStartMs(weld: Weld): number {
  const startMs = startTimesMs.get(weld) ?? Date.parse(weld.startedAt);
  startTimesMs.set(weld, startMs);
  return startMs;
}

/** The `yyyy-MM-dd` day of `weld`. `timeZone` must be that of its project. */
export function getStartDate(weld: Weld, timeZone: string): string {
  const date =
    startDates.get(weld) ?? toCalendarDate(getStartMs(weld), timeZone);
  startDates.set(weld, date);
  return date;
}

/** The rules that decide which GPS fix marks the joint. */
import type {LocationFix} from '../services/device/location';
import type {Draft, DraftPosition} from './draft';
import {MAX_GOOD_ACCURACY_M} from './weld';

export const POSITION_TIMEOUT_MS = 30_000;
/** How long after the scan or the weld the user is assumed to be at the joint. */
export const PRESENCE_WINDOW_MS = 5 * 60_000;
const MAX_FIX_AGE_MS = 10_000;

export type PositionSearch = {startedAtMs: number; isRetry: boolean};

type FixContext = {
  /** The draft's own weld is running. */
  isWelding: boolean;
  search: PositionSearch | null;
};

export function hasGoodPosition({position}: Draft): boolean {
  return position !== null && position.accuracyM <= MAX_GOOD_ACCURACY_M;
}

/**
 * Returns null for a stale or impossible fix. A fix is stamped with either the
 * phone's time or satellite time, which differ when the phone's clock is wrong.
 */
export function validateFix(
  {lat, lng, accuracyM, timestampMs}: LocationFix,
  phoneTimeMs: number,
  serverTimeMs: number,
): DraftPosition | null {
  const ageMs = [phoneTimeMs, serverTimeMs]
    .map(timeMs => timeMs - timestampMs)
    .find(candidateMs => Math.abs(candidateMs) <= MAX_FIX_AGE_MS);
  const isPossible =
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    (lat !== 0 || lng !== 0) &&
    Number.isFinite(accuracyM) &&
    accuracyM >= 0;
  if (ageMs === undefined || !isPossible) {
    return null;
  }
  return {lat, lng, accuracyM, measuredAtMs: phoneTimeMs - Math.max(ageMs, 0)};
}

function keepMoreAccurate(draft: Draft, fix: DraftPosition): Draft {
  return draft.position && draft.position.accuracyM <= fix.accuracyM
    ? draft
    : {...draft, position: fix};
}

function applySearchFix(
  draft: Draft,
  fix: DraftPosition,
  {isRetry, startedAtMs}: PositionSearch,
): Draft {
  if (
    draft.step !== 'position' ||
    (isRetry && fix.measuredAtMs < startedAtMs)
  ) {
    return draft;
  }
  if (fix.accuracyM <= MAX_GOOD_ACCURACY_M) {
    return {...draft, position: fix, isPositionFrozen: true, step: 'photos'};
  }
  // A retry says that the earlier position is wrong, however accurate it was.
  const isSuperseded =
    isRetry &&
    draft.position !== null &&
    draft.position.measuredAtMs < startedAtMs;
  return isSuperseded
    ? {...draft, position: fix}
    : keepMoreAccurate(draft, fix);
}

export function applyFix(
  draft: Draft,
  fix: DraftPosition,
  {isWelding, search}: FixContext,
): Draft {
  if (!draft.barcode) {
    return draft;
  }
  if (search) {
    return applySearchFix(draft, fix, search);
  }
  const sinceScanMs = fix.measuredAtMs - draft.barcode.scannedAtMs;
  if (draft.isPositionFrozen || draft.record || sinceScanMs < 0) {
    return draft;
  }
  if (isWelding) {
    return fix.accuracyM <= MAX_GOOD_ACCURACY_M
      ? {...draft, position: fix, isPositionFrozen: true}
      : keepMoreAccurate(draft, fix);
  }
  return hasGoodPosition(draft) || sinceScanMs > PRESENCE_WINDOW_MS
    ? draft
    : keepMoreAccurate(draft, fix);
}

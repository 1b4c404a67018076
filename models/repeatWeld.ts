import type {Pins, Weld} from './api';
import {getDistanceM} from './geo';

const SAME_JOINT_DISTANCE_M = 5;

type Coordinate = {lat: number; lng: number};

export type KnownWelds = {
  /** Every uploaded weld that has a position. */
  pins: Pins | undefined;
  /** Cached and queued welds. They may repeat each other and the pins. */
  welds: Weld[];
  /** The component's count, which includes old welds without a position. */
  minOkCount: number;
};

export type RepeatWarning = {
  okCount: number;
  nearestDistanceM: number | null;
  isProbablySameJoint: boolean;
};

function collectOkWelds(barcode: string, {pins, welds}: KnownWelds) {
  const coordinatesById = new Map<string, {lat?: number | null; lng?: number | null}>();
  for (const weld of welds) {
    if (weld.barcode === barcode && weld.result === 'ok' && weld.status === 'valid') {
      coordinatesById.set(weld.id, weld);
    }
  }
  const barcodeIndex = pins?.barcodes.indexOf(barcode);
  pins?.ids.forEach((id, index) => {
    if (pins.barcodeIndexes[index] === barcodeIndex && pins.outcomes[index] === 'ok') {
      coordinatesById.set(id, {lat: pins.lats[index], lng: pins.lngs[index]});
    }
  });
  return [...coordinatesById.values()];
}

/** Returns null if no valid ok weld with `barcode` is known. */
export function findRepeatWarning(barcode: string, position: Coordinate | null, known: KnownWelds): RepeatWarning | null {
  const okWelds = collectOkWelds(barcode, known);
  const okCount = Math.max(okWelds.length, known.minOkCount);
  if (okCount === 0) {
    return null;
  }
  const distanceM = okWelds.reduce(
    (minimumM, {lat, lng}) =>
      position && typeof lat === 'number' && typeof lng === 'number'
        ? Math.min(minimumM, getDistanceM(position, {lat, lng}))
        : minimumM,
    Infinity,
  );
  return {
    okCount,
    nearestDistanceM: Number.isFinite(distanceM) ? distanceM : null,
    isProbablySameJoint: distanceM < SAME_JOINT_DISTANCE_M,
  };
}

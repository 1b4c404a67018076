import type {Component, Pins} from './api';
import {getDistanceM, type Position} from './geo';
import type {QueueEntry} from './syncQueue';
import {getPosition} from './weld';

const SAME_JOINT_DISTANCE_M = 5;

export type KnownWelds = {
  /** They count every uploaded weld, also those without a position. */
  components: Pick<Component, 'barcode' | 'okCount'>[] | undefined;
  pins: Pins | undefined;
  queue: Pick<QueueEntry, 'input' | 'serverWeld'>[];
};

export type RepeatWarning = {
  okCount: number;
  nearestDistanceM: number | null;
  isProbablySameJoint: boolean;
};

function getOkPinPositions(barcode: string, pins: Pins): Position[] {
  const barcodeIndex = pins.barcodes.indexOf(barcode);
  return pins.lats.flatMap((lat, index) => {
    const lng = pins.lngs[index];
    const isMatch =
      pins.barcodeIndexes[index] === barcodeIndex &&
      pins.outcomes[index] === 'ok';
    return isMatch && lng !== undefined ? [{lat, lng}] : [];
  });
}

/** Returns null if no valid ok weld with `barcode` is known. */
export function findRepeatWarning(
  barcode: string,
  position: Position | null,
  {components, pins, queue}: KnownWelds,
): RepeatWarning | null {
  const pinPositions = pins ? getOkPinPositions(barcode, pins) : [];
  const uploadedCount =
    components?.find(component => component.barcode === barcode)?.okCount ?? 0;
  // A record that the server has confirmed is in the pins and the count already.
  const unsentInputs = queue
    .filter(
      ({input, serverWeld}) =>
        !serverWeld && input.barcode === barcode && input.result === 'ok',
    )
    .map(({input}) => input);
  const okCount =
    Math.max(uploadedCount, pinPositions.length) + unsentInputs.length;
  if (okCount === 0) {
    return null;
  }
  const distanceM = [...pinPositions, ...unsentInputs.map(getPosition)].reduce(
    (minimumM, other) =>
      position && other
        ? Math.min(minimumM, getDistanceM(position, other))
        : minimumM,
    Infinity,
  );
  return {
    okCount,
    nearestDistanceM: Number.isFinite(distanceM) ? distanceM : null,
    isProbablySameJoint: distanceM < SAME_JOINT_DISTANCE_M,
  };
}

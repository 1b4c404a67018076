import type {MapRegion} from '../services/device/mapView';
import type {Pins, Weld} from './api';
import type {Position} from './geo';
import {
  getOutcome,
  getPosition,
  toCountedOutcome,
  type CountedOutcome,
  type Outcome,
} from './weld';

/** Times a region's span. Above one half, to include the markers at a region's edge. */
const MAX_OFFSET_FACTOR = 0.65;

export type Pin = Position & {
  id: string;
  barcode: string;
  outcome: Outcome;
  accuracyM: number | null;
};

export function toPin(weld: Weld): Pin | null {
  const position = getPosition(weld);
  return (
    position && {
      ...position,
      id: weld.id,
      barcode: weld.barcode,
      outcome: getOutcome(weld),
      accuracyM: weld.gpsAccuracyM,
    }
  );
}

/** Lists the server's columns as rows, followed by this phone's welds that the server lacks. */
export function listPins(
  columns: Pins | undefined,
  queuedWelds: Weld[],
): Pin[] {
  // The columns have equal lengths, so the fallbacks only satisfy the compiler.
  const serverPins: Pin[] =
    columns?.ids.map((id, index) => ({
      id,
      lat: columns.lats[index] ?? 0,
      lng: columns.lngs[index] ?? 0,
      barcode: columns.barcodes[columns.barcodeIndexes[index] ?? 0] ?? '',
      outcome: columns.outcomes[index] ?? 'ok',
      accuracyM: columns.accuraciesM[index] ?? null,
    })) ?? [];
  // A set of the few queued ids is far cheaper than one of the server's.
  const localWelds = new Map(queuedWelds.map(weld => [weld.id, weld]));
  if (localWelds.size > 0) {
    columns?.ids.forEach(id => localWelds.delete(id));
  }
  const localPins = [...localWelds.values()].flatMap(weld => toPin(weld) ?? []);
  return [...serverPins, ...localPins];
}

export function filterPins(
  pins: Pin[],
  outcome: CountedOutcome | 'all',
): Pin[] {
  return pins.filter(
    pin => outcome === 'all' || toCountedOutcome(pin.outcome) === outcome,
  );
}

export function filterPinsInRegion(pins: Pin[], region: MapRegion): Pin[] {
  const maxLatDistance = region.latitudeDelta * MAX_OFFSET_FACTOR;
  const maxLngDistance = region.longitudeDelta * MAX_OFFSET_FACTOR;
  return pins.filter(({lat, lng}) => {
    const lngDistance = Math.abs(lng - region.longitude) % 360;
    return (
      Math.abs(lat - region.latitude) <= maxLatDistance &&
      Math.min(lngDistance, 360 - lngDistance) <= maxLngDistance
    );
  });
}

import type {Pins, Weld} from './api';
import type {Position} from './geo';
import {
  getOutcome,
  getPosition,
  toCountedOutcome,
  type CountedOutcome,
  type Outcome,
} from './weld';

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
  const serverIds = new Set(columns?.ids);
  const localPins = queuedWelds
    .filter(({id}) => !serverIds.has(id))
    .flatMap(weld => toPin(weld) ?? []);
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

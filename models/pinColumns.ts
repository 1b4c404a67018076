import type {Pins, Weld} from './api';
import {getOutcome} from './weld';

/** Returns `pins` itself unless `weld` is new to it or invalidates a pin. */
export function upsertPin(pins: Pins, weld: Weld): Pins {
  const {lat, lng} = weld;
  if (lat === null || lng === null) {
    return pins.withoutPositionIds.includes(weld.id)
      ? pins
      : {...pins, withoutPositionIds: [...pins.withoutPositionIds, weld.id]};
  }
  const index = pins.ids.indexOf(weld.id);
  if (index !== -1) {
    if (weld.status === 'valid' || pins.outcomes[index] === 'invalid') {
      return pins;
    }
    const outcomes = [...pins.outcomes];
    outcomes[index] = 'invalid';
    return {...pins, outcomes};
  }

  const barcodes = pins.barcodes.includes(weld.barcode)
    ? pins.barcodes
    : [...pins.barcodes, weld.barcode];
  return {
    ...pins,
    barcodes,
    ids: [...pins.ids, weld.id],
    lats: [...pins.lats, lat],
    lngs: [...pins.lngs, lng],
    accuraciesM: [...pins.accuraciesM, weld.gpsAccuracyM],
    outcomes: [...pins.outcomes, getOutcome(weld)],
    barcodeIndexes: [...pins.barcodeIndexes, barcodes.indexOf(weld.barcode)],
  };
}

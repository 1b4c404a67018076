/** The peripheral's side of the payloads in docs/unit-profile.md. */
import {WELD_RESULTS} from '../../models/weldingUnit';
import type {UnitRecord, UnitStatus} from '../../models/weldingUnit';
import {createDataView} from '../../services/welding-unit/frames';
import {
  FieldFlag,
  RECORD_FIXED_BYTES,
  STATUS_BYTES,
} from '../../services/welding-unit/profile';

export function encodeAscii(text: string): number[] {
  return [...text].map(character => character.charCodeAt(0));
}

function writeSharedFields(
  view: DataView,
  fields: Pick<
    UnitRecord,
    'weldNo' | 'durationS' | 'energyKJ' | 'ambientTempC'
  >,
  voltageV: number,
): void {
  view.setUint8(
    1,
    (fields.energyKJ === null ? 0 : FieldFlag.energy) |
      (fields.ambientTempC === null ? 0 : FieldFlag.ambient),
  );
  view.setUint32(2, fields.weldNo);
  view.setUint16(6, fields.durationS);
  view.setUint16(8, Math.round(voltageV * 10));
  view.setUint32(10, Math.round((fields.energyKJ ?? 0) * 1000));
  view.setInt16(14, Math.round((fields.ambientTempC ?? 0) * 10));
}

export function encodeStatus(status: UnitStatus): Uint8Array {
  const payload = new Uint8Array(STATUS_BYTES);
  const view = createDataView(payload);
  view.setUint8(0, status.isWelding ? 1 : 0);
  const fields = {...status, durationS: status.plannedDurationS};
  writeSharedFields(view, fields, status.voltageV);
  view.setUint16(16, status.elapsedS);
  return payload;
}

export function encodeRecord(record: UnitRecord): Uint8Array {
  const errorCode = encodeAscii(record.errorCode ?? '');
  const payload = new Uint8Array(RECORD_FIXED_BYTES + errorCode.length);
  const view = createDataView(payload);
  view.setUint8(0, WELD_RESULTS.indexOf(record.result));
  writeSharedFields(view, record, record.nominalVoltageV);
  if (record.coolingTimeS !== null) {
    view.setUint8(1, view.getUint8(1) | FieldFlag.cooling);
    view.setUint16(16, record.coolingTimeS);
  }
  view.setUint32(18, record.unitStartedAtS);
  view.setUint32(22, record.ageS);
  payload.set(errorCode, RECORD_FIXED_BYTES);
  return payload;
}

/** The constants and payloads of the GATT profile in docs/unit-profile.md. */
import {WELD_RESULTS} from '../../models/weldingUnit';
import type {
  NearbyUnit,
  UnitRecord,
  UnitStatus,
} from '../../models/weldingUnit';
import type {Advertisement} from '../device/bluetooth';
import {createDataView} from './frames';

export const PROFILE_VERSION = 1;

export const SERVICE_UUID = '7e4c0001-5b1d-4a6e-9c3f-2d8a61f0b7c4';
export const REQUEST_UUID = '7e4c0002-5b1d-4a6e-9c3f-2d8a61f0b7c4';
export const RESPONSE_UUID = '7e4c0003-5b1d-4a6e-9c3f-2d8a61f0b7c4';
export const STATUS_UUID = '7e4c0004-5b1d-4a6e-9c3f-2d8a61f0b7c4';

/** A response carries the type and the id of its request. */
export const MessageType = {
  information: 0x01,
  status: 0x02,
  latestRecord: 0x03,
  recordByNumber: 0x04,
} as const;

/** The bits of the flags byte that mark an optional field as present. */
export const FieldFlag = {energy: 0x01, ambient: 0x02, cooling: 0x04} as const;

export const STATUS_BYTES = 18;
export const RECORD_FIXED_BYTES = 26;
const COMPANY_ID_BYTES = 2;

/** Returns null unless `bytes` is at most `maxLength` printable ASCII characters. */
function decodeText(bytes: Uint8Array, maxLength: number): string | null {
  const text = String.fromCharCode(...bytes);
  return text.length <= maxLength && /^[ -~]*$/.test(text) ? text.trim() : null;
}

function decodeSerial(bytes: Uint8Array): string | null {
  return decodeText(bytes, 32) || null;
}

export function decodeAdvertisement(advertisement: Advertisement): NearbyUnit {
  const {peripheralId, localName, manufacturerData, rssi} = advertisement;
  const serial =
    manufacturerData &&
    decodeSerial(manufacturerData.subarray(COMPANY_ID_BYTES));
  return {peripheralId, name: localName || null, serial, rssi};
}

/** Returns the serial, or null for another profile version or a malformed payload. */
export function decodeInformation(payload: Uint8Array): string | null {
  return payload[0] === PROFILE_VERSION
    ? decodeSerial(payload.subarray(1))
    : null;
}

export function encodeWeldNo(weldNo: number): Uint8Array {
  const payload = new Uint8Array(4);
  createDataView(payload).setUint32(0, weldNo);
  return payload;
}

/** Status and record payloads share their first 16 bytes, except byte 0. */
function decodeSharedFields(view: DataView) {
  const flags = view.getUint8(1);
  return {
    weldNo: view.getUint32(2),
    durationS: view.getUint16(6),
    voltageV: view.getUint16(8) / 10,
    energyKJ: flags & FieldFlag.energy ? view.getUint32(10) / 1000 : null,
    ambientTempC: flags & FieldFlag.ambient ? view.getInt16(14) / 10 : null,
  };
}

export function decodeStatus(payload: Uint8Array): UnitStatus | null {
  const view = createDataView(payload);
  if (payload.length !== STATUS_BYTES || view.getUint8(0) > 1) {
    return null;
  }
  const {durationS, ...fields} = decodeSharedFields(view);
  return {
    ...fields,
    isWelding: view.getUint8(0) === 1,
    plannedDurationS: durationS,
    elapsedS: view.getUint16(16),
  };
}

export function decodeRecord(payload: Uint8Array): UnitRecord | null {
  if (payload.length < RECORD_FIXED_BYTES) {
    return null;
  }
  const view = createDataView(payload);
  const result = WELD_RESULTS[view.getUint8(0)];
  const errorCode = decodeText(payload.subarray(RECORD_FIXED_BYTES), 16);
  if (result === undefined || errorCode === null) {
    return null;
  }
  const {voltageV, ...fields} = decodeSharedFields(view);
  return {
    ...fields,
    result,
    errorCode: errorCode || null,
    nominalVoltageV: voltageV,
    coolingTimeS:
      view.getUint8(1) & FieldFlag.cooling ? view.getUint16(16) : null,
    unitStartedAtS: view.getUint32(18),
    ageS: view.getUint32(22),
  };
}

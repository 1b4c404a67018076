/** The rules that tie one of the unit's records to a draft. */
import type {CapturedRecord, Draft, UnitBaseline} from './draft';
import {hasGoodPosition} from './draftPosition';
import type {UnitRecord, UnitStatus} from './weldingUnit';

export type ConnectedUnit = {serial: string; status: UnitStatus};

export type WeldPhase =
  | 'recorded'
  | 'disconnected'
  /** The baseline is not stored yet. */
  | 'preparing'
  | 'otherUnit'
  | 'counterReset'
  | 'recordMissing'
  /** The running weld began before the baseline, so it needs a confirmation. */
  | 'startedEarlier'
  | 'waiting'
  | 'welding'
  | 'reading';

export function createBaseline({serial, status}: ConnectedUnit): UnitBaseline {
  return {
    serial,
    weldNo: status.weldNo,
    wasWelding: status.isWelding,
    problem: null,
  };
}

export function getWeldPhase(
  {record, baseline}: Draft,
  unit: ConnectedUnit | null,
): WeldPhase {
  if (record) {
    return 'recorded';
  }
  if (!unit) {
    return 'disconnected';
  }
  if (!baseline) {
    return 'preparing';
  }
  if (unit.serial !== baseline.serial) {
    return 'otherUnit';
  }
  if (baseline.problem) {
    return baseline.problem;
  }
  const {isWelding, weldNo} = unit.status;
  if (weldNo < baseline.weldNo) {
    return 'counterReset';
  }
  if (weldNo === baseline.weldNo) {
    return isWelding ? 'startedEarlier' : 'waiting';
  }
  return weldNo === baseline.weldNo + 1 && isWelding ? 'welding' : 'reading';
}

/** `readAtMs` is the corrected time at which `record.ageS` was current. */
export function captureRecord(
  unitSerial: string,
  record: UnitRecord,
  readAtMs: number,
): CapturedRecord {
  const {weldNo, unitStartedAtS, ageS, ...values} = record;
  return {
    ...values,
    unitSerial,
    unitWeldNo: weldNo,
    startedAt: new Date(readAtMs - ageS * 1000).toISOString(),
    unitStartedAt: new Date(unitStartedAtS * 1000).toISOString(),
  };
}

function attachRecord(
  draft: Draft,
  record: CapturedRecord,
  isRecordSelected: boolean,
): Draft {
  if (draft.record || !draft.barcode) {
    return draft;
  }
  // A later fix may come from the van, so a good one from the scan is final.
  const isPositionFrozen = draft.isPositionFrozen || hasGoodPosition(draft);
  const nextStep = isPositionFrozen ? 'photos' : 'position';
  return {
    ...draft,
    record,
    isRecordSelected,
    isPositionFrozen,
    step: draft.step === 'weld' ? nextStep : draft.step,
  };
}

/** Attaches `record` only if it is the next one of the baseline's unit. */
export function acceptExpectedRecord(
  draft: Draft,
  record: CapturedRecord,
): Draft {
  const {baseline} = draft;
  const isExpected =
    baseline?.problem === null &&
    record.unitSerial === baseline.serial &&
    record.unitWeldNo === baseline.weldNo + 1;
  return isExpected ? attachRecord(draft, record, false) : draft;
}

export function acceptSelectedRecord(
  draft: Draft,
  record: CapturedRecord,
): Draft {
  return attachRecord(draft, record, true);
}

/** Includes the unit's time, because numbers repeat after a counter reset. */
export function getRecordKey(
  record: Pick<CapturedRecord, 'unitSerial' | 'unitWeldNo' | 'unitStartedAt'>,
): string {
  return [
    record.unitSerial,
    record.unitWeldNo,
    Date.parse(record.unitStartedAt),
  ].join('/');
}

export function getWeldEndMs(record: CapturedRecord): number {
  return Date.parse(record.startedAt) + record.durationS * 1000;
}

import {z} from 'zod';

import type {WeldInput} from './api';
import {isFittingCode, parseBarcode} from './barcode';
import type {ScannedLabels} from './barcodeScan';
import {WELD_RESULTS} from './weldingUnit';

export const DRAFT_STEPS = [
  'prepare',
  'barcode',
  'weld',
  'position',
  'photos',
  'review',
] as const;
export const CHECKLIST_ITEMS = ['peel', 'clean', 'install'] as const;
export const MAX_PHOTO_COUNT = 5;

const capturedRecordSchema = z.object({
  unitSerial: z.string(),
  unitWeldNo: z.number(),
  startedAt: z.string(),
  unitStartedAt: z.string(),
  durationS: z.number(),
  nominalVoltageV: z.number(),
  energyKJ: z.number().nullable(),
  ambientTempC: z.number().nullable(),
  coolingTimeS: z.number().nullable(),
  result: z.enum(WELD_RESULTS),
  errorCode: z.string().nullable(),
});

const baselineSchema = z.object({
  serial: z.string(),
  /** The last weld that the unit had started when the draft began to wait. */
  weldNo: z.number(),
  /** Weld `weldNo` was still running, so it may be this draft's. */
  wasWelding: z.boolean(),
  /** Set once the next number can no longer identify this draft's weld. */
  problem: z.enum(['counterReset', 'recordMissing']).nullable(),
});

const positionSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  /** By the phone's clock, like `scannedAtMs`. */
  measuredAtMs: z.number(),
});

const photoSchema = z.object({
  id: z.string(),
  /** Relative to the documents directory. */
  fileName: z.string(),
  takenAt: z.string(),
  byteCount: z.number(),
});

export const draftSchema = z.object({
  /** Becomes the weld's id, which makes a repeated save idempotent. */
  id: z.string(),
  /** A copy, because the draft must outlive the user's access to the project. */
  project: z.object({id: z.string(), name: z.string(), timeZone: z.string()}),
  step: z.enum(DRAFT_STEPS),
  checkedItems: z.array(z.enum(CHECKLIST_ITEMS)),
  barcode: z.object({code: z.string(), scannedAtMs: z.number()}).nullable(),
  traceabilityCode: z.string().nullable(),
  baseline: baselineSchema.nullable(),
  record: capturedRecordSchema.nullable(),
  isRecordSelected: z.boolean(),
  position: positionSchema.nullable(),
  isPositionFrozen: z.boolean(),
  photos: z.array(photoSchema),
  /** The sync queue may already own the weld and its photo files. */
  isSaving: z.boolean(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftProject = Draft['project'];
export type DraftStep = Draft['step'];
export type ChecklistItem = (typeof CHECKLIST_ITEMS)[number];
export type CapturedRecord = z.infer<typeof capturedRecordSchema>;
export type UnitBaseline = z.infer<typeof baselineSchema>;
export type DraftPosition = z.infer<typeof positionSchema>;
export type DraftPhoto = z.infer<typeof photoSchema>;

export function createDraft(id: string, project: DraftProject): Draft {
  return {
    id,
    project: {id: project.id, name: project.name, timeZone: project.timeZone},
    step: 'prepare',
    checkedItems: [],
    barcode: null,
    traceabilityCode: null,
    baseline: null,
    record: null,
    isRecordSelected: false,
    position: null,
    isPositionFrozen: false,
    photos: [],
    isSaving: false,
  };
}

export function isDraftEmpty(draft: Draft): boolean {
  return draft.checkedItems.length === 0 && draft.barcode === null;
}

export function isChecklistDone(draft: Draft): boolean {
  return CHECKLIST_ITEMS.every(item => draft.checkedItems.includes(item));
}

function isStepComplete(draft: Draft, step: DraftStep): boolean {
  switch (step) {
    case 'prepare':
      return isChecklistDone(draft);
    case 'barcode':
      return draft.barcode !== null;
    case 'weld':
      return draft.record !== null;
    case 'photos':
      return draft.photos.length > 0;
    case 'position':
    case 'review':
      return true;
  }
}

/** Returns `draft` unchanged if a step before `step` is incomplete. */
export function moveToStep(draft: Draft, step: DraftStep): Draft {
  const earlierSteps = DRAFT_STEPS.slice(0, DRAFT_STEPS.indexOf(step));
  if (!earlierSteps.every(earlier => isStepComplete(draft, earlier))) {
    return draft;
  }
  const isPositionFrozen =
    draft.isPositionFrozen || earlierSteps.includes('position');
  return {...draft, step, isPositionFrozen};
}

export function toggleChecklistItem(draft: Draft, item: ChecklistItem): Draft {
  const isChecked = draft.checkedItems.includes(item);
  if (isChecked && draft.record) {
    return draft;
  }
  const checkedItems = isChecked
    ? draft.checkedItems.filter(other => other !== item)
    : [...draft.checkedItems, item];
  return moveToStep({...draft, checkedItems}, 'barcode');
}

/** Replaces the barcode, unless the unit's record has locked it. */
export function setBarcode(draft: Draft, code: string, timeMs: number): Draft {
  if (draft.record) {
    return draft;
  }
  return {
    ...draft,
    barcode: {code, scannedAtMs: timeMs},
    traceabilityCode:
      draft.traceabilityCode === code ? null : draft.traceabilityCode,
    position: draft.isPositionFrozen ? draft.position : null,
  };
}

/** Starts over with another fitting, whose batch is not that of the previous one. */
export function replaceLabels(
  draft: Draft,
  code: string,
  traceabilityCode: string | null,
  timeMs: number,
): Draft {
  return draft.record
    ? draft
    : setBarcode({...draft, traceabilityCode}, code, timeMs);
}

export function setTraceabilityCode(
  draft: Draft,
  traceabilityCode: string | null,
): Draft {
  return {...draft, traceabilityCode};
}

/**
 * Fills the fields that are still empty, so that another fitting passing through
 * the camera's view replaces nothing.
 */
export function addScannedLabels(
  draft: Draft,
  labels: ScannedLabels,
  timeMs: number,
): Draft {
  const currentCode = draft.barcode?.code ?? null;
  const scannedCode = labels.barcode;
  if (scannedCode !== null && scannedCode !== currentCode) {
    if (currentCode === null) {
      return replaceLabels(
        draft,
        scannedCode,
        draft.traceabilityCode ?? labels.traceabilityCode,
        timeMs,
      );
    }
    // Both labels were in view, and the second label was read first.
    const isSecondLabel =
      currentCode === labels.traceabilityCode && isFittingCode(scannedCode);
    return isSecondLabel
      ? replaceLabels(draft, scannedCode, currentCode, timeMs)
      : draft;
  }
  const isNewLabel =
    labels.traceabilityCode !== null && labels.traceabilityCode !== currentCode;
  return isNewLabel && draft.traceabilityCode === null
    ? setTraceabilityCode(draft, labels.traceabilityCode)
    : draft;
}

export function addPhoto(draft: Draft, photo: DraftPhoto): Draft {
  return draft.photos.length < MAX_PHOTO_COUNT
    ? {...draft, photos: [...draft.photos, photo]}
    : draft;
}

export function removePhoto(draft: Draft, photoId: string): Draft {
  return {...draft, photos: draft.photos.filter(({id}) => id !== photoId)};
}

/** Returns null unless the draft meets every requirement for saving. */
export function buildWeldInput(draft: Draft): WeldInput | null {
  const {barcode, record, position} = draft;
  if (
    !barcode ||
    !record ||
    !DRAFT_STEPS.every(step => isStepComplete(draft, step))
  ) {
    return null;
  }
  const {componentType, diameterMm, manufacturerCode} = parseBarcode(
    barcode.code,
  );
  return {
    ...record,
    projectId: draft.project.id,
    barcode: barcode.code,
    componentType,
    diameterMm,
    manufacturerCode,
    traceabilityCode: draft.traceabilityCode,
    checklistDone: true,
    isRecordSelected: draft.isRecordSelected,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    gpsAccuracyM: position?.accuracyM ?? null,
    photoCount: draft.photos.length,
  };
}

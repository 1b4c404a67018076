import {v4 as createUuid} from 'uuid';

import type {Project, User, Weld, WeldInput} from '../models/api';
import type {CapturedPhoto, CapturedWeld} from '../models/syncQueue';
import type {FileStore} from '../services/device/files';
import {getQueuedPhotoFile} from '../services/sync/photoFiles';
import {DEFAULT_START_TIME_MS} from './fakes/manualClock';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const PROJECT_ID = '00000000-0000-4000-8000-000000000002';
const COMPONENT_ID = '00000000-0000-4000-8000-000000000003';
const TIMESTAMP = new Date(DEFAULT_START_TIME_MS).toISOString();

let lastWeldNo = 1000;

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'jonas@example.com',
    displayName: 'Jonas Weber',
    company: 'Weber Rohrbau',
    canCreateProjects: true,
    deletionRequestedAt: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: PROJECT_ID,
    name: 'Bypass Road North',
    siteAddress: 'B27, Tübingen',
    clientName: null,
    startDate: null,
    notes: null,
    timeZone: 'Europe/Berlin',
    status: 'active',
    completedAt: null,
    createdAt: TIMESTAMP,
    role: 'manager',
    weldCount: 0,
    lastWeldAt: null,
    ...overrides,
  };
}

export function buildWeldInput(overrides: Partial<WeldInput> = {}): WeldInput {
  return {
    projectId: PROJECT_ID,
    barcode: '950706141100401201900000',
    componentType: 'coupler',
    diameterMm: 110,
    manufacturerCode: 'GF',
    traceabilityCode: null,
    unitSerial: 'EF-20417',
    unitWeldNo: ++lastWeldNo,
    startedAt: TIMESTAMP,
    unitStartedAt: TIMESTAMP,
    durationS: 190,
    nominalVoltageV: 39.5,
    energyKJ: 212.4,
    ambientTempC: 18.5,
    coolingTimeS: null,
    result: 'ok',
    errorCode: null,
    checklistDone: true,
    isRecordSelected: false,
    lat: 48.5216,
    lng: 9.0576,
    gpsAccuracyM: 4,
    photoCount: 1,
    ...overrides,
  };
}

export function buildWeld(overrides: Partial<Weld> = {}): Weld {
  return {
    ...buildWeldInput(),
    id: createUuid(),
    componentId: COMPONENT_ID,
    welderId: USER_ID,
    welderName: 'Jonas Weber',
    status: 'valid',
    invalidReason: null,
    note: null,
    receivedPhotoCount: overrides.photoCount ?? 1,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** Writes `photoCount` files to `files` and returns the argument of `enqueueWeld`. */
export async function captureWeld(
  files: FileStore,
  overrides: Partial<WeldInput> = {},
): Promise<CapturedWeld> {
  const input = buildWeldInput(overrides);
  const photos: CapturedPhoto[] = [];
  while (photos.length < input.photoCount) {
    const id = createUuid();
    const photo = {id, fileName: `${id}.jpg`, takenAt: TIMESTAMP, byteCount: 0};
    photo.byteCount = await files.importFile(
      `file:///capture/${id}`,
      getQueuedPhotoFile(photo),
    );
    photos.push(photo);
  }
  const {name: projectName, timeZone} = buildProject();
  return {id: createUuid(), projectName, timeZone, input, photos};
}

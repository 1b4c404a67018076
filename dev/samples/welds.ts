import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {v4 as createUuid} from 'uuid';

import type {WeldInput} from '../../models/api';
import type {SampleAccountName} from './accounts';
import {SAMPLE_FITTINGS, type SampleFittingName} from './fittings';
import {createRandom} from './random';

export const PHOTO_VARIANT_COUNT = 6;

const WORK_START_UTC_MS = 6.5 * 60 * millisecondsInMinute;
const WELD_INTERVAL_MS = 27 * millisecondsInMinute;
const WELD_COUNT_TODAY = 7;
const METRES_PER_DEGREE = 111_320;
const PIPE_LENGTH_M = 12;

const CREWS = [
  {welder: 'welder', unitSerial: 'EF-20417'},
  {welder: 'secondWelder', unitSerial: 'EF-20388'},
] as const;

/** Repetitions set the share of each fitting. */
const FITTING_MIX: SampleFittingName[] = [
  ...Array<SampleFittingName>(11).fill('coupler'),
  ...Array<SampleFittingName>(4).fill('largeCoupler'),
  'elbow',
  'elbow',
  'saddle',
  'tee',
  'reducer',
];

export type SampleRoute = {
  seed: number;
  lat: number;
  lng: number;
  bearingDegrees: number;
  firstDayOffset: number;
  /** Days before today. With 0, the last weld is a few minutes old. */
  lastDayOffset: number;
  /** The last number of the first crew's unit. */
  lastWeldNo: number;
};

export type SampleWeld = {
  id: string;
  welder: SampleAccountName;
  input: WeldInput;
  note: string | null;
  invalidReason: string | null;
  /** When the manager added `note` or `invalidReason`. */
  reviewedAt: string;
  photos: {id: string; variant: number; takenAt: string}[];
};

function listStartTimesMs(route: SampleRoute, nowMs: number): number[] {
  const getRandom = createRandom(route.seed);
  const timesMs: number[] = [];
  const lastFullDayOffset = Math.max(route.lastDayOffset, 1);
  for (let day = route.firstDayOffset; day >= lastFullDayOffset; day -= 1) {
    const midnightMs =
      (Math.floor(nowMs / millisecondsInDay) - day) * millisecondsInDay;
    const isWeekend = [0, 6].includes(new Date(midnightMs).getUTCDay());
    const weldCount = isWeekend ? 0 : 7 + Math.floor(getRandom() * 12);
    for (let index = 0; index < weldCount; index += 1) {
      const offsetMs = (index + getRandom() / 2) * WELD_INTERVAL_MS;
      timesMs.push(midnightMs + WORK_START_UTC_MS + offsetMs);
    }
  }
  if (route.lastDayOffset === 0) {
    for (let index = WELD_COUNT_TODAY - 1; index >= 0; index -= 1) {
      timesMs.push(nowMs - 5 * millisecondsInMinute - index * WELD_INTERVAL_MS);
    }
  }
  return timesMs.map(timeMs => Math.floor(timeMs / 1000) * 1000);
}

/** Returns the position of the joint `index` on a gently winding trench. */
function getPosition(route: SampleRoute, index: number) {
  const alongM = index * PIPE_LENGTH_M;
  const acrossM = 140 * Math.sin(alongM / 420) + 25 * Math.sin(alongM / 110);
  const bearing = (route.bearingDegrees * Math.PI) / 180;
  const northM = alongM * Math.cos(bearing) - acrossM * Math.sin(bearing);
  const eastM = alongM * Math.sin(bearing) + acrossM * Math.cos(bearing);
  const lngScale = Math.cos((route.lat * Math.PI) / 180);
  return {
    lat: route.lat + northM / METRES_PER_DEGREE,
    lng: route.lng + eastM / (METRES_PER_DEGREE * lngScale),
  };
}

function getOutcome(age: number): Pick<WeldInput, 'result' | 'errorCode'> {
  if (age % 31 === 2) {
    return {result: 'failed', errorCode: age % 2 === 0 ? 'E21' : 'E07'};
  }
  if (age % 67 === 10) {
    return {result: 'aborted', errorCode: 'E02'};
  }
  return {result: 'ok', errorCode: null};
}

/** The route ends at its `lat` and `lng`. Welds are ordered oldest first. */
export function createSampleWelds(
  projectId: string,
  route: SampleRoute,
  nowMs: number,
): SampleWeld[] {
  const getRandom = createRandom(route.seed + 1);
  const nextWeldNos = [route.lastWeldNo, route.lastWeldNo - 700];

  // `age` counts back from the newest weld, so the first page shows every case.
  const createWeld = (startedAtMs: number, age: number): SampleWeld => {
    const crewIndex = age % 5 < 3 ? 0 : 1;
    const unitWeldNo = nextWeldNos[crewIndex] ?? 0;
    nextWeldNos[crewIndex] = unitWeldNo - 1;
    const fittingIndex = (age * 7) % FITTING_MIX.length;
    const fitting = SAMPLE_FITTINGS[FITTING_MIX[fittingIndex] ?? 'coupler'];
    const outcome = getOutcome(age);
    const ambientTempC = 4 + Math.round(getRandom() * 8);
    const plannedDurationS = fitting.diameterMm * 1.65 + 16 - ambientTempC;
    const durationS = Math.round(
      plannedDurationS * (outcome.result === 'ok' ? 1 : 0.35),
    );
    const accuracyM = age % 43 === 14 ? 48 : 3 + Math.round(getRandom() * 6);
    const photoCount = age % 4 === 0 ? 3 : 1 + (age % 2);
    const startedAt = new Date(startedAtMs).toISOString();

    return {
      id: createUuid(),
      welder: CREWS[crewIndex].welder,
      input: {
        projectId,
        ...fitting,
        ...outcome,
        ...(age % 53 === 8
          ? {lat: null, lng: null, gpsAccuracyM: null}
          : {...getPosition(route, -age), gpsAccuracyM: accuracyM}),
        traceabilityCode:
          age % 3 === 0 ? `0107031104082601452113041${age % 4}` : null,
        unitSerial: CREWS[crewIndex].unitSerial,
        unitWeldNo,
        startedAt,
        unitStartedAt: startedAt,
        durationS,
        nominalVoltageV: 40,
        energyKJ: Math.round(durationS * fitting.diameterMm * 0.089) / 10,
        ambientTempC,
        coolingTimeS: outcome.result === 'ok' ? 900 : null,
        checklistDone: true,
        isRecordSelected: age % 71 === 20,
        photoCount,
      },
      note: age % 31 === 2 ? 'Fitting cut out and the joint redone.' : null,
      invalidReason:
        age % 83 === 5 ? 'Clamps were removed during the cooling time.' : null,
      reviewedAt: new Date(
        startedAtMs + 40 * millisecondsInMinute,
      ).toISOString(),
      photos: Array.from({length: photoCount}, (_, index) => ({
        id: createUuid(),
        variant: (age + index) % PHOTO_VARIANT_COUNT,
        takenAt: new Date(
          startedAtMs + (durationS + 15 * (index + 1)) * 1000,
        ).toISOString(),
      })),
    };
  };

  return listStartTimesMs(route, nowMs).reverse().map(createWeld).reverse();
}

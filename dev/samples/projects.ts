import {millisecondsInDay} from 'date-fns/constants';
import {v4 as createUuid} from 'uuid';

import type {ProjectCreate, Role} from '../../models/api';
import type {SampleAccountName} from './accounts';
import {createSampleWelds, type SampleRoute, type SampleWeld} from './welds';

export type SampleProject = {
  input: ProjectCreate;
  createdAt: string;
  completedAt: string | null;
  members: {account: SampleAccountName; role: Role}[];
  welds: SampleWeld[];
};

type Site = Pick<ProjectCreate, 'name' | 'siteAddress' | 'clientName'> & {
  notes: string | null;
  route: SampleRoute | null;
  isCompleted: boolean;
};

const MEMBERS: SampleProject['members'] = [
  {account: 'manager', role: 'manager'},
  {account: 'welder', role: 'welder'},
  {account: 'secondWelder', role: 'welder'},
  {account: 'viewer', role: 'viewer'},
];

const SITES: Site[] = [
  {
    name: 'Bypass Road North',
    siteAddress: 'Nordring, 72076 Tübingen',
    clientName: 'Neckartal Water Works',
    notes: 'PE 100 water main. The trench is filled in sections of 100 m.',
    route: {
      seed: 1,
      lat: 48.5215,
      lng: 9.0575,
      bearingDegrees: 35,
      firstDayOffset: 27,
      lastDayOffset: 0,
      lastWeldNo: 1247,
    },
    isCompleted: false,
  },
  {
    name: 'Lindenweg Gas Connections',
    siteAddress: 'Lindenweg 2-48, 72108 Rottenburg',
    clientName: 'Ammertal Energy',
    notes: null,
    route: {
      seed: 7,
      lat: 48.4781,
      lng: 8.9342,
      bearingDegrees: 100,
      firstDayOffset: 33,
      lastDayOffset: 28,
      lastWeldNo: 1040,
    },
    isCompleted: false,
  },
  {
    name: 'Business Park East',
    siteAddress: 'Am Heilbrunnen, 72766 Reutlingen',
    clientName: 'Echaz Site Development',
    notes: 'Starts when the excavation permit has arrived.',
    route: null,
    isCompleted: false,
  },
  {
    name: 'Mill Street Renewal',
    siteAddress: 'Mühlstraße, 71083 Herrenberg',
    clientName: 'Neckartal Water Works',
    notes: 'Pressure test passed. The protocol was handed over.',
    route: {
      seed: 13,
      lat: 48.5962,
      lng: 8.8704,
      bearingDegrees: 160,
      firstDayOffset: 72,
      lastDayOffset: 64,
      lastWeldNo: 900,
    },
    isCompleted: true,
  },
];

/** The development database and the demo both start from these projects. */
export function createSampleProjects(nowMs: number): SampleProject[] {
  const getPastTime = (dayCount: number) =>
    new Date(nowMs - dayCount * millisecondsInDay).toISOString();

  return SITES.map(({route, isCompleted, ...site}) => {
    const id = createUuid();
    const startDayOffset = route?.firstDayOffset ?? -7;
    return {
      input: {
        ...site,
        id,
        startDate: getPastTime(startDayOffset).slice(0, 10),
        timeZone: 'Europe/Berlin',
      },
      createdAt: getPastTime(startDayOffset + 10),
      completedAt:
        isCompleted && route ? getPastTime(route.lastDayOffset - 3) : null,
      members: route ? MEMBERS : MEMBERS.slice(0, 2),
      welds: route ? createSampleWelds(id, route, nowMs) : [],
    };
  });
}

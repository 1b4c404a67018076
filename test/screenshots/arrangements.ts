import {millisecondsInDay} from 'date-fns/constants';

import type {MemoryState, StoredInvite} from '../../dev/memory-api/memoryState';
import {BUSY_PROJECT} from './DemoPhone';
import {START_TIME_MS} from './startJourney';

export const NEW_USER_EMAIL = 'lena.fischer@example.com';
export const LONG_NAME = 'Maximiliane Schwarzenberger-Wojciechowska';
export const LONG_PROJECT = {
  name: 'Trinkwasserversorgungsleitung Hochbehälter Steinenberg, Bauabschnitt 2b',
};

function getBusyProject(state: MemoryState) {
  const project = state.projects.find(({name}) => name === BUSY_PROJECT.name);
  if (!project) {
    throw new Error(`The sample data has no project "${BUSY_PROJECT.name}"`);
  }
  return project;
}

/** The invite's token is its status. */
export function addInvite(
  state: MemoryState,
  email: string,
  status: StoredInvite['status'],
) {
  const createdAtMs =
    START_TIME_MS - (status === 'expired' ? 9 : 2) * millisecondsInDay;
  state.invites.push({
    id: `invite-${status}`,
    token: status,
    projectId: getBusyProject(state).id,
    email,
    role: 'welder',
    status,
    inviterName: 'Katrin Vogel',
    createdAt: new Date(createdAtMs).toISOString(),
    expiresAt: new Date(createdAtMs + 7 * millisecondsInDay).toISOString(),
  });
}

export function addNewUser(state: MemoryState) {
  state.users.push({
    id: 'new-user',
    email: NEW_USER_EMAIL,
    displayName: 'Lena Fischer',
    company: null,
    canCreateProjects: false,
    deletionRequestedAt: null,
    createdAt: new Date(START_TIME_MS).toISOString(),
  });
}

export function moveWeldsToOneSpot(state: MemoryState) {
  for (const weld of state.welds) {
    weld.lat = 48.5216;
    weld.lng = 9.0576;
  }
}

export function lengthenTexts(state: MemoryState) {
  const project = getBusyProject(state);
  project.name = LONG_PROJECT.name;
  project.siteAddress =
    'Geschwister-Scholl-Straße 112-148, 72827 Wannweil-Kirchentellinsfurt';
  for (const user of state.users) {
    user.displayName = LONG_NAME;
    user.company = 'Schwarzenberger Rohrleitungs- und Tiefbau GmbH & Co. KG';
  }
  for (const weld of state.welds) {
    weld.welderName = LONG_NAME;
    weld.unitWeldNo += 120_000;
    weld.durationS += 1200;
    weld.nominalVoltageV = 39.5;
    weld.errorCode &&= 'E-UNDERVOLT-0421';
  }
}

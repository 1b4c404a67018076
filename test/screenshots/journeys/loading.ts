import type {ParseKeys} from 'i18next';

import {BUSY_PROJECT, type DemoPhone} from '../DemoPhone';
import type {Journey} from '../journey';

const FAILURES = {
  loading: {network: 'stalled'},
  error: {network: 'refusing', titleKey: 'common.loadFailedTitle'},
  offline: {network: 'offline', titleKey: 'common.offlineTitle'},
} as const;

type Failure = {
  network: (typeof FAILURES)[keyof typeof FAILURES]['network'];
  titleKey?: ParseKeys;
};

const waitForFailure = (phone: DemoPhone, {titleKey}: Failure) =>
  titleKey
    ? phone.getHeading(phone.t(titleKey)).waitFor()
    : phone.app.getByRole('progressbar').first().waitFor();

/** Deletes the phone's offline copy and keeps its session. */
const deleteStoredItems = (phone: DemoPhone) =>
  phone.page.evaluate(() => {
    indexedDB.deleteDatabase('trenchlog-demo-items');
  });

/** Opens each screen that needs the server before the phone has its data. */
function createJourney(stateName: string, failure: Failure): Journey {
  const openTab = (key: ParseKeys) => async (phone: DemoPhone) => {
    await phone.selectTab(key);
    // Passes the delay before a query's automatic retry.
    await phone.skipSeconds(2);
    await waitForFailure(phone, failure);
  };
  return {
    scenes: {
      [`live-${stateName}`]: async phone => {
        await phone.waitForText(BUSY_PROJECT.name);
        await phone.panel.setNetwork(failure.network);
        await phone.openProject(BUSY_PROJECT);
        await waitForFailure(phone, failure);
      },
      [`components-${stateName}`]: openTab('projects.tabs.components'),
      [`map-${stateName}`]: openTab('projects.tabs.map'),
      [`team-${stateName}`]: openTab('projects.tabs.team'),
      [`deletion-${stateName}`]: async phone => {
        await phone.pressKeys('common.back', 'profile.title');
        await phone.pressRow(phone.t('deletion.request'));
        await waitForFailure(phone, failure);
      },
      [`projects-${stateName}`]: async phone => {
        await deleteStoredItems(phone);
        await phone.openApp();
        await waitForFailure(phone, failure);
      },
    },
  };
}

/** Opens the screens below a feed that has loaded. */
function createDetailJourney(stateName: string, failure: Failure): Journey {
  return {
    scenes: {
      [`statistics-cached-${stateName}`]: async phone => {
        await phone.openProject(BUSY_PROJECT);
        await phone.waitForText('1246');
        await phone.panel.setNetwork(failure.network);
        await phone.pressRow(phone.t('common.today'));
      },
      [`weld-list-${stateName}`]: async phone => {
        await phone.pressRow('Marta Nowak');
        await phone.skipSeconds(2);
      },
      [`live-cached-${stateName}`]: phone =>
        phone.pressKeys('common.back', 'common.back'),
      [`weld-${stateName}`]: async phone => {
        await phone.pressRow('1246');
        await phone.skipSeconds(2);
      },
    },
  };
}

export const loadingJourneys: Record<string, Journey> = Object.fromEntries(
  Object.entries(FAILURES).flatMap(([stateName, failure]) => [
    [`${stateName} project`, createJourney(stateName, failure)],
    [`${stateName} details`, createDetailJourney(stateName, failure)],
  ]),
);

import {SAMPLE_ACCOUNTS} from '../../../dev/samples/accounts';
import {lengthenTexts, LONG_NAME, LONG_PROJECT} from '../arrangements';
import {BUSY_PROJECT, COMPLETED_PROJECT, EMPTY_PROJECT} from '../DemoPhone';
import type {Journey} from '../journey';

export const projectJourneys: Record<string, Journey> = {
  'project list and form': {
    scenes: {
      projects: phone => phone.waitForText(BUSY_PROJECT.name),
      'projects-by-name': phone => phone.pressKeys('projects.sortByName'),
      'project-form-error': phone =>
        phone.pressKeys('projects.create', 'projects.save'),
      'project-form-discard-dialog': async phone => {
        await phone.fillField('projects.name', 'Harbour pumping station');
        await phone.pressKeys('common.close');
      },
      'project-menu': async phone => {
        await phone.pressKeys('common.discard');
        await phone.openProject(BUSY_PROJECT);
        await phone.pressKeys('projects.moreActions');
      },
      'project-details': phone => phone.pressKeys('projects.details'),
      'project-form': phone =>
        phone.pressKeys('common.back', 'projects.moreActions', 'projects.edit'),
      'project-complete-dialog': async phone => {
        await phone.pressKeys(
          'common.close',
          'projects.moreActions',
          'completion.complete',
        );
        await phone.waitForKey('completion.allPhotosReceived');
      },
      'projects-completed': async phone => {
        await phone.pressKeys('common.cancel', 'common.back');
        await phone.selectTab('projects.completed');
      },
      'live-completed': phone => phone.openProject(COMPLETED_PROJECT),
      'team-completed': phone => phone.selectTab('projects.tabs.team'),
      'project-reopen-dialog': phone => phone.pressKeys('team.reopenToChange'),
    },
  },
  'empty project': {
    scenes: {
      'live-empty': phone => phone.openProject(EMPTY_PROJECT),
      'components-empty': phone => phone.selectTab('projects.tabs.components'),
      'map-empty': phone => phone.selectTab('projects.tabs.map'),
      'export-empty': async phone => {
        await phone.pressKeys('protocols.title');
        await phone.waitForKey('protocols.emptyTitle');
      },
    },
  },
  export: {
    email: SAMPLE_ACCOUNTS.viewer.email,
    scenes: {
      'live-viewer': phone => phone.openProject(BUSY_PROJECT),
      export: phone => phone.pressKeys('protocols.title'),
      'export-dsv': async phone => {
        await phone.chooseOption('DSV');
        await phone.chooseOption(phone.t('protocols.datePresets.custom'));
      },
      'export-loading': async phone => {
        await phone.panel.setNetwork('stalled');
        await phone.app.getByRole('button', {name: /\d/}).last().click();
      },
      'export-error': async phone => {
        await phone.panel.setNetwork('refusing');
        await phone.waitForKey('protocols.failedTitle');
      },
      'export-offline': phone => phone.panel.setNetwork('offline'),
      'export-ready': async phone => {
        await phone.panel.setNetwork('online');
        await phone.pressKeys('common.tryAgain');
        await phone.waitForKey('protocols.readyTitle');
      },
    },
  },
  'long texts': {
    arrange: lengthenTexts,
    scenes: {
      'long-projects': phone => phone.waitForText(LONG_PROJECT.name),
      'long-live': phone => phone.openProject(LONG_PROJECT),
      'long-weld': phone => phone.pressRow('E-UNDERVOLT'),
      'long-team': async phone => {
        await phone.pressKeys('common.back');
        await phone.selectTab('projects.tabs.team');
      },
      'long-team-dialog': async phone => {
        await phone.pressRow(LONG_NAME);
        await phone.pressKeys('team.removeFromProject');
      },
      'long-profile': phone =>
        phone.pressKeys('common.cancel', 'common.back', 'profile.title'),
    },
  },
};

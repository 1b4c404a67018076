import {moveWeldsToOneSpot} from '../arrangements';
import {BUSY_PROJECT} from '../DemoPhone';
import type {Journey} from '../journey';

export const weldJourneys: Record<string, Journey> = {
  'feed and weld detail': {
    scrollTargets: {
      'weld-position': phone => phone.getHeading(phone.t('weldDetail.photos')),
    },
    scenes: {
      live: phone => phone.openProject(BUSY_PROJECT),
      weld: phone => phone.pressRow('1246'),
      'weld-position': phone => phone.waitForKey('weldDetail.history.title'),
      'weld-photo': phone =>
        phone.pressButton(
          phone.t('weldDetail.photoPosition', {number: 1, total: 2}),
        ),
      'weld-menu': phone =>
        phone.pressKeys('common.close', 'weldDetail.actions'),
      'weld-note-dialog': phone => phone.pressKeys('weldDetail.note.action'),
      'weld-invalidation-dialog': phone =>
        phone.pressKeys(
          'common.cancel',
          'weldDetail.actions',
          'weldDetail.invalidation.action',
          'weldDetail.invalidation.confirm',
        ),
      'weld-failed': async phone => {
        await phone.pressKeys('common.cancel', 'common.back');
        await phone.pressRow('E21');
      },
      'weld-invalid': async phone => {
        await phone.pressKeys('common.back');
        await phone.pressRow(phone.t('welds.outcomes.invalid'));
      },
      statistics: async phone => {
        await phone.pressKeys('common.back');
        await phone.pressRow(phone.t('common.today'));
        await phone.waitForKey('statistics.okRate');
      },
      'weld-list': phone => phone.pressRow('Marta Nowak'),
    },
  },
  'welds on one spot': {
    arrange: moveWeldsToOneSpot,
    scenes: {
      'map-spot': async phone => {
        await phone.openProject(BUSY_PROJECT);
        await phone.selectTab('projects.tabs.map');
        await phone.app.locator('.leaflet-marker-icon button').first().click();
        await phone.waitForKey('map.spotTitle');
      },
    },
  },
  'components and map': {
    scenes: {
      components: async phone => {
        await phone.openProject(BUSY_PROJECT);
        await phone.selectTab('projects.tabs.components');
      },
      component: phone => phone.pressRow(phone.t('welds.types.saddle')),
      'components-no-match': async phone => {
        await phone.pressKeys('common.back');
        await phone.fillField('components.search', 'valve');
        await phone.waitForKey('components.noMatchTitle');
      },
      'components-scan': phone => phone.pressKeys('components.scan'),
      'components-scan-denied': async phone => {
        await phone.pressKeys('common.cancel');
        await phone.panel.setPermission('Camera', 'blocked');
        await phone.pressKeys('components.scan');
      },
      map: async phone => {
        await phone.pressKeys('common.cancel');
        await phone.selectTab('projects.tabs.map');
      },
      'map-pins': async phone => {
        await phone.pressKeys('map.showOwnPosition');
        await phone.getButton(phone.t('map.pins.failed')).first().waitFor();
      },
      'map-denied': async phone => {
        await phone.panel.setPermission('Location', 'blocked');
        await phone.pressKeys('map.showOwnPosition');
        await phone.waitForKey('map.locationDenied');
        await phone.skipSeconds(1);
      },
    },
  },
};

import {SAMPLE_ACCOUNTS} from '../../../dev/samples/accounts';
import {BUSY_PROJECT, EMPTY_PROJECT, type DemoPhone} from '../DemoPhone';
import type {Journey} from '../journey';

const {email} = SAMPLE_ACCOUNTS.welder;

const tickItem = (phone: DemoPhone, item: 'peel' | 'clean' | 'install') =>
  phone.app
    .getByRole('checkbox', {name: phone.t(`wizard.prepare.${item}`)})
    .click();

export const wizardJourneys: Record<string, Journey> = {
  'new weld': {
    email,
    scenes: {
      'wizard-prepare': async phone => {
        await phone.openProject(BUSY_PROJECT);
        await phone.pressKeys('wizard.newWeld');
        await tickItem(phone, 'peel');
        await tickItem(phone, 'clean');
      },
      'wizard-barcode': async phone => {
        await tickItem(phone, 'install');
        await phone.wizard.waitForStep(2);
      },
      'wizard-barcode-typed-error': async phone => {
        await phone.pressKeys('wizard.barcode.typeInstead');
        await phone.fillField(
          'wizard.barcode.fieldLabel',
          '9501 0732 1103 4085 2119 0370',
        );
        await phone.pressKeys('wizard.barcode.use');
      },
      'wizard-barcode-repeat': async phone => {
        await phone.pressKeys('common.back');
        await phone.panel.scanLabel('Two labels');
        await phone.waitForKey('wizard.barcode.valid');
      },
      'wizard-weld-disconnected': phone => phone.wizard.confirmBarcode(),
      pairing: async phone => {
        await phone.pressKeys('wizard.weld.connect');
        await phone.waitForText('Van 1');
      },
      'pairing-connected': async phone => {
        await phone.pressButton(phone.t('pairing.connectTo', {name: 'Van 2'}));
        await phone.waitForKey('pairing.phase.connected');
      },
      'wizard-weld-waiting': async phone => {
        await phone.pressKeys('pairing.backToWeld');
        await phone.waitForKey('wizard.weld.waiting');
      },
      'wizard-weld': async phone => {
        await phone.panel.startWeld();
        await phone.waitForKey('wizard.weld.welding');
        await phone.skipSeconds(110);
      },
      'wizard-photos-error': async phone => {
        await phone.panel.finishWeld();
        await phone.wizard.waitForStep(5);
        await phone.pressKeys('wizard.photos.next');
      },
      'wizard-camera': phone => phone.pressKeys('wizard.photos.take'),
      'wizard-photos': async phone => {
        await phone.pressKeys('common.back');
        await phone.wizard.takePhotos(2);
      },
      'wizard-review': phone => phone.wizard.openReview(),
      'wizard-position': phone =>
        phone.pressKeys('wizard.review.changePosition'),
      'wizard-weld-recorded': phone => phone.pressKeys('common.back'),
      'wizard-leave-menu': phone => phone.pressKeys('common.close'),
      'wizard-discard-dialog': phone => phone.pressKeys('wizard.leave.discard'),
      'projects-draft': phone =>
        phone.pressKeys(
          'wizard.leave.cancel',
          'common.close',
          'wizard.leave.keep',
          'common.back',
        ),
      'wizard-other-project': async phone => {
        await phone.openProject(EMPTY_PROJECT);
        await phone.pressKeys('wizard.newWeld');
      },
    },
  },
  'denied permissions': {
    email,
    scenes: {
      'wizard-prepare-denied': async phone => {
        for (const label of ['Camera', 'Location', 'Bluetooth'] as const) {
          await phone.panel.setPermission(label, 'blocked');
        }
        await phone.openProject(EMPTY_PROJECT);
        await phone.pressKeys('wizard.newWeld');
      },
      'wizard-barcode-denied': phone => phone.wizard.tickChecklist(),
      'pairing-denied': phone => phone.pressKeys('wizard.unitDisconnected'),
      'wizard-position-denied': async phone => {
        await phone.panel.setPermission('Bluetooth', 'granted');
        await phone.pressKeys('common.back', 'wizard.barcode.typeInstead');
        await phone.fillField(
          'wizard.barcode.fieldLabel',
          '940706311103402640955532',
        );
        await phone.pressKeys('wizard.barcode.use');
        await phone.wizard.confirmBarcode();
        await phone.wizard.waitForUnit();
        await phone.panel.finishWeld('failed');
        await phone.wizard.waitForStep(4);
      },
      'wizard-photos-denied': phone =>
        phone.pressKeys('wizard.position.continueWithout'),
    },
  },
  'unit and position problems': {
    email,
    scenes: {
      'wizard-records-empty': async phone => {
        await phone.panel.setGps('inaccurate');
        await phone.openProject(EMPTY_PROJECT);
        await phone.wizard.advanceToWeld('Tee d110');
        await phone.pressKeys('wizard.records.open');
      },
      'wizard-weld-reconnecting': async phone => {
        await phone.pressKeys('common.back');
        await phone.panel.pressButton('Leave range');
        await phone.waitForKey('wizard.weld.reconnecting');
      },
      'wizard-weld-counter-reset': async phone => {
        await phone.panel.pressButton('Reset counter');
        await phone.panel.finishWeld('aborted');
        await phone.panel.finishWeld('ok');
        await phone.panel.pressButton('Return to range');
        await phone.skipSeconds(10);
        await phone.waitForKey('wizard.weld.needsRecord');
      },
      'wizard-records': phone => phone.pressKeys('wizard.records.open'),
      'wizard-records-dialog': phone =>
        phone.pressRow(phone.t('welds.outcomes.aborted')),
      'wizard-position-rough': async phone => {
        await phone.pressKeys('wizard.records.confirm');
        await phone.wizard.waitForStep(4);
        await phone.skipSeconds(31);
      },
      'wizard-position-loading': async phone => {
        await phone.panel.setGps('noFix');
        await phone.pressKeys('wizard.position.retry');
        await phone.skipSeconds(8);
      },
      'pairing-off': async phone => {
        await phone.pressKeys('wizard.unitConnected');
        await phone.panel.selectOption('Bluetooth radio', 'false');
      },
    },
  },
  'sync queue': {
    scenes: {
      'live-unsent': async phone => {
        await phone.openProject(BUSY_PROJECT);
        await phone.waitForText('1246');
        await phone.panel.setNetwork('offline');
        await phone.wizard.recordWeld({photoCount: 2});
        await phone.skipSeconds(1);
      },
      'projects-unsent': async phone => {
        await phone.skipSeconds(10);
        await phone.pressKeys('common.back');
      },
      'queue-offline': phone => phone.pressRow(phone.t('sync.title')),
      'queue-loading': phone => phone.panel.setNetwork('stalled'),
      'queue-error': async phone => {
        await phone.panel.setNetwork('refusing');
        await phone.waitForKey('sync.failures.server');
        await phone.skipSeconds(10);
      },
      'profile-sign-out-dialog': phone =>
        phone.pressKeys('common.back', 'profile.title', 'profile.signOut'),
    },
  },
  'rejected weld': {
    scenes: {
      'queue-denied': async phone => {
        await phone.openProject(EMPTY_PROJECT);
        await phone.wizard.advanceToPhotos();
        await phone.wizard.takePhotos(1);
        await phone.wizard.openReview();
        await phone.pressKeys(
          'common.close',
          'wizard.leave.keep',
          'projects.moreActions',
          'completion.complete',
          'completion.complete',
          'common.back',
          'sync.title',
        );
        await phone.pressRow(phone.t('wizard.draft.title'));
        await phone.wizard.saveWeld();
        await phone.openApp();
        await phone.pressRow(phone.t('sync.title'));
        await phone.waitForKey('sync.reasons.completed');
      },
      'queue-delete-dialog': phone => phone.pressKeys('sync.delete'),
      'deletion-unsent': async phone => {
        await phone.pressKeys('sync.keep', 'common.back', 'profile.title');
        await phone.pressRow(phone.t('deletion.request'));
      },
    },
  },
};

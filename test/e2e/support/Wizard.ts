import {expect} from '@playwright/test';

import type {SampleLabelName} from '../../../dev/preview/panel/BarcodeSection';
import type {WeldInput} from '../../../models/api';
import {CHECKLIST_ITEMS, DRAFT_STEPS} from '../../../models/draft';
import type {Phone} from './Phone';

export type WeldOptions = {
  label?: SampleLabelName;
  result?: WeldInput['result'];
  errorCode?: string;
  photoCount?: number;
};

/** The new weld wizard, entered from an open project. */
export class Wizard {
  constructor(private readonly phone: Phone) {}

  /** Goes through every step, pairing first if need be, and saves. */
  async recordWeld(options: WeldOptions = {}) {
    await this.advanceToPhotos(options);
    await this.takePhotos(options.photoCount ?? 1);
    await this.openReview();
    await this.saveWeld();
  }

  async advanceToPhotos({label, result, errorCode}: WeldOptions = {}) {
    await this.advanceToWeld(label);
    await this.phone.panel.finishWeld(result, errorCode);
    await this.waitForStep(5);
  }

  /** Ends at "Waiting for unit". */
  async advanceToWeld(label?: SampleLabelName) {
    await this.phone.pressButton(this.phone.t('wizard.newWeld'));
    await this.tickChecklist();
    await this.phone.panel.scanLabel(label);
    await this.confirmBarcode();
    await this.waitForUnit();
  }

  async tickChecklist() {
    for (const item of CHECKLIST_ITEMS) {
      const name = this.phone.t(`wizard.prepare.${item}`);
      await this.phone.app.getByRole('checkbox', {name}).click();
    }
    await this.waitForStep(2);
  }

  /** A repeat confirmation takes the position of Next. */
  async confirmBarcode() {
    const {phone} = this;
    await phone
      .getButton(phone.t('wizard.barcode.next'))
      .or(phone.getButton(phone.t('wizard.repeat.confirm')))
      .or(phone.getButton(phone.t('wizard.repeat.confirmProbable')))
      .click();
    await this.waitForStep(3);
  }

  async waitForUnit() {
    const waitingText = this.phone.getText(this.phone.t('wizard.weld.waiting'));
    const connectButton = this.phone.getButton(
      this.phone.t('wizard.weld.connect'),
    );
    await expect(waitingText.or(connectButton)).toBeVisible();
    if (await connectButton.isVisible()) {
      await connectButton.click();
      await this.phone.pressButton(
        this.phone.t('pairing.connectTo', {name: 'Van 2'}),
      );
      await this.phone.pressButton(this.phone.t('pairing.backToWeld'));
    }
    await expect(waitingText).toBeVisible();
  }

  async takePhotos(photoCount: number) {
    for (let number = 1; number <= photoCount; number++) {
      await this.phone.pressButton(this.phone.t('wizard.photos.take'));
      await this.phone.pressButton(this.phone.t('wizard.photos.shutter'));
      await expect(
        this.phone.getButton(this.phone.t('wizard.photos.remove', {number})),
      ).toBeVisible();
    }
  }

  async openReview() {
    await this.phone.pressButton(this.phone.t('wizard.photos.next'));
    await this.waitForStep(6);
  }

  async saveWeld() {
    await this.phone.pressButton(this.phone.t('wizard.review.save'));
    await expect(this.getStepTitle(6)).toBeHidden();
  }

  getStepTitle(number: number) {
    const name = this.phone.t('wizard.stepTitle', {
      number,
      total: DRAFT_STEPS.length,
      name: '',
    });
    return this.phone.app.getByRole('heading', {name});
  }

  waitForStep(number: number) {
    return expect(this.getStepTitle(number)).toBeVisible();
  }
}

import {expect} from '@playwright/test';

import type {SampleLabelName} from '../../../dev/preview/panel/BarcodeSection';
import type {WeldInput} from '../../../models/api';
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
    await this.phone.pressButton('New weld');
    await this.tickChecklist();
    await this.phone.panel.scanLabel(label);
    await this.confirmBarcode();
    await this.waitForUnit();
  }

  async tickChecklist() {
    for (const name of ['Peel', 'Clean', 'Install']) {
      await this.phone.app.getByRole('checkbox', {name}).click();
    }
    await this.waitForStep(2);
  }

  /** A repeat confirmation takes the position of Next. */
  async confirmBarcode() {
    await this.phone.pressButton(
      /^(Next: weld|Confirm new joint|Weld anyway)$/,
    );
    await this.waitForStep(3);
  }

  async waitForUnit() {
    const waitingText = this.phone.getText('Waiting for unit');
    const connectButton = this.phone.getButton('Connect unit');
    await expect(waitingText.or(connectButton)).toBeVisible();
    if (await connectButton.isVisible()) {
      await connectButton.click();
      await this.phone.pressButton('Connect to Van 2');
      await this.phone.pressButton('Back to the weld');
    }
    await expect(waitingText).toBeVisible();
  }

  async takePhotos(photoCount: number) {
    for (let number = 1; number <= photoCount; number++) {
      await this.phone.pressButton('Take photo');
      await this.phone.pressButton('Capture');
      await expect(
        this.phone.getButton(`Remove photo ${number}`),
      ).toBeVisible();
    }
  }

  async openReview() {
    await this.phone.pressButton('Review and save');
    await this.waitForStep(6);
  }

  async saveWeld() {
    await this.phone.pressButton('Save weld');
    await expect(this.getStepTitle(6)).toBeHidden();
  }

  getStepTitle(number: number) {
    return this.phone.app.getByRole('heading', {name: `Step ${number} of 6`});
  }

  waitForStep(number: number) {
    return expect(this.getStepTitle(number)).toBeVisible();
  }
}

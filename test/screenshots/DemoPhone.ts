import {expect} from '@playwright/test';
import type {ParseKeys} from 'i18next';

import {Phone} from '../e2e/support/Phone';
import {Wizard} from '../e2e/support/Wizard';
import type {Variant} from './options';

export const BUSY_PROJECT = {name: 'Bypass Road North'};
export const EMPTY_PROJECT = {name: 'Business Park East'};
export const COMPLETED_PROJECT = {name: 'Mill Street Renewal'};

/** Lists measure their rows again after a resize, which takes a few frames. */
const LAYOUT_FRAME_COUNT = 8;

/** The demo's phone, addressed by translation keys so that a scene works in every language. */
export class DemoPhone extends Phone {
  readonly wizard = new Wizard(this);

  /** Presses the button with each text in turn. In a dialog, the dialog's button wins. */
  async pressKeys(...keys: ParseKeys[]) {
    for (const key of keys) {
      await this.getButton(this.t(key)).last().click();
    }
  }

  /** Presses the first list row or button that contains `text`. */
  pressRow(text: string) {
    return this.app.getByRole('button', {name: text}).first().click();
  }

  chooseOption(name: string) {
    return this.app.getByRole('radio', {name}).first().click();
  }

  selectTab(key: ParseKeys) {
    return this.openTab(this.t(key));
  }

  fillField(key: ParseKeys, text: string) {
    return this.getField(this.t(key)).fill(text);
  }

  waitForText(text: string) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  waitForKey(key: ParseKeys) {
    return this.waitForText(this.t(key));
  }

  getHeading(name: string) {
    return this.app.getByRole('heading', {name});
  }

  /** Makes the app's timers and its clock jump ahead. */
  skipSeconds(durationS: number) {
    return this.page.clock.fastForward(durationS * 1000);
  }

  async applyVariant({colorScheme, size}: Variant) {
    await this.page.emulateMedia({colorScheme});
    await this.page.locator('#phone').evaluate(
      async (element, {width, height, frameCount}) => {
        element.style.cssText = `width: ${width}px; height: ${height}px; border-radius: 0`;
        for (let index = 0; index < frameCount; index += 1) {
          await new Promise(requestAnimationFrame);
        }
      },
      {...size, frameCount: LAYOUT_FRAME_COUNT},
    );
  }

  async captureScreen(path?: string) {
    const clip = await this.page.locator('#phone').boundingBox();
    return this.page.screenshot({path, clip: clip ?? undefined});
  }
}

import {readFile} from 'node:fs/promises';

import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';
import i18next, {type TFunction} from 'i18next';

import {getDeepLinkPath} from '../../../dev/mail';
import {initTranslation} from '../../../translation';
import {ControlPanel} from './ControlPanel';
import {captureSignInCode} from './mailbox';

initTranslation([]);

/** A string must match the whole text. */
type Name = string | RegExp;

/** One preview in its own browser context: the app and its control panel. */
export class Phone {
  readonly app: FrameLocator;
  readonly panel: ControlPanel;
  /** Returns the app's texts in the phone's language. */
  readonly t: TFunction;

  constructor(readonly page: Page, languageTag = 'en') {
    this.t = i18next.getFixedT(languageTag);
    this.app = page.frameLocator('iframe[title="Phone"]');
    this.panel = new ControlPanel(page);
  }

  /** Screens below the current one stay mounted, so only visible text matches. */
  getText(text: Name): Locator {
    return this.app.getByText(text, {exact: true}).filter({visible: true});
  }

  getButton(name: Name): Locator {
    return this.app.getByRole('button', {name, exact: true});
  }

  getField(label: Name): Locator {
    return this.app.getByRole('textbox', {name: label, exact: true});
  }

  pressButton(name: Name) {
    return this.getButton(name).click();
  }

  openTab(name: Name) {
    return this.app.getByRole('tab', {name, exact: true}).click();
  }

  /** Starts or restarts the app. Stored data and the simulation are kept. */
  async openApp() {
    await this.page.goto('/');
  }

  /** Starts the app from a link in an email. */
  async openLink(link: string) {
    await this.page.goto(getDeepLinkPath(link));
  }

  /** Starts the app signed in, without going through the sign-in screen. */
  async openAppAs({email}: {email: string}) {
    await this.page.goto(`/?${new URLSearchParams({login: email})}`);
    await expect(
      this.app.getByRole('tab', {name: this.t('projects.active')}),
    ).toBeVisible();
  }

  /** Fills in the open sign-in screen, with the code from the email. */
  async signIn(email: string) {
    await this.getField(this.t('common.email')).fill(email);
    const code = await captureSignInCode(email, () =>
      this.pressButton(this.t('auth.sendCode')),
    );
    await this.getField(this.t('auth.codeLabel')).fill(code);
  }

  /** Fills in the profile that follows a user's first sign-in. */
  async completeProfile(displayName: string) {
    await this.getField(this.t('auth.name')).fill(displayName);
    await this.pressButton(this.t('auth.continue'));
  }

  async openProject({name}: {name: string}) {
    await this.app.getByRole('button', {name}).click();
    await expect(
      this.app.getByRole('tab', {name: this.t('projects.tabs.map')}),
    ).toBeVisible();
  }

  /** Returns the file that `shareFile` hands to the share sheet. */
  async captureSharedFile(shareFile: () => Promise<unknown>) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', {timeout: 60_000}),
      shareFile(),
    ]);
    const content = await readFile(await download.path());
    return {name: download.suggestedFilename(), content};
  }
}

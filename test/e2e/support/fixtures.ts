import {test as base, expect, type Page} from '@playwright/test';

import type {Project} from '../../../models/api';
import {Account} from './Account';
import {Phone} from './Phone';

type Fixtures = {
  phone: Phone;
  /** Shares no storage, unit or network setting with `phone`. */
  secondPhone: Phone;
  /** A new user who may create projects. */
  manager: Account;
  /** An empty project of `manager`. */
  project: Project;
  /** A new user who is a welder in `project`. */
  welder: Account;
};

/** Fails the test if the app throws an error that nothing handles. */
async function providePhone(
  page: Page,
  runTest: (phone: Phone) => Promise<void>,
) {
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));
  await runTest(new Phone(page));
  expect(pageErrors, 'unhandled errors in the app').toEqual([]);
}

export const test = base.extend<Fixtures>({
  phone: ({page}, provide) => providePhone(page, provide),
  async secondPhone({browser}, provide) {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
  manager: async ({}, provide) => provide(await Account.create()),
  project: async ({manager}, provide) => provide(await manager.createProject()),
  welder: async ({manager, project}, provide) =>
    provide(await manager.addMember(project, 'welder')),
});

export {expect};

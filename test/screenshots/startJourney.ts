import type {Page} from '@playwright/test';

import {createDemoState} from '../../dev/preview/demoState';
import {SAMPLE_ACCOUNTS} from '../../dev/samples/accounts';
import {DemoPhone} from './DemoPhone';
import type {Journey} from './journey';

/** A working afternoon, so that every run shows the same welds and dates. */
export const START_TIME_MS = Date.parse('2026-10-15T14:37:00+02:00');

export async function startJourney(
  page: Page,
  locale: string | undefined,
  {email = SAMPLE_ACCOUNTS.manager.email, arrange}: Journey,
): Promise<DemoPhone> {
  const state = createDemoState(START_TIME_MS);
  arrange?.(state);
  await page.addInitScript(`window.demoSeed = ${JSON.stringify(state)}`);
  await page.clock.install({time: START_TIME_MS});

  const phone = new DemoPhone(page, locale);
  if (email === null) {
    await phone.openApp();
  } else {
    await page.goto(`/?${new URLSearchParams({login: email})}`);
  }
  await phone.panel.root.getByRole('heading').first().waitFor();
  return phone;
}

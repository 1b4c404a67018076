import {existsSync} from 'node:fs';
import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {e2eConfig} from './dev/stack/stackConfig';

/** Without a match, Playwright uses the browser that it installed itself. */
function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(directory, name),
      ),
    )
    .find(existsSync);
}

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 30_000,
    baseURL: e2eConfig.previewUrl,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: {width: 1280, height: 900},
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without a graphics card, the emulated GPU is far slower than plain software rendering.
      args: ['--disable-gpu'],
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: {
    command: 'tsx dev/stack/startE2e.ts',
    wait: {stdout: /The end-to-end stack is ready/},
    timeout: 240_000,
    gracefulShutdown: {signal: 'SIGINT', timeout: 15_000},
  },
});

import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {ROOT_DIRECTORY} from '../../dev/stack/stackConfig';
import e2eConfig from '../../playwright.config';
import {LANGUAGE_TAGS, PIXEL_RATIO, PORT} from './options';

const dataDirectory = path.join(
  ROOT_DIRECTORY,
  '.dev-data',
  `screenshots-${PORT}`,
);
const viteOptions = `--config dev/vite.config.mts --mode demo --logLevel warn --outDir "${dataDirectory}/preview"`;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testMatch: 'scenes.spec.ts',
  outputDir: path.join(dataDirectory, 'results'),
  fullyParallel: true,
  reporter: 'list',
  timeout: 900_000,
  expect: e2eConfig.expect,
  use: {
    ...e2eConfig.use,
    baseURL,
    deviceScaleFactor: PIXEL_RATIO,
    viewport: {width: 1400, height: 1040},
  },
  projects: LANGUAGE_TAGS.map(locale => ({name: locale, use: {locale}})),
  webServer: {
    command: `npx vite build ${viteOptions} --emptyOutDir && npx vite preview ${viteOptions}`,
    cwd: ROOT_DIRECTORY,
    env: {PORT: String(PORT)},
    url: baseURL,
    timeout: 240_000,
    gracefulShutdown: {signal: 'SIGINT', timeout: 5_000},
  },
});

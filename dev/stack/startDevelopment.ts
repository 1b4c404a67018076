import {randomBytes} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {SAMPLE_ACCOUNTS} from '../samples/accounts';
import {renderPhotoJpeg} from '../samples/photoJpeg';
import {createSampleProjects} from '../samples/projects';
import {PHOTO_VARIANT_COUNT} from '../samples/welds';
import {createStack, VITE_OPTIONS} from './stack';
import {developmentConfig} from './stackConfig';

/** The key is stored so that sessions survive a restart. */
function loadSecretKey(dataDirectory: string): string {
  const keyPath = path.join(dataDirectory, 'secret-key');
  if (!existsSync(keyPath)) {
    mkdirSync(dataDirectory, {recursive: true});
    writeFileSync(keyPath, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return readFileSync(keyPath, 'utf8');
}

async function createSamplesJson(): Promise<string> {
  const jpegs = await Promise.all(
    Array.from({length: PHOTO_VARIANT_COUNT}, (_, variant) =>
      renderPhotoJpeg(variant),
    ),
  );
  return JSON.stringify({
    accounts: SAMPLE_ACCOUNTS,
    projects: createSampleProjects(Date.now()),
    jpegs: jpegs.map(jpeg => jpeg.toString('base64')),
  });
}

async function startDevelopment() {
  const {dataDirectory, previewUrl} = developmentConfig;
  const stack = createStack(developmentConfig, loadSecretKey(dataDirectory));
  await stack.checkPorts();
  stack.prepareDatabase({dropExisting: false});
  stack.runCommand(
    'python dev/stack/seed.py',
    'Storing the sample data failed.',
    await createSamplesJson(),
  );
  stack.startProcesses(`vite ${VITE_OPTIONS}`);
  await stack.waitUntilReady();
  console.log(`\nTrenchlog is running at ${previewUrl} (Ctrl-C stops it)\n`);
}

void startDevelopment();

import {randomBytes} from 'node:crypto';
import {rmSync} from 'node:fs';
import path from 'node:path';

import {createStack, VITE_OPTIONS} from './stack';
import {e2eConfig} from './stackConfig';

async function startE2e() {
  const {dataDirectory} = e2eConfig;
  // Rate-limit counters are keyed by the secret, so a new one starts them at zero.
  const stack = createStack(e2eConfig, randomBytes(32).toString('hex'));
  await stack.checkPorts();
  stack.prepareDatabase({dropExisting: true});
  rmSync(dataDirectory, {recursive: true, force: true});

  const outputDirectory = path.join(dataDirectory, 'preview');
  const options = `${VITE_OPTIONS} --outDir "${outputDirectory}"`;
  stack.runCommand(`vite build ${options} --emptyOutDir`, 'The build failed.');
  stack.startProcesses(`vite preview ${options}`);
  await stack.waitUntilReady();
  console.log('The end-to-end stack is ready');
}

void startE2e();

import {get, set} from 'idb-keyval';

import type {FileRef} from '../../services/device/files';
import {createMemoryBackend} from '../memory-api/memoryBackend';
import {createMemoryState, type MemoryState} from '../memory-api/memoryState';
import type {Backend} from './backend';
import {createDemoState} from './demoState';
import {stores} from './device/database';
import {readBlob} from './device/files';
import {watchSimulation} from './simulation';

declare global {
  interface Window {
    /** Replaces the sample data when a script sets it before the first start. */
    demoSeed?: MemoryState;
  }
}

const STATE_KEY = 'state-v1';

async function readDataUrl(file: FileRef): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(file));
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
  });
}

export async function createDemoBackend(): Promise<Backend> {
  const storedState = await get<MemoryState>(STATE_KEY, stores.demo);
  const state = storedState
    ? createMemoryState(storedState)
    : window.demoSeed ?? createDemoState(Date.now());
  const backend = createMemoryBackend({
    state,
    storePhoto: readDataUrl,
    onRequestHandled: () => set(STATE_KEY, state, stores.demo),
  });
  watchSimulation(({network}) => network, backend.setNetworkMode);

  return {
    description: 'The API runs in this browser, without a server.',
    createApi: backend.createApi,
    listMessages: async () =>
      state.mails.map(({email, text}) => ({recipient: email, text})).reverse(),
  };
}

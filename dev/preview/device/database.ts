import {clear, createStore, set, type UseStore} from 'idb-keyval';

import {useSimulation} from '../simulation';

const createNamedStore = (name: string) =>
  createStore(`trenchlog-${import.meta.env.MODE}-${name}`, name);

export const stores = {
  items: createNamedStore('items'),
  secrets: createNamedStore('secrets'),
  files: createNamedStore('files'),
  demo: createNamedStore('demo'),
};

export async function writeValue(store: UseStore, key: string, value: unknown) {
  if (useSimulation.getState().isStorageFull) {
    throw new Error(`ENOSPC: cannot write key "${key}"`);
  }
  await set(key, value, store);
}

export async function clearStores() {
  await Promise.all(Object.values(stores).map(store => clear(store)));
}

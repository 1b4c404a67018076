import {del, get, keys, set} from 'idb-keyval';

import type {KeyValueStorage} from '../../../services/device/keyValueStorage';
import type {SecureStorage} from '../../../services/device/secureStorage';
import {stores, writeValue} from './database';

const SECRET_KEY = 'secret';

export const storage: KeyValueStorage = {
  getItem: async key => (await get<string>(key, stores.items)) ?? null,
  setItem: (key, value) => writeValue(stores.items, key, value),
  removeItem: key => del(key, stores.items),
  getAllKeys: () => keys<string>(stores.items),
};

export const secureStorage: SecureStorage = {
  readSecret: async () =>
    (await get<string>(SECRET_KEY, stores.secrets)) ?? null,
  writeSecret: secret => set(SECRET_KEY, secret, stores.secrets),
  deleteSecret: () => del(SECRET_KEY, stores.secrets),
};

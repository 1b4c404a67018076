import type {KeyValueStorage} from '../../services/device/keyValueStorage';
import type {SecureStorage} from '../../services/device/secureStorage';

/** The size of Android's cursor window. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

export function createFakeStorage() {
  const items = new Map<string, string>();
  const unreadableKeys = new Set<string>();
  let isFull = false;

  const storage: KeyValueStorage = {
    async getItem(key) {
      const value = items.get(key) ?? null;
      if (
        unreadableKeys.has(key) ||
        (value?.length ?? 0) > MAX_READABLE_LENGTH
      ) {
        throw new Error(`Cannot read the value of key "${key}"`);
      }
      return value;
    },
    async setItem(key, value) {
      if (isFull) {
        throw new Error(`ENOSPC: cannot write key "${key}"`);
      }
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };

  return {
    ...storage,
    items,
    /** `getItem` rejects for the keys in this set. */
    unreadableKeys,
    setFull(newIsFull: boolean) {
      isFull = newIsFull;
    },
  };
}

export function createFakeSecureStorage(): SecureStorage {
  let storedSecret: string | null = null;

  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async deleteSecret() {
      storedSecret = null;
    },
  };
}

import {setGenericPassword} from 'react-native-keychain';

import {secureStorage} from './secureStorage';

const mockAppData = new Map();
const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockAppData.get(key) ?? null,
    setItem: async (key, value) => mockAppData.set(key, value),
  }),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {},
  getGenericPassword: async ({service}) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({service}) => mockKeychain.delete(service),
  setGenericPassword: jest.fn(async (_username, password, {service}) =>
    mockKeychain.set(service, {password}),
  ),
}));

beforeEach(() => secureStorage.writeSecret('token'));

test('reads the secret that was written', async () => {
  expect(await secureStorage.readSecret()).toBe('token');
});

test('reads null after a delete', async () => {
  await secureStorage.deleteSecret();

  expect(await secureStorage.readSecret()).toBeNull();
});

test('ignores a secret left by an earlier installation', async () => {
  mockAppData.clear();

  expect(await secureStorage.readSecret()).toBeNull();
});

test('keeps the secret on this phone and readable while it is locked', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'afterFirstUnlockThisDeviceOnly',
  );
});

test('rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.writeSecret('next')).rejects.toThrow('rejected');
});

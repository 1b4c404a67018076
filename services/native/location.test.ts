import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import {flushPromises} from '../../test/fakes/manualClock';
import {createLocationProvider} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const POSITION = {
  coords: {latitude: 48.1, longitude: 11.5, accuracy: 4},
  timestamp: 1000,
};

const createProvider = (status = 'granted') =>
  createLocationProvider({checkPermission: async () => status});

async function startWatch(provider = createProvider()) {
  const onFix = jest.fn();
  const onError = jest.fn();
  const unsubscribe = provider.watchLocation(onFix, onError);
  await flushPromises();
  const [emitPosition, emitError, options] =
    Geolocation.watchPosition.mock.lastCall ?? [];
  return {onFix, onError, unsubscribe, emitPosition, emitError, options};
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  Geolocation.watchPosition.mockReturnValue(1000);
});

test('asks for precise fixes and no cached one', async () => {
  const {options} = await startWatch();

  expect(options).toMatchObject({
    enableHighAccuracy: true,
    maximumAge: 0,
    distanceFilter: 0,
  });
});

test('uses the network provider with approximate permission', async () => {
  const {options} = await startWatch(createProvider('approximate'));

  expect(options.enableHighAccuracy).toBe(false);
});

test('keeps the time of an iOS fix, which may be cached', async () => {
  const {onFix, emitPosition} = await startWatch();

  emitPosition(POSITION);

  expect(onFix).toHaveBeenCalledWith({
    lat: 48.1,
    lng: 11.5,
    accuracyM: 4,
    timestampMs: 1000,
  });
});

test("stamps an Android GPS fix with the phone's clock", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Date, 'now').mockReturnValue(86_401_000);
  const {onFix, emitPosition} = await startWatch();

  emitPosition(POSITION);

  expect(onFix.mock.lastCall[0].timestampMs).toBe(86_401_000);
});

test('ignores a fix that iOS marks as invalid', async () => {
  const {onFix, emitPosition} = await startWatch();

  emitPosition({...POSITION, coords: {...POSITION.coords, accuracy: -1}});

  expect(onFix).not.toHaveBeenCalled();
});

test('reports denied without starting a watch', async () => {
  const {onError} = await startWatch(createProvider('blocked'));

  expect(onError).toHaveBeenCalledWith('denied');
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test.each([
  ['android', 1, ['denied']],
  ['android', 2, ['unavailable']],
  ['ios', 1, ['unavailable']],
  ['ios', 2, []],
])('on %s, error code %i reports %j', async (platform, code, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const {onError, emitError} = await startWatch();

  emitError({code, PERMISSION_DENIED: 1});

  expect(onError.mock.calls.flat()).toEqual(expected);
});

test('keeps the watch until the last caller unsubscribes', async () => {
  const provider = createProvider();
  const first = await startWatch(provider);
  const second = await startWatch(provider);
  Geolocation.clearWatch.mockClear();

  first.unsubscribe();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  second.unsubscribe();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('starts no watch for a caller that left during the permission check', async () => {
  const unsubscribe = createProvider().watchLocation(jest.fn(), jest.fn());

  unsubscribe();
  await flushPromises();

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

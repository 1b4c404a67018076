import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';

import {flushPromises} from '../../test/fakes/manualClock';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

function setAndroidApiLevel(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  requestMultiple.mockResolvedValue({});
});

test.each([
  [30, [FINE]],
  [31, [SCAN, CONNECT]],
])('for Bluetooth on API level %i, requests %j', async (apiLevel, expected) => {
  setAndroidApiLevel(apiLevel);

  await permissions.requestPermission('bluetooth');

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['approximate', 'denied', 'granted'],
  ['approximate', 'blocked', 'granted'],
  ['requestable', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])(
  'Android location is %s when fine is %s and coarse is %s',
  async (expected, fine, coarse) => {
    setAndroidApiLevel(34);
    requestMultiple.mockResolvedValue({[FINE]: fine, [COARSE]: coarse});

    expect(await permissions.requestPermission('location')).toBe(expected);
  },
);

test.each([
  ['granted', 'full'],
  ['approximate', 'reduced'],
])('iOS location is %s at %s accuracy', async (expected, accuracy) => {
  checkMultiple.mockResolvedValue({location: 'granted'});
  checkLocationAccuracy.mockResolvedValue(accuracy);

  expect(await permissions.checkPermission('location')).toBe(expected);
});

test('does not blame the permission when Bluetooth is off on iOS', async () => {
  requestMultiple.mockResolvedValue({bluetooth: 'unavailable'});

  expect(await permissions.requestPermission('bluetooth')).toBe('granted');
});

test('shows no prompt for a check', async () => {
  checkMultiple.mockResolvedValue({camera: 'denied'});

  expect(await permissions.checkPermission('camera')).toBe('requestable');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('on Android, holds a request until the previous prompt is answered', async () => {
  setAndroidApiLevel(34);
  let answerPrompt;
  requestMultiple.mockReturnValueOnce(
    new Promise(resolve => (answerPrompt = resolve)),
  );
  void permissions.requestPermission('location');
  const cameraRequest = permissions.requestPermission('camera');
  await flushPromises();
  expect(requestMultiple).toHaveBeenCalledTimes(1);

  answerPrompt({});

  expect(await cameraRequest).toBe('granted');
});

import {BleErrorCode, BleManager} from 'react-native-ble-plx';

import {createBluetoothTransport} from './bluetooth';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const subscription = {remove() {}};
const neverResolve = () => new Promise(() => {});
let manager;
let peripheral;

const connectPeripheral = () =>
  createBluetoothTransport().connect('AA', 'service', 5000);

async function subscribeToStatus() {
  const onNotification = jest.fn();
  (await connectPeripheral()).subscribe('status', onNotification);
  const emit = peripheral.monitorCharacteristicForService.mock.lastCall[2];
  return {onNotification, emit};
}

beforeEach(() => {
  jest.useFakeTimers();
  peripheral = {
    id: 'AA',
    discoverAllServicesAndCharacteristics: jest.fn(async () => {}),
    writeCharacteristicWithResponseForService: jest.fn(),
    monitorCharacteristicForService: jest.fn(() => subscription),
  };
  manager = {
    onStateChange: jest.fn(listener => {
      Promise.resolve('PoweredOn').then(listener);
      return subscription;
    }),
    startDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(async () => peripheral),
    cancelDeviceConnection: jest.fn(async () => {}),
  };
  BleManager.mockReset().mockImplementation(() => manager);
});

test('creates no manager, and so no iOS prompt, before first use', () => {
  createBluetoothTransport();

  expect(BleManager).not.toHaveBeenCalled();
});

test('reports settled states and skips transient ones', () => {
  const states = [];
  manager.onStateChange.mockReturnValue(subscription);
  createBluetoothTransport().watchState(state => states.push(state));

  ['Unknown', 'PoweredOff', 'Resetting', 'PoweredOn', 'Unauthorized'].forEach(
    manager.onStateChange.mock.lastCall[0],
  );

  expect(states).toEqual(['off', 'on', 'denied']);
});

test("decodes an advertisement's manufacturer data", () => {
  const onAdvertisement = jest.fn();
  createBluetoothTransport().scan('service', onAdvertisement, jest.fn());

  manager.startDeviceScan.mock.lastCall[2](null, {
    id: 'AA',
    localName: 'Van 2',
    manufacturerData: '//9F',
    rssi: -60,
  });

  expect(onAdvertisement).toHaveBeenCalledWith({
    peripheralId: 'AA',
    localName: 'Van 2',
    manufacturerData: Uint8Array.of(0xff, 0xff, 0x45),
    rssi: -60,
  });
});

test('writes bytes above 0x7f unchanged', async () => {
  const connection = await connectPeripheral();

  await connection.write('request', Uint8Array.of(0x00, 0x80, 0xff));

  expect(
    peripheral.writeCharacteristicWithResponseForService,
  ).toHaveBeenCalledWith('service', 'request', 'AID/');
});

test('delivers a notification as bytes', async () => {
  const {onNotification, emit} = await subscribeToStatus();

  emit(null, {value: 'AID/'});

  expect(onNotification).toHaveBeenCalledWith(Uint8Array.of(0, 0x80, 0xff));
});

test('drops the link when notifications fail', async () => {
  const {emit} = await subscribeToStatus();

  emit({errorCode: BleErrorCode.CharacteristicNotifyChangeFailed}, null);

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('AA');
});

test('keeps the link when a subscription is cancelled', async () => {
  const {emit} = await subscribeToStatus();

  emit({errorCode: BleErrorCode.OperationCancelled}, null);

  expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
});

test('cancels the attempt when service discovery exceeds the timeout', async () => {
  peripheral.discoverAllServicesAndCharacteristics = neverResolve;
  const result = connectPeripheral().catch(error => error);

  await jest.advanceTimersByTimeAsync(5000);

  expect((await result).message).toContain('timeoutMs=5000');
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('AA');
});

test('keeps an established link after the timeout has passed', async () => {
  await connectPeripheral();

  await jest.advanceTimersByTimeAsync(5000);

  expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
});

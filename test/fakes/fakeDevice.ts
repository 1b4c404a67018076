import type {BluetoothTransport} from '../../services/device/bluetooth';
import type {Device} from '../../services/device/Device';
import {createFakeAppLifecycle} from './fakeAppLifecycle';
import {createFakeBackButton} from './fakeBackButton';
import {createFakeBackgroundWork} from './fakeBackgroundWork';
import {createFakeCamera} from './fakeCamera';
import {createFakeConnectivity} from './fakeConnectivity';
import {createFakeCrashReporter} from './fakeCrashReporter';
import {FakeDatePicker} from './FakeDatePicker';
import {createFakeHaptics, createFakeScreenLock} from './fakeFeedback';
import {
  createFakeFileStore,
  createFakeFileTransfer,
  createFakeShareSheet,
} from './fakeFiles';
import {createFakeLocale} from './fakeLocale';
import {createFakeLocation} from './fakeLocation';
import {FakeMapView} from './FakeMapView';
import {createFakePermissions} from './fakePermissions';
import {createFakeSecureStorage, createFakeStorage} from './fakeStorage';
import {createManualClock} from './manualClock';

const emptyBluetooth: BluetoothTransport = {
  watchState(listener) {
    listener('on');
    return () => {};
  },
  scan: () => () => {},
  async connect(peripheralId) {
    throw new Error(`No peripheral has the id "${peripheralId}"`);
  },
};

/**
 * A `Device` whose parts also expose their test controls. To replace a part,
 * spread the result. To simulate a restart, pass the same device again.
 */
export function createFakeDevice(clock = createManualClock()) {
  const files = createFakeFileStore();
  const camera = createFakeCamera();

  const device = {
    appLifecycle: createFakeAppLifecycle(),
    backButton: createFakeBackButton(),
    backgroundWork: createFakeBackgroundWork(),
    bluetooth: emptyBluetooth,
    clock,
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    files,
    fileTransfer: createFakeFileTransfer(files),
    haptics: createFakeHaptics(),
    locale: createFakeLocale(),
    location: createFakeLocation(clock),
    permissions: createFakePermissions(),
    screenLock: createFakeScreenLock(),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(),
    storage: createFakeStorage(),
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    PhotoCameraView: camera.PhotoCameraView,
    ScannerView: camera.ScannerView,
  } satisfies Device;

  return {...device, camera};
}

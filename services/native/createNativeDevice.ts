import {systemClock} from '../device/clock';
import type {Device} from '../device/Device';
import {appLifecycle} from './appLifecycle';
import {backButton} from './backButton';
import {backgroundWork} from './backgroundWork';
import {createBluetoothTransport} from './bluetooth';
import type {BuildConfiguration} from './buildConfiguration';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {DatePicker} from './DatePicker';
import {createScreenLock, haptics} from './feedback';
import {fileStore} from './fileStore';
import {fileTransfer} from './fileTransfer';
import {GoogleMapView} from './GoogleMapView';
import {keyValueStorage} from './keyValueStorage';
import {localeProvider} from './locale';
import {createLocationProvider} from './location';
import {permissions} from './permissions';
import {PhotoCameraView} from './PhotoCameraView';
import {ScannerView} from './ScannerView';
import {secureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';

export function createNativeDevice(configuration: BuildConfiguration): Device {
  return {
    appLifecycle,
    backButton,
    backgroundWork,
    bluetooth: createBluetoothTransport(),
    clock: systemClock,
    connectivity: createConnectivity(configuration.apiUrl),
    crashReporter: createCrashReporter(configuration.hasFirebase),
    files: fileStore,
    fileTransfer,
    haptics,
    locale: localeProvider,
    location: createLocationProvider(permissions),
    permissions,
    screenLock: createScreenLock(),
    secureStorage,
    shareSheet,
    storage: keyValueStorage,
    DatePicker,
    MapView: configuration.hasMapsKey ? GoogleMapView : null,
    PhotoCameraView,
    ScannerView,
  };
}

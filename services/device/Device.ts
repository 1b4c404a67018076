import type {ComponentType} from 'react';

import type {AppLifecycle} from './appLifecycle';
import type {BackButton} from './backButton';
import type {BackgroundWork} from './backgroundWork';
import type {BluetoothTransport} from './bluetooth';
import type {PhotoCameraViewProps, ScannerViewProps} from './cameraViews';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {CrashReporter} from './crashReporter';
import type {DatePickerProps} from './datePicker';
import type {Haptics, ScreenLock} from './feedback';
import type {FileStore, FileTransfer, ShareSheet} from './files';
import type {KeyValueStorage} from './keyValueStorage';
import type {LocaleProvider} from './locale';
import type {LocationProvider} from './location';
import type {MapViewProps} from './mapView';
import type {Permissions} from './permissions';
import type {SecureStorage} from './secureStorage';

/** Everything the app needs from the phone. An entry point supplies it. */
export type Device = {
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  backgroundWork: BackgroundWork;
  bluetooth: BluetoothTransport;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  files: FileStore;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  locale: LocaleProvider;
  location: LocationProvider;
  permissions: Permissions;
  screenLock: ScreenLock;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when the build has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
  ScannerView: ComponentType<ScannerViewProps>;
};

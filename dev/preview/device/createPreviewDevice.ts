import {systemClock} from '../../../services/device/clock';
import type {Device} from '../../../services/device/Device';
import {createFakeBackgroundWork} from '../../../test/fakes/fakeBackgroundWork';
import {
  createFakeHaptics,
  createFakeScreenLock,
} from '../../../test/fakes/fakeFeedback';
import {useSimulation, watchSimulation} from '../simulation';
import {appLifecycle} from './appLifecycle';
import {backButton} from './backButton';
import {bluetooth} from './bluetooth';
import {DatePicker} from './DatePicker';
import {files} from './files';
import {fileTransfer} from './fileTransfer';
import {location} from './location';
import {MapView} from './MapView';
import {permissions} from './permissions';
import {PhotoCameraView} from './PhotoCameraView';
import {ScannerView} from './ScannerView';
import {shareSheet} from './shareSheet';
import {secureStorage, storage} from './storage';

export function createPreviewDevice(): Device {
  return {
    appLifecycle,
    backButton,
    backgroundWork: createFakeBackgroundWork(),
    bluetooth,
    clock: systemClock,
    connectivity: {
      watchOnline: listener =>
        watchSimulation(({network}) => network !== 'offline', listener),
    },
    crashReporter: {
      reportFailure: (area, code) => console.warn('Failure:', area, code),
      reportRenderError: error => console.error(error),
    },
    files,
    fileTransfer,
    haptics: createFakeHaptics(),
    locale: {
      getLanguageTags() {
        const {languageTag} = useSimulation.getState();
        return languageTag ? [languageTag] : [...navigator.languages];
      },
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    location,
    permissions,
    screenLock: createFakeScreenLock(),
    secureStorage,
    shareSheet,
    storage,
    DatePicker,
    MapView,
    PhotoCameraView,
    ScannerView,
  };
}

import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
} from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../device/permissions';
import {createTaskQueue} from '../taskQueue';

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_12_API_LEVEL = 31;

function getSystemPermissions(name: PermissionName): Permission[] {
  if (Platform.OS !== 'android') {
    return {
      camera: [IOS.CAMERA],
      location: [IOS.LOCATION_WHEN_IN_USE],
      bluetooth: [IOS.BLUETOOTH],
    }[name];
  }
  return {
    camera: [ANDROID.CAMERA],
    // Android 12 ignores a request for fine location without coarse location.
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    bluetooth:
      Platform.Version >= ANDROID_12_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION],
  }[name];
}

/**
 * `unavailable` means absent hardware or, for Bluetooth on iOS, a radio that is
 * off. No setting of the app changes that, and the feature's adapter reports it.
 */
function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('blocked')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'requestable' : 'granted';
}

async function resolveStatus(
  name: PermissionName,
  queryStatuses: typeof checkMultiple,
): Promise<PermissionStatus> {
  const statuses = await queryStatuses(getSystemPermissions(name));
  const status = combineStatuses(Object.values(statuses));
  if (name !== 'location') {
    return status;
  }
  const isApproximate =
    Platform.OS === 'android'
      ? status !== 'granted' &&
        statuses[ANDROID.ACCESS_COARSE_LOCATION] === 'granted'
      : status === 'granted' && (await checkLocationAccuracy()) === 'reduced';
  return isApproximate ? 'approximate' : status;
}

// Android refuses a request while another prompt is open, which would read as
// `blocked`. iOS queues its prompts itself.
const enqueueRequest = createTaskQueue();

export const permissions: Permissions = {
  // Android reveals `blocked` only in the answer to a request.
  checkPermission: name => resolveStatus(name, checkMultiple),
  requestPermission(name) {
    const sendRequest = () => resolveStatus(name, requestMultiple);
    return Platform.OS === 'android'
      ? enqueueRequest(sendRequest)
      : sendRequest();
  },
  openSettings: () => openSettings('application'),
};

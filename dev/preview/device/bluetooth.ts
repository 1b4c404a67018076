import {systemClock} from '../../../services/device/clock';
import {DEFAULT_UNIT, FakeBluetooth} from '../../../test/fakes/FakeBluetooth';
import {watchSimulation} from '../simulation';

const SECOND_UNIT = {
  name: 'Van 1',
  serial: 'EF-20388',
  lastWeldNo: 547,
  rssi: -78,
};

export const bluetooth = new FakeBluetooth(systemClock, [
  DEFAULT_UNIT,
  SECOND_UNIT,
]);

// A unit keeps its records, and keeps welding, while the app restarts.
for (const {options, store} of bluetooth.units) {
  const key = `trenchlog-unit-v1-${options.serial}`;
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  store.subscribe(state => localStorage.setItem(key, JSON.stringify(state)));
}

watchSimulation(
  ({bluetooth: permission, isBluetoothOn}) => {
    if (permission === 'blocked') {
      return 'denied';
    }
    return isBluetoothOn ? 'on' : 'off';
  },
  state => bluetooth.setState(state),
);

import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import type {
  PermissionName,
  PermissionStatus,
} from '../../services/device/permissions';
import type {NetworkMode} from '../networkMode';

export type GpsMode = 'accurate' | 'inaccurate' | 'noFix' | 'off';

export type Simulation = Record<PermissionName, PermissionStatus> & {
  network: NetworkMode;
  gps: GpsMode;
  lat: number;
  lng: number;
  isBluetoothOn: boolean;
  isStorageFull: boolean;
  appearance: 'system' | 'light' | 'dark';
  /** Empty for the browser's languages. */
  languageTag: string;
};

/** The simulated phone's settings and surroundings. They survive a reload. */
export const useSimulation = create<Simulation>()(
  persist(
    (): Simulation => ({
      camera: 'granted',
      location: 'granted',
      bluetooth: 'granted',
      network: 'online',
      gps: 'accurate',
      lat: 48.5216,
      lng: 9.0576,
      isBluetoothOn: true,
      isStorageFull: false,
      appearance: 'system',
      languageTag: '',
    }),
    {name: 'trenchlog-simulation', version: 1},
  ),
);

/** Calls `listener` with the selected value now and after each change of it. */
export function watchSimulation<Value>(
  selectValue: (simulation: Simulation) => Value,
  listener: (value: Value) => void,
) {
  listener(selectValue(useSimulation.getState()));
  return useSimulation.subscribe((current, previous) => {
    if (selectValue(current) !== selectValue(previous)) {
      listener(selectValue(current));
    }
  });
}

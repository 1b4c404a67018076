import type {NearbyUnit} from '../../models/weldingUnit';
import type {Device} from '../device/Device';
import type {Unsubscribe} from '../device/subscription';
import {decodeAdvertisement, SERVICE_UUID} from './profile';

/**
 * Reports the units found so far, in order of discovery so that a row does not
 * move under the user's finger.
 */
export function scanUnits(
  {bluetooth, crashReporter}: Pick<Device, 'bluetooth' | 'crashReporter'>,
  onUnits: (units: NearbyUnit[]) => void,
  onError: () => void,
): Unsubscribe {
  const unitsByPeripheralId = new Map<string, NearbyUnit>();
  return bluetooth.scan(
    SERVICE_UUID,
    advertisement => {
      const unit = decodeAdvertisement(advertisement);
      const knownUnit = unitsByPeripheralId.get(unit.peripheralId);
      // The advertisement and the scan response each carry a part of the data.
      unitsByPeripheralId.set(unit.peripheralId, {
        ...unit,
        name: unit.name ?? knownUnit?.name ?? null,
        serial: unit.serial ?? knownUnit?.serial ?? null,
      });
      onUnits([...unitsByPeripheralId.values()]);
    },
    () => {
      crashReporter.reportFailure('bluetooth', 'scan_failed');
      onError();
    },
  );
}

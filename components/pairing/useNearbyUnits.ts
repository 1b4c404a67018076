import {useEffect, useState} from 'react';

import type {NearbyUnit} from '../../models/weldingUnit';
import {scanUnits} from '../../services/welding-unit/scanUnits';
import {useServices} from '../ServicesContext';

/** Scans for as long as the calling component is mounted. */
export function useNearbyUnits() {
  const {device} = useServices();
  const [units, setUnits] = useState<NearbyUnit[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      return scanUnits(device, setUnits, () => setHasFailed(true));
    }
  }, [device, hasFailed]);

  return {units, hasFailed, restartScan: () => setHasFailed(false)};
}

export const WELD_RESULTS = ['ok', 'failed', 'aborted'] as const;

/** A finished weld, as the unit reports it. */
export type UnitRecord = {
  weldNo: number;
  /** Unix seconds by the unit's own clock, which is often wrong. */
  unitStartedAtS: number;
  /** Seconds from the start of the weld to the moment the record was read. */
  ageS: number;
  durationS: number;
  nominalVoltageV: number;
  energyKJ: number | null;
  ambientTempC: number | null;
  coolingTimeS: number | null;
  result: (typeof WELD_RESULTS)[number];
  errorCode: string | null;
};

export type UnitStatus = {
  isWelding: boolean;
  /** The number of the most recently started weld; 0 before the first. */
  weldNo: number;
  elapsedS: number;
  plannedDurationS: number;
  voltageV: number;
  energyKJ: number | null;
  ambientTempC: number | null;
};

export type UnitIdentity = {
  peripheralId: string;
  name: string | null;
  serial: string | null;
};

export type NearbyUnit = UnitIdentity & {rssi: number | null};

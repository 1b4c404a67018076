import {createStore} from 'zustand/vanilla';

import type {UnitRecord, UnitStatus} from '../../models/weldingUnit';
import type {CancelTimer, Clock} from '../../services/device/clock';
import {createDataView} from '../../services/welding-unit/frames';
import type {Message} from '../../services/welding-unit/frames';
import {
  MessageType,
  PROFILE_VERSION,
} from '../../services/welding-unit/profile';
import {encodeAscii, encodeRecord, encodeStatus} from './unitPayloads';

const POWER_KW = 0.981;

const DEFAULT_SETTINGS: WeldSettings = {
  durationS: 190,
  nominalVoltageV: 40,
  ambientTempC: 8,
  coolingTimeS: 900,
};

export type WeldSettings = Pick<
  UnitRecord,
  'durationS' | 'nominalVoltageV' | 'ambientTempC' | 'coolingTimeS'
>;

export type FakeUnitOptions = {
  name: string;
  serial: string;
  /** The number of the last weld made before the fake was created. */
  lastWeldNo?: number;
  rssi?: number;
  profileVersion?: number;
};

/** Plain JSON, so that a preview can store it and restore it with `setState`. */
export type FakeUnitState = {
  weldNo: number;
  runningWeld: (WeldSettings & {startedAtMs: number}) | null;
  records: (Omit<UnitRecord, 'ageS'> & {startedAtMs: number})[];
  clockOffsetMs: number;
  isInRange: boolean;
};

/** A welding unit's behaviour. `FakeBluetooth` exposes it as a peripheral. */
export class FakeUnit {
  readonly options: FakeUnitOptions;
  readonly store;
  private readonly clock: Clock;
  private cancelTick: CancelTimer | null = null;

  constructor(clock: Clock, options: FakeUnitOptions) {
    this.clock = clock;
    this.options = options;
    this.store = createStore<FakeUnitState>(() => ({
      weldNo: options.lastWeldNo ?? 0,
      runningWeld: null,
      records: [],
      clockOffsetMs: 0,
      isInRange: true,
    }));
    this.store.subscribe(() => this.scheduleTick());
  }

  /** The weld ends with `ok` after its duration unless `finishWeld` comes first. */
  startWeld(settings: Partial<WeldSettings> = {}): void {
    const {runningWeld, weldNo} = this.store.getState();
    if (!runningWeld) {
      const startedAtMs = this.clock.getTimeMs();
      this.store.setState({
        weldNo: weldNo + 1,
        runningWeld: {...DEFAULT_SETTINGS, ...settings, startedAtMs},
      });
    }
  }

  /** Starts a weld if none is running, and skips ahead to the end of its duration. */
  finishWeld(
    result: UnitRecord['result'] = 'ok',
    errorCode: string | null = null,
  ): void {
    this.startWeld();
    const {runningWeld, weldNo, records, clockOffsetMs} = this.store.getState();
    if (!runningWeld) {
      return;
    }
    const startedAtMs = Math.min(
      runningWeld.startedAtMs,
      this.clock.getTimeMs() - runningWeld.durationS * 1000,
    );
    const record = {
      ...runningWeld,
      weldNo,
      startedAtMs,
      unitStartedAtS: Math.floor((startedAtMs + clockOffsetMs) / 1000),
      energyKJ: runningWeld.durationS * POWER_KW,
      result,
      errorCode,
    };
    this.store.setState({runningWeld: null, records: [...records, record]});
  }

  /** Out of range, the link drops and the unit cannot be found, but it keeps welding. */
  setInRange(isInRange: boolean): void {
    this.store.setState({isInRange});
  }

  setUnitTime(timeMs: number): void {
    this.store.setState({clockOffsetMs: timeMs - this.clock.getTimeMs()});
  }

  resetCounter(): void {
    this.store.setState({weldNo: 0, runningWeld: null, records: []});
  }

  getStatus(): UnitStatus {
    const {runningWeld, weldNo} = this.store.getState();
    const elapsedS = runningWeld ? this.getAgeS(runningWeld) : 0;
    return {
      isWelding: runningWeld !== null,
      weldNo,
      elapsedS,
      plannedDurationS: runningWeld?.durationS ?? 0,
      voltageV: runningWeld?.nominalVoltageV ?? 0,
      energyKJ: elapsedS * POWER_KW,
      ambientTempC: (runningWeld ?? DEFAULT_SETTINGS).ambientTempC,
    };
  }

  /** Returns the payload of the response to `request`. */
  handleRequest({type, payload}: Message): Uint8Array {
    const {serial, profileVersion = PROFILE_VERSION} = this.options;
    if (type === MessageType.information) {
      return Uint8Array.from([profileVersion, ...encodeAscii(serial)]);
    }
    if (type === MessageType.status) {
      return encodeStatus(this.getStatus());
    }
    const {records} = this.store.getState();
    const record =
      type === MessageType.latestRecord
        ? records[records.length - 1]
        : records.find(
            ({weldNo}) => weldNo === createDataView(payload).getUint32(0),
          );
    return record
      ? encodeRecord({...record, ageS: this.getAgeS(record)})
      : new Uint8Array();
  }

  private getAgeS({startedAtMs}: {startedAtMs: number}): number {
    return Math.floor((this.clock.getTimeMs() - startedAtMs) / 1000);
  }

  private scheduleTick(): void {
    this.cancelTick?.();
    const {runningWeld} = this.store.getState();
    if (!runningWeld) {
      return;
    }
    this.cancelTick = this.clock.setTimer(() => {
      if (this.getAgeS(runningWeld) >= runningWeld.durationS) {
        this.finishWeld();
      } else {
        // Notifies subscribers, so that they send the new elapsed time.
        this.store.setState({});
      }
    }, 1000);
  }
}

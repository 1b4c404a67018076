import {createStore} from 'zustand/vanilla';

import type {
  Advertisement,
  BluetoothConnection,
  BluetoothState,
  BluetoothTransport,
} from '../../services/device/bluetooth';
import type {Clock} from '../../services/device/clock';
import type {Unsubscribe} from '../../services/device/subscription';
import {
  createFrameDecoder,
  encodeFrames,
  MAX_FRAME_BYTES,
} from '../../services/welding-unit/frames';
import {
  MessageType,
  REQUEST_UUID,
  RESPONSE_UUID,
  SERVICE_UUID,
  STATUS_UUID,
} from '../../services/welding-unit/profile';
import {FakeUnit} from './FakeUnit';
import type {FakeUnitOptions} from './FakeUnit';
import {encodeAscii, encodeStatus} from './unitPayloads';

const TEST_COMPANY_ID = [0xff, 0xff];

export const DEFAULT_UNIT: FakeUnitOptions = {
  name: 'Van 2',
  serial: 'EF-20417',
  lastWeldNo: 1247,
};

/** Applies once, to the second frame of the next record that a unit sends. */
export type RecordFault = 'dropLink' | 'corruptFrame';

class FakeConnection implements BluetoothConnection {
  private readonly unit: FakeUnit;
  private readonly takeRecordFault: () => RecordFault | null;
  private readonly subscribers = new Map<string, (bytes: Uint8Array) => void>();
  private readonly disconnectListeners = new Set<() => void>();
  private readonly decodeFrame = createFrameDecoder();
  private readonly unsubscribeFromUnit: Unsubscribe;
  private statusId = 0;
  private isOpen = true;

  constructor(unit: FakeUnit, takeRecordFault: () => RecordFault | null) {
    this.unit = unit;
    this.takeRecordFault = takeRecordFault;
    this.unsubscribeFromUnit = unit.store.subscribe(({isInRange}) =>
      isInRange ? this.sendStatus() : this.close(),
    );
  }

  async write(characteristicUuid: string, bytes: Uint8Array): Promise<void> {
    if (!this.isOpen) {
      throw new Error('The connection is closed');
    }
    if (characteristicUuid !== REQUEST_UUID || bytes.length > MAX_FRAME_BYTES) {
      throw new Error(
        `Cannot write ${bytes.length} bytes to ${characteristicUuid}`,
      );
    }
    const request = this.decodeFrame(bytes);
    if (!request) {
      return;
    }
    const payload = this.unit.handleRequest(request);
    const isRecord = request.type >= MessageType.latestRecord;
    encodeFrames({...request, payload}).forEach((frame, index) => {
      const fault = isRecord && index === 1 ? this.takeRecordFault() : null;
      if (fault === 'dropLink') {
        this.close();
      }
      this.notify(
        RESPONSE_UUID,
        fault === 'corruptFrame' ? frame.map(byte => byte ^ 0x10) : frame,
      );
    });
  }

  subscribe(uuid: string, listener: (bytes: Uint8Array) => void): Unsubscribe {
    this.subscribers.set(uuid, listener);
    return () => this.subscribers.delete(uuid);
  }

  onDisconnect(listener: () => void): Unsubscribe {
    this.disconnectListeners.add(listener);
    return () => this.disconnectListeners.delete(listener);
  }

  async disconnect(): Promise<void> {
    this.close();
  }

  close(): void {
    if (this.isOpen) {
      this.isOpen = false;
      this.unsubscribeFromUnit();
      [...this.disconnectListeners].forEach(listener => listener());
    }
  }

  private sendStatus(): void {
    encodeFrames({
      type: MessageType.status,
      id: this.statusId++ & 0xff,
      payload: encodeStatus(this.unit.getStatus()),
    }).forEach(frame => this.notify(STATUS_UUID, frame));
  }

  private notify(characteristicUuid: string, frame: Uint8Array): void {
    if (this.isOpen) {
      this.subscribers.get(characteristicUuid)?.(frame);
    }
  }
}

/** The phone's radio and the units around it, at the level of bytes. */
export class FakeBluetooth implements BluetoothTransport {
  readonly store = createStore<{state: BluetoothState}>(() => ({state: 'on'}));
  readonly units: FakeUnit[];
  private connections: FakeConnection[] = [];
  private recordFault: RecordFault | null = null;

  constructor(clock: Clock, unitOptions: FakeUnitOptions[] = [DEFAULT_UNIT]) {
    this.units = unitOptions.map(options => new FakeUnit(clock, options));
  }

  /** Returns the unit with `serial`, or the first unit. */
  getUnit(serial?: string): FakeUnit {
    const unit = this.units.find(
      ({options}) => serial === undefined || options.serial === serial,
    );
    if (!unit) {
      throw new Error(`No fake unit has serial ${serial}`);
    }
    return unit;
  }

  setState(state: BluetoothState): void {
    this.store.setState({state});
    if (state !== 'on') {
      this.dropLink();
    }
  }

  /** Closes every connection. The units stay in range, so the app can reconnect. */
  dropLink(): void {
    this.connections.forEach(connection => connection.close());
    this.connections = [];
  }

  injectRecordFault(fault: RecordFault): void {
    this.recordFault = fault;
  }

  watchState(listener: (state: BluetoothState) => void): Unsubscribe {
    listener(this.store.getState().state);
    return this.store.subscribe(({state}) => listener(state));
  }

  scan(
    serviceUuid: string,
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    const {state} = this.store.getState();
    if (state !== 'on') {
      onError(new Error(`Cannot scan while Bluetooth is ${state}`));
      return () => {};
    }
    const subscriptions = this.units.map(unit => {
      const sendAdvertisement = () => {
        if (serviceUuid === SERVICE_UUID && unit.store.getState().isInRange) {
          const {name, serial, rssi = -58} = unit.options;
          const data = [...TEST_COMPANY_ID, ...encodeAscii(serial)];
          onAdvertisement({
            peripheralId: serial,
            localName: name,
            manufacturerData: Uint8Array.from(data),
            rssi,
          });
        }
      };
      sendAdvertisement();
      return unit.store.subscribe(sendAdvertisement);
    });
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  async connect(peripheralId: string): Promise<BluetoothConnection> {
    const unit = this.getUnit(peripheralId);
    if (
      this.store.getState().state !== 'on' ||
      !unit.store.getState().isInRange
    ) {
      throw new Error(`Peripheral ${peripheralId} did not answer`);
    }
    const connection = new FakeConnection(unit, () => {
      const fault = this.recordFault;
      this.recordFault = null;
      return fault;
    });
    this.connections.push(connection);
    return connection;
  }
}

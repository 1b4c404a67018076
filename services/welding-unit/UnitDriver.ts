import {createStore} from 'zustand/vanilla';

import type {UnitIdentity, UnitStatus} from '../../models/weldingUnit';
import type {BluetoothState} from '../device/bluetooth';
import type {CancelTimer} from '../device/clock';
import type {Device} from '../device/Device';
import type {Unsubscribe} from '../device/subscription';
import {readPairedUnit, writePairedUnit} from './pairedUnitStorage';
import {SERVICE_UUID} from './profile';
import {isIncompatibleError, UnitLink} from './UnitLink';
import type {LinkFailure} from './UnitLink';

const CONNECT_TIMEOUT_MS = 10_000;
export const SUPERVISION_INTERVAL_MS = 2000;

export type ConnectedLink = {
  link: UnitLink;
  serial: string;
  status: UnitStatus;
};

export type UnitConnection =
  | {phase: 'disconnected'}
  | {phase: 'connecting' | 'reconnecting'}
  | {phase: 'error'; reason: 'unreachable' | 'incompatible'}
  | ({phase: 'connected'} & ConnectedLink);

export type UnitState = {
  /** Null until the driver is acquired and the system has answered. */
  bluetooth: BluetoothState | null;
  /** The unit that `connection` refers to, initially the last one used. */
  unit: UnitIdentity | null;
  connection: UnitConnection;
};

export function getConnectedUnit({
  connection,
}: UnitState): ConnectedLink | null {
  return connection.phase === 'connected' ? connection : null;
}

type DriverDevice = Pick<
  Device,
  | 'appLifecycle'
  | 'bluetooth'
  | 'clock'
  | 'crashReporter'
  | 'permissions'
  | 'storage'
>;

/** Keeps the connection to one welding unit, and restores it when it drops. */
export class UnitDriver {
  readonly store = createStore<UnitState>(() => ({
    bluetooth: null,
    unit: null,
    connection: {phase: 'disconnected'},
  }));

  private readonly device: DriverDevice;
  private referenceCount = 0;
  private subscriptions: Unsubscribe[] = [];
  private cancelSupervision: CancelTimer | null = null;
  private link: UnitLink | null = null;
  /** Identifies the connection attempt in flight; others are obsolete. */
  private activeAttempt: symbol | null = null;

  constructor(device: DriverDevice) {
    this.device = device;
  }

  /**
   * Connects to the last unit and keeps reconnecting until every caller has
   * released the driver. Bluetooth is untouched before the first call, because
   * iOS shows its permission prompt on first use.
   */
  acquire(): Unsubscribe {
    if (this.referenceCount++ === 0) {
      this.startSupervision();
    }
    return () => {
      if (--this.referenceCount === 0) {
        this.subscriptions.forEach(unsubscribe => unsubscribe());
        this.cancelSupervision?.();
      }
    };
  }

  /** Resolves when the attempt has ended; its outcome is in `store`. */
  async connect(unit: UnitIdentity): Promise<void> {
    this.closeLink();
    this.store.setState({unit, connection: {phase: 'connecting'}});
    await this.attemptConnection(unit);
  }

  /** The unit stays remembered, but is not reconnected automatically. */
  disconnect(): void {
    this.closeLink();
    this.store.setState({connection: {phase: 'disconnected'}});
  }

  private startSupervision(): void {
    this.subscriptions = [
      this.device.bluetooth.watchState(bluetooth => {
        this.store.setState({bluetooth});
        if (bluetooth !== 'on' && this.link) {
          this.handleLinkLoss('link_lost');
        }
        this.superviseLink();
      }),
      this.device.appLifecycle.watchForeground(isForeground => {
        if (isForeground) {
          this.superviseLink();
        }
      }),
    ];
    void this.restorePairedUnit();
  }

  private async restorePairedUnit(): Promise<void> {
    try {
      const unit = await readPairedUnit(this.device.storage);
      if (unit && !this.store.getState().unit) {
        this.store.setState({unit, connection: {phase: 'reconnecting'}});
        this.superviseLink();
      }
    } catch {
      this.device.crashReporter.reportFailure('storage', 'paired_unit_read');
    }
  }

  /** Polling the status covers a lost notification and detects a silent unit. */
  private superviseLink(): void {
    this.cancelSupervision?.();
    if (this.referenceCount === 0) {
      return;
    }
    this.cancelSupervision = this.device.clock.setTimer(
      () => this.superviseLink(),
      SUPERVISION_INTERVAL_MS,
    );
    const {bluetooth, unit, connection} = this.store.getState();
    if (connection.phase === 'connected') {
      // The link reports both the status and its own loss to its listeners.
      connection.link.readStatus().catch(() => {});
    } else if (
      connection.phase === 'reconnecting' &&
      bluetooth === 'on' &&
      unit &&
      !this.activeAttempt
    ) {
      void this.attemptConnection(unit);
    }
  }

  private async attemptConnection(unit: UnitIdentity): Promise<void> {
    const attempt = Symbol();
    this.activeAttempt = attempt;
    try {
      const connection = await this.openConnection(unit);
      if (this.activeAttempt !== attempt) {
        await connection.disconnect();
        return;
      }
      const link = new UnitLink(connection, this.device.clock, {
        onStatus: status => this.updateStatus(status),
        onLost: failure => this.handleLinkLoss(failure),
      });
      this.link = link;
      const serial = await link.readSerial();
      const status = await link.readStatus();
      if (this.activeAttempt === attempt) {
        this.activeAttempt = null;
        this.store.setState({
          unit: {...unit, serial},
          connection: {phase: 'connected', link, serial, status},
        });
        await this.storePairedUnit(unit, serial);
      }
    } catch (error) {
      if (this.activeAttempt === attempt) {
        this.handleConnectionFailure(error);
      }
    }
  }

  /** Android can revoke the permission of a remembered unit, and then throws on connect. */
  private async openConnection({peripheralId}: UnitIdentity) {
    const {bluetooth, permissions} = this.device;
    const status = await permissions.checkPermission('bluetooth');
    if (status !== 'granted') {
      throw new Error(`Cannot connect with Bluetooth permission ${status}`);
    }
    return bluetooth.connect(peripheralId, SERVICE_UUID, CONNECT_TIMEOUT_MS);
  }

  private handleConnectionFailure(error: unknown): void {
    this.closeLink();
    const isIncompatible = isIncompatibleError(error);
    const {phase} = this.store.getState().connection;
    if (isIncompatible || phase === 'connecting') {
      const reason = isIncompatible ? 'incompatible' : 'unreachable';
      this.device.crashReporter.reportFailure('bluetooth', reason);
      this.store.setState({connection: {phase: 'error', reason}});
    }
  }

  private async storePairedUnit(
    {peripheralId, name}: UnitIdentity,
    serial: string,
  ): Promise<void> {
    const {clock, crashReporter, storage} = this.device;
    const lastConnectedAt = new Date(clock.getTimeMs()).toISOString();
    try {
      const pairedUnit = {peripheralId, name, serial, lastConnectedAt};
      await writePairedUnit(storage, pairedUnit);
    } catch {
      crashReporter.reportFailure('storage', 'paired_unit_write');
    }
  }

  private updateStatus(status: UnitStatus): void {
    const {connection} = this.store.getState();
    if (connection.phase === 'connected') {
      this.store.setState({connection: {...connection, status}});
    }
  }

  /** A loss during the handshake rejects the attempt, and is handled there. */
  private handleLinkLoss(failure: LinkFailure): void {
    if (this.store.getState().connection.phase === 'connected') {
      this.closeLink();
      this.device.crashReporter.reportFailure('bluetooth', failure);
      this.store.setState({connection: {phase: 'reconnecting'}});
    }
  }

  private closeLink(): void {
    this.activeAttempt = null;
    this.link?.close();
    this.link = null;
  }
}

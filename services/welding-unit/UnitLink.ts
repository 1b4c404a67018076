import type {UnitRecord, UnitStatus} from '../../models/weldingUnit';
import type {BluetoothConnection} from '../device/bluetooth';
import type {Clock} from '../device/clock';
import type {Unsubscribe} from '../device/subscription';
import {createTaskQueue} from '../taskQueue';
import {createFrameDecoder, encodeFrames} from './frames';
import type {Message} from './frames';
import {
  decodeInformation,
  decodeRecord,
  decodeStatus,
  encodeWeldNo,
  MessageType,
  REQUEST_UUID,
  RESPONSE_UUID,
  STATUS_UUID,
} from './profile';

export const RESPONSE_TIMEOUT_MS = 2000;
const MAX_REQUEST_ATTEMPTS = 3;

export type LinkFailure = 'link_lost' | 'response_timeout' | 'incompatible';

export class UnitLinkError extends Error {
  readonly code: LinkFailure;

  constructor(code: LinkFailure) {
    super(`Welding unit request failed with code ${code}`);
    this.code = code;
  }
}

export function isIncompatibleError(error: unknown): boolean {
  return error instanceof UnitLinkError && error.code === 'incompatible';
}

type LinkListeners = {
  onStatus: (status: UnitStatus) => void;
  /** Not called after `close`. */
  onLost: (failure: LinkFailure) => void;
};

type PendingRequest = Pick<Message, 'type' | 'id'> & {
  settle: (payload: Uint8Array | null) => void;
};

function requireDecoded<Value>(value: Value | null): Value {
  if (value === null) {
    throw new UnitLinkError('incompatible');
  }
  return value;
}

/** The profile's requests over one connection, one at a time. */
export class UnitLink {
  private readonly connection: BluetoothConnection;
  private readonly clock: Clock;
  private readonly listeners: LinkListeners;
  private readonly subscriptions: Unsubscribe[];
  private readonly enqueueTask = createTaskQueue();
  private pendingRequest: PendingRequest | null = null;
  private requestId = 0;
  private isClosed = false;

  constructor(
    connection: BluetoothConnection,
    clock: Clock,
    listeners: LinkListeners,
  ) {
    this.connection = connection;
    this.clock = clock;
    this.listeners = listeners;
    this.subscriptions = [
      this.subscribeToMessages(RESPONSE_UUID, ({type, id, payload}) => {
        const request = this.pendingRequest;
        if (request?.type === type && request.id === id) {
          request.settle(payload);
        }
      }),
      this.subscribeToMessages(STATUS_UUID, ({type, payload}) => {
        const status = type === MessageType.status && decodeStatus(payload);
        if (status) {
          listeners.onStatus(status);
        }
      }),
      connection.onDisconnect(() => this.fail('link_lost')),
    ];
  }

  async readSerial(): Promise<string> {
    const payload = await this.request(MessageType.information);
    return requireDecoded(decodeInformation(payload));
  }

  /** Also reports the status to `onStatus`. */
  async readStatus(): Promise<UnitStatus> {
    const payload = await this.request(MessageType.status);
    const status = requireDecoded(decodeStatus(payload));
    this.listeners.onStatus(status);
    return status;
  }

  /** Resolves to null if the unit has no record. */
  async readLatestRecord(): Promise<UnitRecord | null> {
    const payload = await this.request(MessageType.latestRecord);
    return payload.length === 0 ? null : requireDecoded(decodeRecord(payload));
  }

  /** Resolves to null if the unit has no record with `weldNo`. */
  async readRecord(weldNo: number): Promise<UnitRecord | null> {
    const payload = await this.request(
      MessageType.recordByNumber,
      encodeWeldNo(weldNo),
    );
    if (payload.length === 0) {
      return null;
    }
    const record = decodeRecord(payload);
    return requireDecoded(record?.weldNo === weldNo ? record : null);
  }

  close(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.pendingRequest?.settle(null);
    // Disconnecting rejects when the connection is already gone.
    this.connection.disconnect().catch(() => {});
  }

  private fail(failure: LinkFailure): void {
    if (!this.isClosed) {
      this.close();
      this.listeners.onLost(failure);
    }
  }

  private subscribeToMessages(
    characteristicUuid: string,
    onMessage: (message: Message) => void,
  ): Unsubscribe {
    const decodeFrame = createFrameDecoder();
    return this.connection.subscribe(characteristicUuid, bytes => {
      const message = decodeFrame(bytes);
      if (message) {
        onMessage(message);
      }
    });
  }

  /** Every request is a read, so repeating one after a timeout is safe. */
  private request(
    type: number,
    payload: Uint8Array = new Uint8Array(),
  ): Promise<Uint8Array> {
    return this.enqueueTask(async () => {
      for (let attempt = 0; attempt < MAX_REQUEST_ATTEMPTS; attempt++) {
        if (this.isClosed) {
          throw new UnitLinkError('link_lost');
        }
        this.requestId = (this.requestId + 1) & 0xff;
        const response = await this.exchange({
          type,
          id: this.requestId,
          payload,
        });
        if (response) {
          return response;
        }
      }
      this.fail('response_timeout');
      throw new UnitLinkError('response_timeout');
    });
  }

  /** Resolves to null on a timeout or when the link closes. */
  private exchange(request: Message): Promise<Uint8Array | null> {
    return new Promise(resolve => {
      const settle = (payload: Uint8Array | null) => {
        cancelTimeout();
        this.pendingRequest = null;
        resolve(payload);
      };
      const cancelTimeout = this.clock.setTimer(
        () => settle(null),
        RESPONSE_TIMEOUT_MS,
      );
      this.pendingRequest = {type: request.type, id: request.id, settle};
      this.writeMessage(request).catch(() => this.fail('link_lost'));
    });
  }

  private async writeMessage(message: Message): Promise<void> {
    for (const frame of encodeFrames(message)) {
      await this.connection.write(REQUEST_UUID, frame);
    }
  }
}

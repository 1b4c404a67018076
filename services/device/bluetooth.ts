import type {Unsubscribe} from './subscription';

export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

export type Advertisement = {
  /** The platform's address of the peripheral; it differs between phones. */
  peripheralId: string;
  localName: string | null;
  /** Includes the leading two bytes of the company identifier. */
  manufacturerData: Uint8Array | null;
  rssi: number | null;
};

/** A GATT connection to one service. It knows nothing about welding. */
export interface BluetoothConnection {
  /** Writes with response. `bytes` must fit a 20-byte payload. */
  write(characteristicUuid: string, bytes: Uint8Array): Promise<void>;
  subscribe(
    characteristicUuid: string,
    onNotification: (bytes: Uint8Array) => void,
  ): Unsubscribe;
  onDisconnect(listener: () => void): Unsubscribe;
  disconnect(): Promise<void>;
}

export interface BluetoothTransport {
  /** Reports the current state once it is known, then every change. */
  watchState(listener: (state: BluetoothState) => void): Unsubscribe;
  scan(
    serviceUuid: string,
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Needs the Bluetooth permission. Rejects if the peripheral does not answer within `timeoutMs`. */
  connect(
    peripheralId: string,
    serviceUuid: string,
    timeoutMs: number,
  ): Promise<BluetoothConnection>;
}

import {
  BleErrorCode,
  BleManager,
  type Device as Peripheral,
  ScanMode,
  State,
} from 'react-native-ble-plx';

import type {
  BluetoothConnection,
  BluetoothState,
  BluetoothTransport,
} from '../device/bluetooth';

// Hermes provides both, but React Native's types do not declare them.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

const decodeBase64 = (base64: string) =>
  Uint8Array.from(atob(base64), character => character.charCodeAt(0));
const encodeBase64 = (bytes: Uint8Array) => btoa(String.fromCharCode(...bytes));

/** Unknown and Resetting are transient, and another state follows them. */
const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

/** A monitor reports these after an unsubscribe or a disconnect. */
const ENDED_MONITOR_CODES = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.DeviceDisconnected,
];

async function cancelConnection(manager: BleManager, peripheralId: string) {
  // The call rejects when the link is already down, which is the goal.
  await manager.cancelDeviceConnection(peripheralId).catch(() => {});
}

function waitUntilStateSettles(manager: BleManager) {
  return new Promise<void>(resolve => {
    const subscription = manager.onStateChange(state => {
      if (SETTLED_STATES[state]) {
        subscription.remove();
        resolve();
      }
    }, true);
  });
}

function createConnection(
  manager: BleManager,
  peripheral: Peripheral,
  serviceUuid: string,
): BluetoothConnection {
  const disconnect = () => cancelConnection(manager, peripheral.id);
  return {
    async write(characteristicUuid, bytes) {
      await peripheral.writeCharacteristicWithResponseForService(
        serviceUuid,
        characteristicUuid,
        encodeBase64(bytes),
      );
    },
    subscribe(characteristicUuid, onNotification) {
      const subscription = peripheral.monitorCharacteristicForService(
        serviceUuid,
        characteristicUuid,
        (error, characteristic) => {
          if (characteristic?.value) {
            onNotification(decodeBase64(characteristic.value));
          } else if (error && !ENDED_MONITOR_CODES.includes(error.errorCode)) {
            // An error ends the notifications. Dropping the link makes the driver reconnect.
            void disconnect();
          }
        },
      );
      return () => subscription.remove();
    },
    onDisconnect(listener) {
      const subscription = peripheral.onDisconnected(() => listener());
      return () => subscription.remove();
    },
    disconnect,
  };
}

export function createBluetoothTransport(): BluetoothTransport {
  let sharedManager: BleManager | undefined;
  // iOS shows its Bluetooth prompt as soon as a manager exists.
  const getManager = () => (sharedManager ??= new BleManager());

  return {
    watchState(listener) {
      const subscription = getManager().onStateChange(state => {
        const settledState = SETTLED_STATES[state];
        if (settledState) {
          listener(settledState);
        }
      }, true);
      return () => subscription.remove();
    },

    scan(serviceUuid, onAdvertisement, onError) {
      const manager = getManager();
      manager
        .startDeviceScan(
          [serviceUuid],
          // iOS may deliver the scan response only in a repeated report.
          {allowDuplicates: true, scanMode: ScanMode.LowLatency},
          (error, peripheral) => {
            if (error) {
              onError(error);
            } else if (peripheral) {
              onAdvertisement({
                peripheralId: peripheral.id,
                localName: peripheral.localName ?? peripheral.name,
                manufacturerData: peripheral.manufacturerData
                  ? decodeBase64(peripheral.manufacturerData)
                  : null,
                rssi: peripheral.rssi,
              });
            }
          },
        )
        .catch(onError);
      return () => {
        // The call rejects when Bluetooth is off, which has ended the scan too.
        manager.stopDeviceScan().catch(() => {});
      };
    },

    async connect(peripheralId, serviceUuid, timeoutMs) {
      const manager = getManager();
      // The library's own timeout option does not cover service discovery.
      let timerId: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise<never>((_resolve, reject) => {
        timerId = setTimeout(
          () => reject(new Error(`Connection exceeded timeoutMs=${timeoutMs}`)),
          timeoutMs,
        );
      });
      const raceTimeout = <Result>(step: Promise<Result>) =>
        Promise.race([step, timeout]);

      try {
        await raceTimeout(waitUntilStateSettles(manager));
        const peripheral = await raceTimeout(
          manager.connectToDevice(peripheralId),
        );
        await raceTimeout(peripheral.discoverAllServicesAndCharacteristics());
        return createConnection(manager, peripheral, serviceUuid);
      } catch (error) {
        // iOS keeps an unanswered attempt pending until it is cancelled.
        void cancelConnection(manager, peripheralId);
        throw error;
      } finally {
        clearTimeout(timerId);
      }
    },
  };
}

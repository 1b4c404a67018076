import type {FetchRequest} from '../../services/api/httpClient';
import type {Device} from '../../services/device/Device';

/**
 * One run of the app on `device`. After it is killed, its timers do not fire
 * and its I/O neither happens nor settles, so no cleanup code can run.
 */
export function createFakeProcess(device: Device, fetchRequest: FetchRequest) {
  let remainingStepCount = Infinity;
  const isAlive = () => remainingStepCount > 0;

  function killAfter(stepCount: number) {
    remainingStepCount = Math.min(remainingStepCount, stepCount);
  }

  async function passStep() {
    killAfter(remainingStepCount - 1);
    if (!isAlive()) {
      await new Promise(() => {});
    }
  }

  function guardOperation<Args extends unknown[], Result>(
    operation: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      await passStep();
      return operation(...args).finally(passStep);
    };
  }

  function guardPart<Part extends object>(part: Part): Part {
    return new Proxy(part, {
      get: (target, name) =>
        guardOperation((...args) => Object(target)[name](...args)),
    });
  }

  const guardedDevice: Device = {
    ...device,
    clock: {
      getTimeMs: device.clock.getTimeMs,
      setTimer: (callback, delayMs) =>
        device.clock.setTimer(() => isAlive() && callback(), delayMs),
    },
    files: guardPart(device.files),
    fileTransfer: guardPart(device.fileTransfer),
    secureStorage: guardPart(device.secureStorage),
    storage: guardPart(device.storage),
  };

  return {
    device: guardedDevice,
    fetchRequest: guardOperation(fetchRequest),
    isAlive,
    isKillPending: () => remainingStepCount < Infinity,
    /** The start and the end of each I/O operation count as one step each. */
    killAfter,
  };
}

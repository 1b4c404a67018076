import type {AppLifecycle} from '../../services/device/appLifecycle';
import {createListeners} from './listeners';

export function createFakeAppLifecycle() {
  const listeners = createListeners<boolean>();
  const appLifecycle: AppLifecycle = {watchForeground: listeners.addListener};
  return {...appLifecycle, setForeground: listeners.emitValue};
}

import {focusManager, onlineManager} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Device} from './device/Device';
import type {Unsubscribe} from './device/subscription';

export type Network = StoreApi<{isOnline: boolean}>;

export function createNetwork(): Network {
  return createStore<{isOnline: boolean}>(() => ({isOnline: true}));
}

/** Feeds the phone's connectivity and foreground state to `network` and react-query. */
export function watchNetwork(
  network: Network,
  {appLifecycle, connectivity}: Pick<Device, 'appLifecycle' | 'connectivity'>,
): Unsubscribe {
  const unwatchOnline = connectivity.watchOnline(isOnline => {
    onlineManager.setOnline(isOnline);
    if (isOnline !== network.getState().isOnline) {
      network.setState({isOnline});
    }
  });
  const unwatchForeground = appLifecycle.watchForeground(isForeground =>
    focusManager.setFocused(isForeground),
  );
  return () => {
    unwatchOnline();
    unwatchForeground();
  };
}

import {useEffect, useState} from 'react';

import type {PermissionName} from '../services/device/permissions';
import {useServices} from './ServicesContext';

export type PermissionState = 'pending' | 'granted' | 'denied';

/** Prompts once if the system allows it, and notices a change made in the settings. */
export function usePermission(name: PermissionName): PermissionState {
  const {appLifecycle, permissions} = useServices().device;
  const [state, setState] = useState<PermissionState>('pending');

  useEffect(() => {
    async function updateState(canPrompt: boolean) {
      let status = await permissions.checkPermission(name);
      if (status === 'requestable' && canPrompt) {
        status = await permissions.requestPermission(name);
      }
      setState(status === 'granted' ? 'granted' : 'denied');
    }

    void updateState(true);
    // Closing the prompt also returns to the foreground, so this must not prompt.
    return appLifecycle.watchForeground(isForeground => {
      if (isForeground) {
        void updateState(false);
      }
    });
  }, [appLifecycle, name, permissions]);

  return state;
}

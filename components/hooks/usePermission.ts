import {useEffect, useState} from 'react';

import type {PermissionName} from '../../services/device/permissions';
import {useServices} from '../ServicesContext';

type PermissionState = 'pending' | 'granted' | 'denied';

/** Prompts once if the system allows it, and notices a change made in the settings. */
export function usePermission(name: PermissionName): PermissionState {
  const {appLifecycle, permissions} = useServices().device;
  const [state, setState] = useState<PermissionState>('pending');

  useEffect(() => {
    async function resolveState(canPrompt: boolean): Promise<PermissionState> {
      let status = await permissions.checkPermission(name);
      if (status === 'requestable' && canPrompt) {
        status = await permissions.requestPermission(name);
      }
      return status === 'granted' ? 'granted' : 'denied';
    }

    function updateState(canPrompt: boolean) {
      // Unlike `pending`, `denied` shows a link to the settings and is checked again on return.
      resolveState(canPrompt).then(setState, () => setState('denied'));
    }

    updateState(true);
    // Closing the prompt also returns to the foreground, so this must not prompt.
    return appLifecycle.watchForeground(isForeground => {
      if (isForeground) {
        updateState(false);
      }
    });
  }, [appLifecycle, name, permissions]);

  return state;
}

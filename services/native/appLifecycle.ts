import {AppState} from 'react-native';

import type {AppLifecycle} from '../device/appLifecycle';

export const appLifecycle: AppLifecycle = {
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` behind a permission prompt, with the app still running.
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

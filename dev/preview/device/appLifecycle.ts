import type {AppLifecycle} from '../../../services/device/appLifecycle';
import {useSimulation} from '../simulation';

const PERMISSION_NAMES = ['camera', 'location', 'bluetooth'] as const;

export const appLifecycle: AppLifecycle = {
  watchForeground(listener) {
    const reportVisibility = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportVisibility);

    // On a phone, changing a permission means leaving the app and returning.
    const unsubscribe = useSimulation.subscribe((current, previous) => {
      if (PERMISSION_NAMES.some(name => current[name] !== previous[name])) {
        listener(false);
        listener(true);
      }
    });

    return () => {
      document.removeEventListener('visibilitychange', reportVisibility);
      unsubscribe();
    };
  },
};

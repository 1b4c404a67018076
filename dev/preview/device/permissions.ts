import type {Permissions} from '../../../services/device/permissions';
import {useSimulation} from '../simulation';

export const PERMISSIONS_SECTION_ID = 'permissions';

/** A prompt is always accepted. The control panel acts as the system settings. */
export const permissions: Permissions = {
  checkPermission: async name => useSimulation.getState()[name],
  async requestPermission(name) {
    if (useSimulation.getState()[name] === 'requestable') {
      useSimulation.setState({[name]: 'granted'});
    }
    return useSimulation.getState()[name];
  },
  async openSettings() {
    window.parent.document.getElementById(PERMISSIONS_SECTION_ID)?.focus();
  },
};

import {systemClock} from '../../services/device/clock';
import {waitForNetwork} from '../networkMode';
import {useSimulation, watchSimulation} from './simulation';

/** Subjects this window's requests below `apiUrl` to the simulated network mode. */
export function installNetworkSimulation(apiUrl: string) {
  const browserFetch = window.fetch.bind(window);

  window.fetch = async (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    if (url.startsWith(apiUrl)) {
      await waitForNetwork(() => useSimulation.getState().network, systemClock);
      const {network} = useSimulation.getState();
      if (network === 'offline') {
        throw new TypeError('Network request failed');
      }
      if (network === 'refusing') {
        return new Response('Service Unavailable', {status: 503});
      }
    }
    return browserFetch(input, init);
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (this.url.replace(/^ws/, 'http').startsWith(apiUrl)) {
        const unsubscribe = watchSimulation(
          ({network}) => network === 'offline' || network === 'refusing',
          isUnreachable => isUnreachable && this.close(),
        );
        this.addEventListener('close', unsubscribe);
      }
    }
  };
}

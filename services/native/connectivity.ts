import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '../device/connectivity';

/**
 * A captive portal answers with HTML. A 5xx counts as online, so that uploads
 * are attempted and the user sees a server error, not a missing signal.
 */
async function isApiResponse(response: Response) {
  const contentType = response.headers.get('content-type') ?? '';
  return response.status >= 500 || contentType.startsWith('application/json');
}

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: isApiResponse,
    // Android's own check contacts Google, which a company network may block.
    useNativeReachability: false,
  });

  return {
    watchOnline(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        if (isConnected === null) {
          return;
        }
        // Reachability is null during the first probe. Uploads need not wait for it.
        const isOnline = isConnected && isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}

import type {LinkingOptions, NavigationState} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';

import type {RootStackParams} from './routes';

function createDeepLinks() {
  let pendingUrl: Promise<string | null> | string | null =
    Linking.getInitialURL();

  const linking: LinkingOptions<RootStackParams> = {
    prefixes: ['trenchlog://'],
    config: {
      initialRouteName: 'Projects',
      screens: {AcceptInvite: 'invite/:token'},
    },
    getInitialURL: () => pendingUrl,
  };

  return {
    linking,
    watchUrls() {
      const subscription = Linking.addEventListener('url', ({url}) => {
        pendingUrl = url;
      });
      return () => subscription.remove();
    },
    forgetHandledUrl(state: NavigationState | undefined) {
      if (!state?.routes.some(({name}) => name === 'AcceptInvite')) {
        pendingUrl = null;
      }
    },
  };
}

export type DeepLinks = ReturnType<typeof createDeepLinks>;

/**
 * Keeps a link until the user leaves its screen. The navigator exists only
 * while a user is signed in, and the link must survive a sign-in, the first
 * profile and a change of account.
 */
export function useDeepLinks(): DeepLinks {
  const [deepLinks] = useState(createDeepLinks);
  useEffect(() => deepLinks.watchUrls(), [deepLinks]);
  return deepLinks;
}

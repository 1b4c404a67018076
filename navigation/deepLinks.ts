import type {LinkingOptions, NavigationState} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';

import type {RootStackParams} from './routes';

const INVITE_PATH = 'invite';

function createDeepLinks() {
  let pendingUrl: Promise<string | null> | string | null =
    Linking.getInitialURL();
  const getPendingUrl = () => pendingUrl;

  const linking: LinkingOptions<RootStackParams> = {
    prefixes: ['trenchlog://'],
    config: {
      initialRouteName: 'Projects',
      screens: {AcceptInvite: `${INVITE_PATH}/:token`},
    },
    getInitialURL: getPendingUrl,
  };

  return {
    linking,
    getPendingUrl,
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

/** Whether an invite link waits for the sign-in. */
export function useHasPendingInvite({getPendingUrl}: DeepLinks): boolean {
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    void Promise.resolve(getPendingUrl()).then(setUrl);
    const subscription = Linking.addEventListener('url', event =>
      setUrl(event.url),
    );
    return () => subscription.remove();
  }, [getPendingUrl]);
  return url?.includes(`/${INVITE_PATH}/`) ?? false;
}

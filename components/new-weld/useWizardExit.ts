import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import type {RootScreenProps} from '../../navigation/routes';

/** Sends the system's back action to `onSystemBack`, and returns the function that really leaves. */
export function useWizardExit(onSystemBack: () => void) {
  const navigation = useNavigation<RootScreenProps<'NewWeld'>['navigation']>();
  const [destination, setDestination] = useState<'previous' | 'live' | null>(
    null,
  );

  usePreventRemove(destination === null, ({data: {action}}) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      onSystemBack();
    } else {
      // The draft is stored, so a link may navigate away from it.
      navigation.dispatch(action);
    }
  });

  useEffect(() => {
    if (destination === null) {
      return;
    }
    const {routes} = navigation.getState();
    const opener = routes[routes.length - 2];
    if (
      destination === 'live' &&
      opener?.name === 'Project' &&
      opener.params &&
      'projectId' in opener.params
    ) {
      navigation.popTo('Project', {
        projectId: opener.params.projectId,
        screen: 'Live',
      });
    } else {
      navigation.goBack();
    }
  }, [destination, navigation]);

  return setDestination;
}

import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import type {RootScreenProps} from '../../navigation/routes';
import {queryKeys} from '../../services/queries/queryKeys';
import {useServices} from '../ServicesContext';

/** Sends the system's back action to `onSystemBack`, and returns the function that really leaves. */
export function useWizardExit(projectId: string, onSystemBack: () => void) {
  const {queryClient} = useServices();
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
    // A user who was removed meanwhile has no Live tab to return to.
    const hasProject =
      queryClient.getQueryData(queryKeys.project(projectId)) !== undefined;
    if (destination === 'live' && hasProject) {
      // Without the project in the stack, it takes the wizard's position.
      navigation.popTo('Project', {projectId, screen: 'Live'});
    } else {
      navigation.goBack();
    }
  }, [destination, navigation, projectId, queryClient]);

  return setDestination;
}

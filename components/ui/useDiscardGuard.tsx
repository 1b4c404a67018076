import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';

import {DiscardDialog} from './DiscardDialog';

/** Asks before a screen with unsaved input is left. Render the returned dialog. */
export function useDiscardGuard(hasUnsavedInput: boolean): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onKeepEditing={() => setBlockedAction(null)}
      />
    )
  );
}

import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';

import {DiscardChangesDialog} from './DiscardChangesDialog';

/** Asks before the screen is left by the back button or gesture while `hasChanges` is true. */
export function DiscardChangesGuard({hasChanges}: {hasChanges: boolean}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <DiscardChangesDialog
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onKeepEditing={() => setBlockedAction(null)}
    />
  );
}

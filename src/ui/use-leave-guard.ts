import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useDialogs } from './use-dialogs';

/**
 * Asks before the screen is left with unsaved changes.
 * Call the returned function once they are saved, just before navigating away.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const saved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}

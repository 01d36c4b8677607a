import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useDialogs } from './use-dialogs';
import { useStrings } from './use-strings';

/**
 * Asks before the screen is left with unsaved changes.
 * Call the returned function once they are saved, just before navigating away.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { title, message, discard, stay } = useStrings().common.unsaved;
  const saved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({ title, message, action: discard, destructive: true, dismissLabel: stay }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}

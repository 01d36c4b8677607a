import { useNavigation } from 'expo-router';
import { useRef } from 'react';

/**
 * `leave(go)` navigates once, and only while the sheet is in front. Otherwise a second tap, or an
 * import that ends after the sheet was swiped away, would close the screen beneath.
 */
export function useLeaveSheet(): (go: () => void) => void {
  const navigation = useNavigation();
  const hasLeft = useRef(false);
  return (go) => {
    if (hasLeft.current || !navigation.isFocused()) return;
    hasLeft.current = true;
    go();
  };
}

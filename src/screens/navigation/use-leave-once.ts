import { useNavigation } from 'expo-router';
import { useRef } from 'react';

/**
 * `leave(go)` navigates once, and only while the screen is in front. Otherwise a second tap, or an
 * import that ends after its sheet was swiped away, would close the screen beneath.
 */
export function useLeaveOnce(): (go: () => void) => void {
  const navigation = useNavigation();
  const hasLeft = useRef(false);
  return (go) => {
    if (hasLeft.current || !navigation.isFocused()) return;
    hasLeft.current = true;
    go();
  };
}

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

/** iOS refuses a modal while another slides away, and no event tells the screen beneath when it has. */
const SLIDE_AWAY_MS = 700;

/**
 * Whether this screen may show a modal. A tapped file can put the Import sheet in front at any time.
 * A modal left open would cover that on Android, and iOS would close it without telling React.
 */
export function useCanPresent(): boolean {
  const isInFront = useIsFocused();
  const [canPresent, setCanPresent] = useState(isInFront);
  if (canPresent && !isInFront) setCanPresent(false);

  useEffect(() => {
    if (canPresent || !isInFront) return;
    const timer = setTimeout(() => setCanPresent(true), SLIDE_AWAY_MS);
    return () => clearTimeout(timer);
  }, [canPresent, isInFront]);

  return canPresent;
}

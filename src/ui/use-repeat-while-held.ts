import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_MS = 120;

/** Handlers for a pressable that repeat `action` from a long press until the finger lifts. */
export function useRepeatWhileHeld(action: () => unknown, disabled = false) {
  const [held, setHeld] = useState(false);
  const act = useEffectEvent(action);
  // A control that is disabled under the finger may never hear it lift.
  if (held && disabled) setHeld(false);

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => act(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return { onLongPress: () => setHeld(true), onPressOut: () => setHeld(false) };
}

import { useRef, useState } from 'react';

/** `run(action)` does nothing while an earlier action's promise is pending, so a double tap acts once. */
export function useOneAtATime() {
  // A second tap can come before the state is drawn, so the guard itself is a ref.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(action: () => unknown): void {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return { run, busy };
}

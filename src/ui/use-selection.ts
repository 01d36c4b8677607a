import { useCallback, useState } from 'react';

/** What is ticked in a list. `toggle` never changes, so memoised rows can take it. */
export function useSelection(initial: Iterable<string>) {
  const [selected, setSelected] = useState<ReadonlySet<string>>(() => new Set(initial));

  const toggle = useCallback((key: string) => {
    setSelected((before) => {
      const after = new Set(before);
      if (before.has(key)) after.delete(key);
      else after.add(key);
      return after;
    });
  }, []);

  return { selected, toggle, select: (keys: Iterable<string>) => setSelected(new Set(keys)) };
}

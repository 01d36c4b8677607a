const caches: Map<string, unknown>[] = [];

/**
 * Works out `read(text)` once for each text. A list says 小3 and 太鼓 over and over, each step of
 * the reader asks about the same cells, and patterns are slow on Hermes.
 */
export function cached<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  caches.push(results);
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    const result = read(text);
    results.set(text, result);
    return result;
  };
}

/** Frees the memory once a list has been read. */
export function clearCaches(): void {
  for (const results of caches) results.clear();
}

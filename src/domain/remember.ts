/** Works out `compute(value)` once for each immutable value, and forgets it with the value. */
export function remembered<Value extends object, Result extends object>(
  compute: (value: Value) => Result,
): (value: Value) => Result {
  const results = new WeakMap<Value, Result>();
  return (value) => {
    const known = results.get(value);
    if (known) return known;
    const result = compute(value);
    results.set(value, result);
    return result;
  };
}

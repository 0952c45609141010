/** Calls `formatLabel` once per key: one `t` call per cell dominates a large export. */
export function memoizeLabel<Value>(
  formatLabel: (value: Value) => string,
  getKey: (value: Value) => unknown = value => value,
): (value: Value) => string {
  const labelsByKey = new Map<unknown, string>();
  return value => {
    const key = getKey(value);
    let label = labelsByKey.get(key);
    if (label === undefined) {
      label = formatLabel(value);
      labelsByKey.set(key, label);
    }
    return label;
  };
}

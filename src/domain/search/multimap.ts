export function appendValue<Key, Value>(
  multimap: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const values = multimap.get(key);
  if (values) {
    values.push(value);
  } else {
    multimap.set(key, [value]);
  }
}

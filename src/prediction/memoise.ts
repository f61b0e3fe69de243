/** Caches up to `capacity` results and evicts the oldest first. */
export function memoiseRecent<Key extends number | string, Value>(
  capacity: number,
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    const value = computeValue(key);
    if (cache.size >= capacity) cache.delete(cache.keys().next().value as Key);
    cache.set(key, value);
    return value;
  };
}

/** Caches one result for each object, for as long as that object is reachable. */
export function memoiseByObject<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}

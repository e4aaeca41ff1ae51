const MAX_CACHE_ENTRIES = 20_000;

/** Caches a pure function of one primitive argument. */
export function memoize(compute) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) {
      if (cache.size >= MAX_CACHE_ENTRIES) cache.clear();
      cache.set(key, compute(key));
    }
    return cache.get(key);
  };
}

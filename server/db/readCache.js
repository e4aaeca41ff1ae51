/**
 * Remembers values that were read from small, much-read tables. The module that writes such a table
 * clears its cache, and a rollback clears every cache. Callers share a value, so it is frozen.
 */
export function createReadCache() {
  const cachesByTable = new Map();

  /** A missing row is not remembered, so requests for unknown keys cannot grow the cache. */
  function readCached(tableName, key, readValue) {
    if (!cachesByTable.has(tableName)) cachesByTable.set(tableName, new Map());
    const cache = cachesByTable.get(tableName);
    if (cache.has(key)) return cache.get(key);
    const value = Object.freeze(readValue());
    if (value !== undefined) cache.set(key, value);
    return value;
  }

  return {
    readCached,
    clearCache: (tableName) => cachesByTable.delete(tableName),
    clearAllCaches: () => cachesByTable.clear(),
  };
}

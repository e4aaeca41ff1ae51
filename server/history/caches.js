import { LRUCache } from 'lru-cache';
import { getLastFinishedDate } from './barDates.js';
import { getHistoryRevision } from './barStore.js';

const MAX_CACHED_RESULTS = 2000;

/** Returns a getter for in-memory state of which each database has its own instance. */
export function createStateGetter(createState) {
  const statesByDatabase = new WeakMap();
  return ({ db }) => {
    if (!statesByDatabase.has(db)) statesByDatabase.set(db, createState());
    return statesByDatabase.get(db);
  };
}

const getPendingCalls = createStateGetter(() => new Map());
const getResultCache = createStateGetter(() => new LRUCache({ max: MAX_CACHED_RESULTS }));

/** Calls the async function `run`, unless a call under the same `key` is still pending. */
export function deduplicateCall(context, key, run) {
  const pendingCalls = getPendingCalls(context);
  if (!pendingCalls.has(key)) {
    const call = run().finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
  }
  return pendingCalls.get(key);
}

/** Changes whenever the asset's finished bars do: on a download, an import, a split or a new day. */
export function getHistoryVersion(context, asset) {
  const lastFinishedDate = getLastFinishedDate(context);
  const revision = getHistoryRevision(context, asset.symbol);
  return `${asset.symbol}:${revision}:${asset.splitCount}:${lastFinishedDate}`;
}

/** Resolves to the result of `compute`, cached under a `key` that includes a history version. */
export async function getCachedResult(context, key, compute) {
  const cache = getResultCache(context);
  if (cache.has(key)) return cache.get(key);
  const result = await deduplicateCall(context, key, async () => compute());
  cache.set(key, result);
  return result;
}

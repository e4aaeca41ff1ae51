import pLimit from 'p-limit';
import { listAssets } from '../market/assets.js';
import { hasCompletedDownload } from './downloadBars.js';

const MAX_CONCURRENT_UPDATES = 16;

/** Runs `task` for every tradable asset. A failure stops no other task, and is thrown at the end. */
export async function runForEachTradableAsset(context, signal, task) {
  const limitUpdate = pLimit(MAX_CONCURRENT_UPDATES);
  // A first download has thousands of bars, so many at once would hold up requests. With two, one
  // is fetched while the other is stored.
  const limitFirstDownload = pLimit(2);

  function queueTask(asset) {
    const limit = hasCompletedDownload(context, asset.symbol) ? limitUpdate : limitFirstDownload;
    return limit(() => (signal.aborted ? undefined : task(asset)));
  }

  const assets = listAssets(context).filter((asset) => asset.tradable);
  const results = await Promise.allSettled(assets.map(queueTask));
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

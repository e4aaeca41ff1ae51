import pLimit from 'p-limit';
import { listAssets } from '../market/assets.js';

const MAX_CONCURRENT_ASSETS = 4;

/** Runs `task` for every tradable asset. A failure stops no other task, and is thrown at the end. */
export async function runForEachTradableAsset(context, signal, task) {
  const limit = pLimit(MAX_CONCURRENT_ASSETS);
  const results = await Promise.allSettled(
    listAssets(context)
      .filter((asset) => asset.tradable)
      .map((asset) => limit(() => (signal.aborted ? undefined : task(asset)))),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

import { MINUTE_MS } from '../../domain/time.js';
import { handleDividendPaid } from './dividends.js';
import { SPLIT_JOB_NAME, applyPendingSplits, processQueuedSplits } from './pendingSplits.js';
import { handleAssetSplit } from './splits.js';

export function registerCorporateActions(context) {
  context.partnerEventHandlers.set('asset.split', handleAssetSplit);
  context.partnerEventHandlers.set('dividend.paid', handleDividendPaid);
  context.events.on('orderClosed', (order) => applyPendingSplits(context, order));
  context.scheduler.addJob({
    name: SPLIT_JOB_NAME,
    intervalMs: MINUTE_MS,
    run: (options) => processQueuedSplits(context, options),
  });
}

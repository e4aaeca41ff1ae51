import { handleDividendPaid } from './dividends.js';
import { applyPendingSplits } from './pendingSplits.js';
import { handleAssetSplit } from './splits.js';

export function registerCorporateActions(context) {
  context.partnerEventHandlers.set('asset.split', handleAssetSplit);
  context.partnerEventHandlers.set('dividend.paid', handleDividendPaid);
  context.events.on('orderClosed', (order) => applyPendingSplits(context, order));
}

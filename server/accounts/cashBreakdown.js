import { getNewYorkDate } from '../../domain/time.js';
import { getAssetSummary } from '../market/assets.js';
import { listOpenOrders } from '../orders/orderQueries.js';
import { serializeOrder } from '../orders/serializeOrder.js';
import { listPendingTransfers, serializeTransfer } from '../transfers/transferQueries.js';
import { serializeAccount } from './accounts.js';

function listUnsettledSales(context, accountId) {
  const sales = context.db.all(
    `SELECT orderId, symbol, settlesOn, sum(fills.amountCents) AS amountCents
     FROM fills JOIN orders ON orders.id = orderId
     WHERE fills.accountId = ? AND settlesOn > ?
     GROUP BY settlesOn, orderId ORDER BY settlesOn, orderId`,
    accountId,
    getNewYorkDate(context.clock.now()),
  );
  return sales.map((sale) => ({ ...sale, asset: getAssetSummary(context, sale.symbol) }));
}

/** Everything between an account's total cash and what it can invest or withdraw, in one read. */
export function getCashBreakdown(context, account) {
  return {
    account: serializeAccount(context, account),
    holds: listOpenOrders(context, account)
      .filter((order) => order.reservedCents > 0)
      .map((order) => serializeOrder(context, order)),
    pendingTransfers: listPendingTransfers(context, account.id).map((transfer) =>
      serializeTransfer(context, transfer),
    ),
    unsettledSales: listUnsettledSales(context, account.id),
  };
}

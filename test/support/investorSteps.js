// Steps that act through the API as an investor from stack.createInvestor().

/** A limit buy of 2 INTC at $30, except for the `fields` given. */
export function buildOrder({ accountId }, fields) {
  const terms = { symbol: 'INTC', side: 'buy', type: 'limit', quantity: '2', limitPrice: '30' };
  return { accountId, ...terms, ...fields };
}

export function submitOrder(investor, fields) {
  return investor.api.post('/orders', buildOrder(investor, fields));
}

/** Places an order and fills it at its limit. */
export async function submitFilledOrder({ sandbox }, investor, fields) {
  const order = await submitOrder(investor, fields);
  await sandbox.post(`/orders/${order.id}/fill`, { price: order.limitPrice });
  return order;
}

/** Requests a transfer, by default a deposit, and completes it. */
export async function submitCompletedTransfer({ sandbox }, { api, accountId }, fields) {
  const transfer = await api.post('/transfers', { accountId, direction: 'deposit', ...fields });
  await sandbox.post(`/transfers/${transfer.id}/complete`);
  return transfer;
}

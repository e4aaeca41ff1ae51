/** Opens the app as an investor with $100, with INTC quoted at $30.42. */
export async function openWithCash(stack, app, cashCents = 100_00) {
  await stack.sandbox.post('/quotes', { symbol: 'INTC', price: '30.42' });
  const investor = await stack.createInvestor({ cashCents });
  await app.openAs(investor);
  return investor;
}

export async function openTicket(app, side) {
  await app.openAsset('INTC', 'Intel');
  await app.tapButton(side);
}

/** Fills in a limit buy of 2 INTC at $30, and stops on the review screen. */
export async function reviewLimitBuy(app) {
  await openTicket(app, 'Buy');
  await app.selectOption('Order type', 'Limit');
  await app.fillField('Limit price', '30');
  await app.tapRadio('Shares');
  await app.fillField('Amount in shares', '2');
  await app.tapButton('Review order');
}

/** Confirms the reviewed order, and resolves to it once its status screen shows. */
export async function confirmOrder(app, investor, side = 'buy') {
  await app.tapButton(`Confirm ${side}`);
  await app.getControl('heading', 'Timeline').waitFor();
  return (await investor.api.get('/orders')).items[0];
}

export async function placeLimitBuy(app, investor) {
  await reviewLimitBuy(app);
  return confirmOrder(app, investor);
}

/** Gives the investor a position in INTC, through the API. */
export async function buyAndFill(stack, { api, accountId }, { quantity, price }) {
  const request = {
    accountId,
    symbol: 'INTC',
    side: 'buy',
    type: 'limit',
    limitPrice: price,
    quantity,
  };
  const order = await api.post('/orders', request);
  await stack.sandbox.post(`/orders/${order.id}/fill`, { price });
}

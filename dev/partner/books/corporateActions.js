import { randomUUID } from 'node:crypto';
import { Decimal } from '../../../domain/decimal.js';
import { toIsoTime } from '../../../domain/time.js';
import { addCash, setPosition } from './accounts.js';
import { emitEvent } from './events.js';
import { closeOrder } from './orders.js';

function listPositions({ db, market }, symbol) {
  market.requireEntry(symbol);
  return db.all("SELECT * FROM positions WHERE symbol = ? AND quantity != '0'", symbol);
}

export function splitAsset(state, { symbol, ratio }) {
  const openOrders = state.db.all(
    'SELECT * FROM orders WHERE symbol = ? AND outcome IS NULL',
    symbol,
  );
  for (const order of openOrders) closeOrder(state, order, 'split');
  for (const position of listPositions(state, symbol)) {
    setPosition(
      state,
      position,
      Decimal(position.quantity).times(ratio).round(8, Decimal.roundDown),
    );
  }
  const quote = state.market.splitPrices(symbol, ratio);
  const effectiveAt = toIsoTime(state.clock.now());
  emitEvent(state, {
    type: 'asset.split',
    symbol,
    ratio,
    splitCount: quote.splitCount,
    effectiveAt,
  });
  return quote;
}

/** Pays every holder `amountPerShare` dollars a share, rounded down to the cent. */
export function payDividend(state, { symbol, amountPerShare }) {
  const dividendId = randomUUID();
  for (const { accountId, quantity } of listPositions(state, symbol)) {
    const amountCents = Decimal(quantity)
      .times(amountPerShare)
      .times(100)
      .round(0, Decimal.roundDown)
      .toNumber();
    if (amountCents <= 0) continue;
    addCash(state, accountId, amountCents);
    emitEvent(state, { type: 'dividend.paid', dividendId, accountId, symbol, amountCents });
  }
  return { dividendId };
}

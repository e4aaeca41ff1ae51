// The only module that writes holdings and lots. A position is { accountId, symbol }.
import { Decimal } from '../../domain/decimal.js';
import { consumeLots, splitLots } from '../../domain/lots.js';
import { getUnfilledQuantity } from '../../domain/orderProgress.js';
import { getNowIso } from '../clock.js';
import { scaleQuantity } from './splitUnits.js';

const SELECT_LOTS = `SELECT id, quantity, costCents, acquiredAt FROM lots
  WHERE accountId = :accountId AND symbol = :symbol ORDER BY acquiredAt, id`;

export function getHolding({ db }, { accountId, symbol }) {
  const holding = db.get(
    'SELECT * FROM holdings WHERE accountId = ? AND symbol = ?',
    accountId,
    symbol,
  );
  return holding ?? { accountId, symbol, quantity: '0', costBasisCents: 0, realizedGainCents: 0 };
}

export function listOpenHoldings({ db }, accountId) {
  return db.all("SELECT * FROM holdings WHERE accountId = ? AND quantity != '0'", accountId);
}

export function listOldestLots({ db }, position, limit) {
  return db.all(`${SELECT_LOTS} LIMIT :limit`, { ...position, limit });
}

/** The quantity held, less what open sells are still waiting to sell. */
export function getSellableQuantity({ db }, holding) {
  const openSells = db.all(
    `SELECT quantity, filledQty FROM orders
     WHERE accountId = :accountId AND symbol = :symbol AND closedAt IS NULL AND side = 'sell'`,
    holding,
  );
  return openSells
    .reduce(
      (sellable, order) => sellable.minus(getUnfilledQuantity(order)),
      Decimal(holding.quantity),
    )
    .toString();
}

function saveHolding(context, holding, splitCount) {
  context.db.run(
    `REPLACE INTO holdings
     VALUES (:accountId, :symbol, :quantity, :costBasisCents, :realizedGainCents)`,
    holding,
  );
  context.db.run(
    'REPLACE INTO holding_history VALUES (?, ?, ?, ?, ?)',
    holding.accountId,
    holding.symbol,
    getNowIso(context),
    holding.quantity,
    splitCount,
  );
}

function saveLots({ db }, lots) {
  for (const lot of lots) {
    if (lot.quantity === '0') db.run('DELETE FROM lots WHERE id = :id', lot);
    else db.run('UPDATE lots SET quantity = :quantity, costCents = :costCents WHERE id = :id', lot);
  }
}

export function recordPurchase(context, order, { quantity, splitCount, amountCents, executedAt }) {
  const holding = getHolding(context, order);
  context.db.run(
    'INSERT INTO lots (accountId, symbol, quantity, costCents, acquiredAt) VALUES (?, ?, ?, ?, ?)',
    order.accountId,
    order.symbol,
    quantity,
    amountCents,
    executedAt,
  );
  holding.quantity = Decimal(holding.quantity).plus(quantity).toString();
  holding.costBasisCents += amountCents;
  saveHolding(context, holding, splitCount);
}

/** Returns the gain that the sale realized, in cents. */
export function recordSale(context, order, { quantity, splitCount, amountCents }) {
  const holding = getHolding(context, order);
  const { basisCents, changedLots } = consumeLots(context.db.iterate(SELECT_LOTS, order), quantity);
  saveLots(context, changedLots);
  holding.quantity = Decimal(holding.quantity).minus(quantity).toString();
  holding.costBasisCents -= basisCents;
  holding.realizedGainCents += amountCents - basisCents;
  saveHolding(context, holding, splitCount);
  return amountCents - basisCents;
}

/** Scales a position and returns its holding. */
export function recordSplit(context, position, { ratio, splitCount }) {
  const holding = getHolding(context, position);
  saveLots(context, splitLots(context.db.all(SELECT_LOTS, position), ratio));
  holding.quantity = scaleQuantity(holding.quantity, { ratio });
  if (holding.quantity === '0') {
    // A reverse split rounded the position away, so its cost is a realized loss.
    holding.realizedGainCents -= holding.costBasisCents;
    holding.costBasisCents = 0;
  }
  saveHolding(context, holding, splitCount);
  return holding;
}

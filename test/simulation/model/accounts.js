// The server keeps running balances. The model stores only net cash, and derives the rest.
import { UNIT_RATIO, ceilCents, floorCents, sumCents } from './fixedPoint.js';

export function createAccount({ id, type, investor }) {
  return {
    id,
    type,
    investor,
    // Cash less debt.
    netCents: 0,
    feeOwedCents: 0,
    positions: new Map(),
    openOrders: new Set(),
    pendingTransfers: new Set(),
    unsettledSales: [],
  };
}

export function getUnfilledQuantity({ quantity, filledQuantity }) {
  return quantity > filledQuantity ? quantity - filledQuantity : 0n;
}

/** The order's signed effect on cash so far. */
export function getCashEffectCents({ isBuy, cost }) {
  return isBuy ? -ceilCents(cost) : floorCents(cost);
}

export function getHeldCents(order) {
  if (!order.isBuy) return 0;
  const maxCents =
    order.amountCents ?? ceilCents(order.cost + getUnfilledQuantity(order) * order.capPrice);
  return Math.max(0, maxCents - ceilCents(order.cost));
}

function sumPendingCents(account, direction) {
  return sumCents(account.pendingTransfers, (transfer) =>
    transfer.direction === direction ? transfer.amountCents : 0,
  );
}

/** The expected balances, under the API's field names. */
export function getBalances(account) {
  const cashReservedCents = sumCents(account.openOrders, getHeldCents);
  const pendingWithdrawalCents = sumPendingCents(account, 'withdrawal');
  const freeCents = account.netCents - cashReservedCents - pendingWithdrawalCents;
  const debtCents = Math.max(0, -freeCents);
  return {
    cashCents: account.netCents + debtCents,
    cashReservedCents,
    cashAvailableCents: Math.max(0, freeCents),
    withdrawableCents: Math.max(0, freeCents - sumCents(account.unsettledSales)),
    pendingWithdrawalCents,
    pendingDepositCents: sumPendingCents(account, 'deposit'),
    debtCents,
    feeOwedCents: account.feeOwedCents,
  };
}

/** `cashEffectCents` is the sum of the position's proceeds less its costs. */
export function getPosition(account, asset) {
  if (!account.positions.has(asset)) {
    account.positions.set(asset, { quantity: 0n, splitCount: 0, cashEffectCents: 0 });
  }
  return account.positions.get(asset);
}

function listOpenOrders(account, asset) {
  return [...account.openOrders].filter((order) => order.asset === asset);
}

export function getSellableQuantity(account, asset) {
  return listOpenOrders(account, asset)
    .filter((order) => !order.isBuy)
    .reduce(
      (quantity, order) => quantity - getUnfilledQuantity(order),
      getPosition(account, asset).quantity,
    );
}

export function convertQuantity(quantity, asset, fromSplitCount, toSplitCount) {
  return asset.splitRatios
    .slice(fromSplitCount, toSplitCount)
    .reduce((scaledQuantity, ratio) => (scaledQuantity * ratio) / UNIT_RATIO, quantity);
}

/** Brings a position into the asset's current units, unless it has open orders. */
export function applySplits(account, asset) {
  if (listOpenOrders(account, asset).length > 0) return;
  const position = getPosition(account, asset);
  const { splitCount } = asset;
  position.quantity = convertQuantity(position.quantity, asset, position.splitCount, splitCount);
  position.splitCount = splitCount;
}

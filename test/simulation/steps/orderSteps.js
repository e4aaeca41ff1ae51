import assert from 'node:assert/strict';
import { getBalances, getSellableQuantity } from '../model/accounts.js';
import {
  ONE_UNIT,
  convertToCost,
  floorCents,
  formatPrice,
  formatQuantity,
} from '../model/fixedPoint.js';
import { cancelOrder } from '../model/orders.js';
import { buildOrder, getTickSize, listOrderRefusals } from '../model/placement.js';
import { sendOutbox } from './linkSteps.js';
import { submitRequest } from './submissions.js';

/** Mostly a part of `limit`, and sometimes exactly `limit` or one more. The result is at least 1. */
export function pickAmount(random, limit) {
  const amount = random.pickBoolean(15)
    ? limit + random.pickBigInt(0n, 1n)
    : random.pickBigInt(0n, limit / 3n);
  return amount > 0n ? amount : 1n;
}

function pickLimitPrice(random, asset) {
  const price = (asset.price * random.pickBigInt(900n, 1100n)) / 1000n;
  return random.pickBoolean(2) ? price : price - (price % getTickSize(asset, price));
}

function pickQuantity(random, asset, maxQuantity) {
  const quantity = pickAmount(random, maxQuantity);
  const isWhole = quantity > ONE_UNIT && random.pickBoolean(asset.isFractional ? 20 : 90);
  return formatQuantity(isWhole ? quantity - (quantity % ONE_UNIT) : quantity);
}

function pickOrderBody(random, { account, asset, side }) {
  const limitPrice = random.pickBoolean(70) ? pickLimitPrice(random, asset) : null;
  const price = limitPrice ?? asset.price;
  const budget =
    side === 'buy'
      ? convertToCost(getBalances(account).cashAvailableCents)
      : getSellableQuantity(account, asset) * price;
  const size = random.pickBoolean(asset.isFractional ? 35 : 3)
    ? { amountCents: Number(pickAmount(random, BigInt(floorCents(budget)))) }
    : { quantity: pickQuantity(random, asset, budget / price) };
  const body = { symbol: asset.symbol, side, type: 'market', ...size };
  if (limitPrice === null) return body;
  const timeInForce = random.pickItem(['gtc', 'day']);
  return { ...body, type: 'limit', limitPrice: formatPrice(limitPrice), timeInForce };
}

/** Checks the server's reply to an order against the model, and adds an accepted order to it. */
export function checkOrderReply(round, request, { record, refusalCode }) {
  const { model, server, countOutcome } = round;
  const { account, body } = request;
  const quote = server.db.get('SELECT price, asOf FROM quotes WHERE symbol = ?', body.symbol);
  const order = buildOrder({ ...request, quote });
  const expectedCodes = listOrderRefusals(model, order, { body, quote });
  assert.ok(
    record ? expectedCodes.length === 0 : expectedCodes.includes(refusalCode),
    `Order ${JSON.stringify(body)} got refusal ${refusalCode}, expected one of [${expectedCodes}]`,
  );
  if (!record) return countOutcome(`order refused: ${refusalCode}`);

  assert.equal(record.capPrice, formatPrice(order.capPrice));
  Object.assign(order, { id: record.id, expiresAtMs: Date.parse(record.expiresAt) });
  model.orders.set(order.id, order);
  account.openOrders.add(order);
  countOutcome(`order placed: ${body.type} ${body.side} by ${body.quantity ? 'units' : 'dollars'}`);
}

async function placeOrder(round, { account, asset, side }) {
  const body = pickOrderBody(round.random, { account, asset, side });
  const reply = await submitRequest(round, account, '/orders', body);
  checkOrderReply(round, { account, asset, body }, reply);
}

export function placeBuy(round) {
  const { random, model } = round;
  const accounts = model.accounts.filter(
    (account) => getBalances(account).cashAvailableCents >= 15_00 || random.pickBoolean(15),
  );
  if (accounts.length === 0) return false;
  const account = random.pickItem(accounts);
  return placeOrder(round, { account, asset: random.pickItem(model.assets), side: 'buy' });
}

export function placeSell(round) {
  const { random, model } = round;
  const account = random.pickItem(model.accounts);
  const assets = model.assets.filter((asset) => getSellableQuantity(account, asset) > 0n);
  if (assets.length === 0) return false;
  return placeOrder(round, { account, asset: random.pickItem(assets), side: 'sell' });
}

export function listOpenOrders(model) {
  return model.accounts.flatMap((account) => [...account.openOrders]);
}

async function sendCancel({ server }, order) {
  const reply = await server.sendRequest(order.account.investor, 'DELETE', `/orders/${order.id}`);
  assert.equal(reply.refusalCode, undefined);
}

export async function requestCancel(round, order) {
  await sendCancel(round, order);
  cancelOrder(round.model, order);
}

export function cancelOpenOrder(round) {
  const order = round.random.pickItem(listOpenOrders(round.model));
  return order ? requestCancel(round, order) : false;
}

export async function cancelDuringPlacement(round) {
  const { random, model, link } = round;
  const order = random.pickItem(listOpenOrders(model).filter((open) => !open.mayHaveBeenSent));
  if (!order || order.expiresAtMs <= model.nowMs) return false;
  link.onRequestInFlight = () => {
    link.onRequestInFlight = null;
    return sendCancel(round, order);
  };
  await sendOutbox(round);
  cancelOrder(model, order);
}

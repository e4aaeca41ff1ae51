import { getCurrentOrNextSession, isTradingDay } from '../../../domain/calendar.js';
import { DAY_MS, MINUTE_MS, getNewYorkDate } from '../../../domain/time.js';
import { getEventKey } from '../model/events.js';
import { formatPrice, parsePrice } from '../model/fixedPoint.js';
import { advanceTime } from '../model/model.js';
import { cancelOrder } from '../model/orders.js';
import { listOpenOrders } from './orderSteps.js';
import { listSetAsideEvents } from './staffSteps.js';

const FORWARD_RATIOS = ['1.5', '2', '3', '10'];
const REVERSE_RATIOS = ['0.1', '0.333333333333', '0.5'];

function pickSecurity({ random, model }) {
  return random.pickItem(model.assets.filter(({ isToken }) => !isToken));
}

export async function publishQuote({ random, model, partner, server }) {
  const asset = random.pickItem(model.assets);
  if (!asset.isToken && !isTradingDay(getNewYorkDate(model.nowMs))) return false;
  asset.price += random.pickBigInt(-asset.price / 30n, asset.price / 30n);
  asset.lastQuote = { price: asset.price, splitCount: asset.splitRatios.length };
  partner.controls.publishQuote({ symbol: asset.symbol, price: formatPrice(asset.price) });
  await server.runJob('read-quotes');
}

export function splitAsset(round) {
  const asset = pickSecurity(round);
  const ratios = asset.price > asset.startPrice ? FORWARD_RATIOS : REVERSE_RATIOS;
  const ratio = round.random.pickItem(ratios);
  const quote = round.partner.controls.splitAsset({ symbol: asset.symbol, ratio });
  asset.price = parsePrice(quote.price);
  asset.splitRatios.push(parsePrice(ratio));
  round.link.collectEvents();
}

export function payDividend(round) {
  const { symbol, price } = pickSecurity(round);
  round.partner.controls.payDividend({ symbol, amountPerShare: formatPrice(price / 100n) });
  round.link.collectEvents();
}

/** Moves the clock, lets the partner expire orders, and lets the server follow up on its own. */
export async function moveClock(round, toMs) {
  const { model, partner, link, server } = round;
  advanceTime(model, toMs);
  partner.controls.runDueWork();
  link.collectEvents();

  await server.runJob('follow-up-orders');
  for (const order of listOpenOrders(model)) {
    if (order.expiresAtMs <= toMs) cancelOrder(model, order);
  }
  // The model does not predict when the server gives up on the partner and asks staff.
  for (const { event } of listSetAsideEvents(round)) {
    if (event.proposedAt) model.orders.get(event.orderId)?.keysUnderReview.add(getEventKey(event));
  }
}

function pickLaterTimeMs(random, minuteStartMs) {
  if (random.pickBoolean(75)) return minuteStartMs + random.pickInteger(1, 6) * MINUTE_MS;
  if (random.pickBoolean(1)) return minuteStartMs + random.pickInteger(8, 95) * DAY_MS;
  const laterMs = minuteStartMs + random.pickInteger(60, 4 * 24 * 60) * MINUTE_MS;
  return random.pickBoolean(25)
    ? laterMs
    : Math.max(laterMs, getCurrentOrNextSession(laterMs).opensAtMs);
}

/** Lands on a whole minute, so the millisecond that each step takes never crosses a midnight. */
export function advanceClock(round) {
  const { nowMs } = round.model;
  return moveClock(round, pickLaterTimeMs(round.random, nowMs - (nowMs % MINUTE_MS)));
}

import { formatAssetLabel } from '../../domain/assets.js';
import { getCurrentOrNextSession, isStockMarketOpen } from '../../domain/calendar.js';
import { formatCents, formatPrice, formatQuantity } from '../../domain/formatNumber.js';
import { formatClockTime, formatDateTime, formatWeekdayDate } from '../../domain/formatTime.js';
import { isPricePastCap } from '../../domain/orderProgress.js';
import { describeOrder } from '../../domain/orderText.js';
import { DAY_MS, HOUR_MS, getNewYorkPeriod, getPeriodEndMs, toIsoTime } from '../../domain/time.js';
import { getAssetSummary, listAssets } from '../../server/market/assets.js';
import { findQuote } from '../../server/market/quotes.js';
import { MAGIC_INPUTS } from '../partner/magicInputs.js';
import { TEST_LOGINS } from '../seed/testLogins.js';

const MAX_ROW_COUNT = 8;

function describeClock(nowMs) {
  const now = toIsoTime(nowMs);
  const isMarketOpen = isStockMarketOpen(nowMs);
  const { opensAtMs, closesAtMs } = getCurrentOrNextSession(nowMs);
  const nextMonthMs = getPeriodEndMs(getNewYorkPeriod(nowMs));
  const moves = [
    ['+1 hour', nowMs + HOUR_MS],
    ['+1 day', nowMs + DAY_MS],
    isMarketOpen ? ['To close', closesAtMs] : ['To open', opensAtMs],
    ['Next month', getCurrentOrNextSession(nextMonthMs).opensAtMs],
  ];
  return {
    label: `${formatWeekdayDate(now)}, ${formatClockTime(now)}`,
    isMarketOpen,
    moves: moves.map(([label, timeMs]) => ({ label, now: toIsoTime(timeMs) })),
  };
}

function listQuotedAssets(context) {
  return listAssets(context)
    .filter(({ tradable }) => tradable)
    .map((asset) => ({
      symbol: asset.symbol,
      label: `${formatAssetLabel(asset)} · ${asset.name}`,
      price: findQuote(context, asset.symbol)?.price,
    }));
}

function listOpenOrders(context) {
  const orders = context.db.all(
    `SELECT orders.*, email FROM orders INDEXED BY open_orders_by_follow_up
     JOIN users ON users.id = userId
     WHERE closedAt IS NULL ORDER BY orders.id DESC LIMIT ${MAX_ROW_COUNT}`,
  );
  return orders.map((order) => {
    const { price } = findQuote(context, order.symbol);
    const terms = order.type === 'limit' ? `Limit ${formatPrice(order.capPrice)}` : 'Market';
    return {
      id: order.id,
      title: describeOrder({ ...order, asset: getAssetSummary(context, order.symbol) }),
      detail: `${terms} · ${formatQuantity(order.filledQty)} filled · ${order.email}`,
      defaultPrice: isPricePastCap(order, price) ? order.capPrice : price,
    };
  });
}

function listPendingTransfers({ db }) {
  const transfers = db.all(
    `SELECT transfers.*, email FROM transfers INDEXED BY pending_transfers_by_account
     JOIN users ON users.id = userId
     WHERE status = 'pending' ORDER BY transfers.id DESC LIMIT ${MAX_ROW_COUNT}`,
  );
  return transfers.map(({ id, amountCents, direction, email }) => ({
    id,
    title: `${formatCents(amountCents)} ${direction}`,
    detail: email,
  }));
}

/** Everything that the panel shows, already worded, since the panel has no build step. */
export async function getPanelState({ context, partner, mailbox, isManual }) {
  return {
    isManual,
    behaviour: await partner.getBehaviour(),
    clock: describeClock(context.clock.now()),
    logins: Object.values(TEST_LOGINS),
    magicInputs: MAGIC_INPUTS,
    assets: listQuotedAssets(context),
    orders: listOpenOrders(context),
    transfers: listPendingTransfers(context),
    mails: mailbox
      .listMails()
      .slice(0, MAX_ROW_COUNT)
      .map((mail) => ({ ...mail, detail: `${mail.to} · ${formatDateTime(mail.receivedAt)}` })),
  };
}

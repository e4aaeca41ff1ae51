import { MINUTE_MS } from '../../domain/time.js';
import { checkEqual } from './checks.js';
import { getPosition } from './model/accounts.js';
import { parseQuantity } from './model/fixedPoint.js';
import { exchangeMessages } from './steps/linkSteps.js';
import { moveClock } from './steps/marketSteps.js';
import { listUnfinishedRuns, processMonthEndRuns } from './steps/monthEndSteps.js';
import { listOpenOrders, requestCancel } from './steps/orderSteps.js';
import { listSetAsideEvents, resolveSetAsideEvent } from './steps/staffSteps.js';
import { endPendingTransfer } from './steps/transferSteps.js';

const MAX_PASS_COUNT = 200;

function countUnfinishedItems(round) {
  const { model, link, server } = round;
  return [
    ...listOpenOrders(model),
    ...listUnfinishedRuns(model),
    ...listSetAsideEvents(round),
    ...link.eventsInTransit,
    ...model.accounts.flatMap((account) => [...account.pendingTransfers]),
    ...server.db.all('SELECT id FROM outbox'),
  ].length;
}

async function repeatStep(round, runStep) {
  while ((await runStep(round)) !== false) round.model.nowMs += 1;
}

/** With the link restored and staff at work, every order, transfer and run must come to an end. */
async function drainRound(round, checkBooks) {
  round.link.mode = 'up';
  for (const order of listOpenOrders(round.model)) await requestCancel(round, order);
  for (let passCount = 0; countUnfinishedItems(round) > 0; passCount += 1) {
    if (passCount === MAX_PASS_COUNT) {
      throw new Error(`${countUnfinishedItems(round)} orders, transfers or runs never finish`);
    }
    await processMonthEndRuns(round);
    await exchangeMessages(round);
    await repeatStep(round, endPendingTransfer);
    await repeatStep(round, resolveSetAsideEvent);
    await moveClock(round, round.model.nowMs + 5 * MINUTE_MS);
    await checkBooks();
  }
}

function checkClosedOrders({ model, server: { db } }) {
  for (const { id, status, filledQty } of db.all('SELECT id, status, filledQty FROM orders')) {
    const order = model.orders.get(id);
    checkEqual("A closed order's status", status, order.status);
    checkEqual("A closed order's filledQty", parseQuantity(filledQty), order.filledQuantity);
  }
  const notices = db.all(
    "SELECT 1 FROM notices WHERE title LIKE 'Bought %' OR title LIKE 'Sold %'",
  );
  checkEqual('The number of fill notices', notices.length, model.fillCount);
}

/** Staff decisions on bad fills make the books differ on purpose, so those accounts are left out. */
function checkPartnerBooks({ model, partner, countOutcome }) {
  const snapshot = partner.controls.getSnapshot();
  for (const account of model.accounts.filter(({ investor }) => !investor.getsBadFills)) {
    const actual = snapshot.accounts.find(({ accountId }) => accountId === account.id);
    checkEqual("The partner's cashCents", actual.cashCents, account.netCents);
    checkEqual("The partner's number of open orders", actual.openOrderIds.length, 0);
    for (const asset of model.assets) {
      const { quantity = '0' } =
        actual.positions.find(({ symbol }) => symbol === asset.symbol) ?? {};
      const expectedQuantity = getPosition(account, asset).quantity;
      checkEqual("The partner's quantity", parseQuantity(quantity), expectedQuantity);
    }
    countOutcome('account agreed with the partner');
  }
}

export async function finishRound(round, checkBooks) {
  await drainRound(round, checkBooks);
  checkClosedOrders(round);
  checkPartnerBooks(round);
}

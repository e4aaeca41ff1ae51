// What the dev stack, tests and simulations can make the partner do. Controls work while it is down.
import { getSnapshot } from './books/accounts.js';
import { verifyDueBankLinks } from './books/bankLinks.js';
import { payDividend, splitAsset } from './books/corporateActions.js';
import { decidePendingCustomers, recordDecision } from './books/customers.js';
import { emitEvent, releaseEvents, withholdEvents } from './books/events.js';
import { fillOrder } from './books/fills.js';
import { matchOrders } from './books/matching.js';
import { answerHeldCancels, expireOrders, rejectOrder } from './books/orders.js';
import { completeDueTransfers, completeTransfer, failTransfer } from './books/transfers.js';

export const DEFAULT_BEHAVIOUR = {
  holdCancels: false,
  kyc: 'approved',
  partnerDown: false,
  // 'timeout' and 'drop' process the commands, and then never reply or close the connection.
  commandReply: 'normal',
  confirmMatchTerms: true,
};

/** Does whatever the clock has made due. */
function runDueWork(state) {
  state.market.updateQuotes();
  answerHeldCancels(state);
  expireOrders(state);
  if (!state.isLive()) return;
  matchOrders(state);
  completeDueTransfers(state);
  verifyDueBankLinks(state);
}

/** Setting `kyc` to a decision also gives it to every pending customer. */
function setBehaviour(state, changes) {
  Object.assign(state.behaviour, changes);
  if (changes.kyc && changes.kyc !== 'pending') decidePendingCustomers(state, changes.kyc);
  answerHeldCancels(state);
  return { ...state.behaviour };
}

export const CONTROLS = {
  runDueWork,
  setBehaviour,
  fillOrder,
  rejectOrder,
  completeTransfer,
  failTransfer,
  splitAsset,
  payDividend,
  emitEvent,
  withholdEvents,
  releaseEvents,
  getSnapshot,
  getBehaviour: ({ behaviour }) => ({ ...behaviour }),
  approveCustomer: (state, { customerId }) => recordDecision(state, customerId, 'approved'),
  publishQuote: ({ market }, { symbol, price }) => market.publishQuote(symbol, price),
  getPriceAt: ({ market }, { symbol, timeMs }) =>
    market.requireEntry(symbol).series.getPriceAt(timeMs),
  listOrders: ({ db }, { accountId = null } = {}) =>
    db.all(
      'SELECT * FROM orders WHERE accountId = coalesce(?, accountId) ORDER BY rowid',
      accountId,
    ),
};

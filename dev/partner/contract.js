// The calls of docs/partner-contract.md, named as in server/partner/client.js.
import { PROGRAMME } from './banks.js';
import { getSnapshot, openAccount, postJournal } from './books/accounts.js';
import { linkBank } from './books/bankLinks.js';
import { reviewCustomer, submitCustomer } from './books/customers.js';
import { listEvents } from './books/events.js';
import { cancelOrder, placeOrder, replayOrder } from './books/orders.js';
import { cancelTransfer, createTransfer } from './books/transfers.js';
import { PartnerRefusal } from './errors.js';

const MAX_COMMAND_COUNT = 500;

const COMMAND_HANDLERS = new Map([
  ['account.open', openAccount],
  ['order.place', placeOrder],
  ['order.cancel', cancelOrder],
  ['order.replay', replayOrder],
  ['transfer.create', createTransfer],
  ['transfer.cancel', cancelTransfer],
  ['journal.post', postJournal],
]);

function sendCommands(state, commands) {
  const isValid =
    Array.isArray(commands) &&
    commands.length <= MAX_COMMAND_COUNT &&
    commands.every(({ type }) => COMMAND_HANDLERS.has(type));
  if (!isValid) {
    const message = `commands must list at most ${MAX_COMMAND_COUNT} commands of known types.`;
    throw new PartnerRefusal(400, 'invalid_request', message);
  }
  for (const command of commands) COMMAND_HANDLERS.get(command.type)(state, command);
}

export const CONTRACT_CALLS = {
  sendCommands,
  submitCustomer,
  reviewCustomer,
  linkBank,
  listEvents,
  getSnapshot,
  listAssets: ({ market }) => market.listAssets(),
  listQuotes: ({ market }, query = {}) => market.listQuotes(query),
  listDailyBars: ({ market }, symbol, query = {}) => market.listDailyBars(symbol, query),
  listIntradayPrices: ({ market }, symbol, query = {}) => market.listIntradayPrices(symbol, query),
  getProgramme: () => PROGRAMME,
  getMatchTerms: ({ behaviour }) => ({ confirmed: behaviour.confirmMatchTerms }),
};

import { getNewYorkDate } from '../../domain/time.js';
import { getBalances, getHeldCents, getSellableQuantity } from './model/accounts.js';
import { parseQuantity, sumCents } from './model/fixedPoint.js';

const EMPTY_HOLDING = { quantity: '0', costBasisCents: 0, realizedGainCents: 0 };

export function checkEqual(name, actual, expected) {
  if (actual !== expected) throw new Error(`${name} is ${actual}, expected ${expected}`);
}

/** Returns the function that compares the server's books with the model and with each other. */
export function createBooksCheck({ model, server }) {
  const { db } = server;
  const investors = new Set(model.accounts.map(({ investor }) => investor));
  // The ledger is append-only, so each entry is read once.
  const ledgerCents = Object.fromEntries(model.accounts.map(({ id }) => [id, 0]));
  let lastEntryId = 0;
  const checkedHoldings = new Map();
  let books;

  function addNewLedgerEntries() {
    const sql =
      'SELECT id, accountId, amountCents, cashAfterCents FROM ledger_entries WHERE id > ?';
    for (const { id, accountId, amountCents, cashAfterCents } of db.all(sql, lastEntryId)) {
      lastEntryId = id;
      ledgerCents[accountId] += amountCents;
      checkEqual('cashAfterCents', cashAfterCents, ledgerCents[accountId]);
    }
  }

  /** Reads the server's books again, unless neither a row nor the date has changed. */
  async function refreshBooks() {
    const { changeCount } = db.get('SELECT total_changes() AS changeCount');
    const version = `${changeCount} ${getNewYorkDate(model.nowMs)}`;
    if (books?.version === version) return;
    addNewLedgerEntries();
    const replies = await Promise.all(
      [...investors].map((investor) => server.sendRequest(investor, 'GET', '/accounts')),
    );
    books = {
      version,
      accounts: replies.flatMap(({ record }) => record.items),
      openOrders: db.all('SELECT id, filledQty, reservedCents FROM orders WHERE closedAt IS NULL'),
      holdings: db.all('SELECT * FROM holdings'),
    };
  }

  function checkBalances() {
    for (const account of model.accounts) {
      const actual = books.accounts.find(({ id }) => id === account.id);
      for (const [field, expected] of Object.entries(getBalances(account))) {
        checkEqual(field, actual[field], expected);
      }
      checkEqual('The sum of the ledger', ledgerCents[account.id], actual.cashCents);
    }
  }

  function checkOpenOrders() {
    for (const row of books.openOrders) {
      const order = model.orders.get(row.id);
      checkEqual("An order's status", 'open', order.status);
      checkEqual("An order's filledQty", parseQuantity(row.filledQty), order.filledQuantity);
      checkEqual("An order's reservedCents", row.reservedCents, getHeldCents(order));
    }
    const orderCount = model.accounts.reduce((count, { openOrders }) => count + openOrders.size, 0);
    checkEqual('The number of open orders', books.openOrders.length, orderCount);
  }

  function checkLots(account, { symbol }, holding) {
    const sql = 'SELECT quantity, costCents FROM lots WHERE accountId = ? AND symbol = ?';
    const lots = db.all(sql, account.id, symbol);
    const quantity = lots.reduce((total, lot) => total + parseQuantity(lot.quantity), 0n);
    checkEqual('The quantity of the lots', quantity, parseQuantity(holding.quantity));
    const costCents = sumCents(lots, (lot) => lot.costCents);
    checkEqual('The cost of the lots', costCents, holding.costBasisCents);
  }

  function checkPositions(account) {
    const holdings = books.holdings.filter(({ accountId }) => accountId === account.id);
    for (const [asset, position] of account.positions) {
      const holding = holdings.find(({ symbol }) => symbol === asset.symbol) ?? EMPTY_HOLDING;
      const { quantity, costBasisCents, realizedGainCents } = holding;
      checkEqual("A holding's quantity", parseQuantity(quantity), position.quantity);
      checkEqual('Gain less basis', realizedGainCents - costBasisCents, position.cashEffectCents);
      checkEqual('sellable >= 0', getSellableQuantity(account, asset) >= 0n, true);

      const summary = `${quantity} ${costBasisCents}`;
      if (checkedHoldings.get(position) !== summary) checkLots(account, asset, holding);
      checkedHoldings.set(position, summary);
    }
  }

  return async function checkBooks() {
    if (server.loggedErrors.length > 0) throw server.loggedErrors[0];
    await refreshBooks();
    checkBalances();
    checkOpenOrders();
    model.accounts.forEach(checkPositions);
  };
}

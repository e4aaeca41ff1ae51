import { startWithCleanup } from '../../dev/stack/cleanup.js';
import { getNewYorkDate } from '../../domain/time.js';
import { createRandom } from '../simulation/random.js';
import { createApiClient } from '../support/apiClient.js';
import { startProductionServer, startProductionServices } from '../support/productionServer.js';
import { createInvestors } from './createInvestors.js';
import { createPartnerFills } from './partnerFills.js';
import { ORDER_TERMS, createTrader } from './trader.js';
import { verifyBooks } from './verifyBooks.js';

const INVESTOR_COUNT = 4;
const TRADERS_PER_INVESTOR = 3;
const MAX_ORDERS_BEFORE_KILL = 80;
const MAX_KILL_DELAY_MS = 15;
// A killed server has not saved its sessions' activity, so they would time out in a long run.
const KILLS_PER_SIGN_IN = 50;

async function signIn({ baseUrl }, investor) {
  const { email, password } = investor;
  const api = createApiClient(`${baseUrl}/api`);
  investor.token = (await api.post('/auth/login', { email, password })).token;
}

async function tradeUntilKilled(server, { traders, random, onAcknowledged }) {
  let remainingOrderCount = random.pickInteger(1, MAX_ORDERS_BEFORE_KILL);
  let exit = null;

  function handleAcknowledgement(orderId) {
    onAcknowledged(orderId);
    remainingOrderCount -= 1;
    if (remainingOrderCount !== 0) return;
    // The delay moves the kill away from the moment just after a commit.
    setTimeout(() => (exit = server.stop('SIGKILL')), random.pickInteger(0, MAX_KILL_DELAY_MS));
  }

  async function runTrader(trader) {
    try {
      while (!exit) await trader.sendOrder(server.baseUrl, handleAcknowledgement);
    } catch (error) {
      // fetch reports a broken connection as a TypeError.
      if (!exit || !(error instanceof TypeError)) throw error;
    }
  }

  await Promise.all(traders.map(runTrader));
  await exit;
}

async function killAndVerify({ killCount, seed, onProgress }, addCleanup) {
  const services = await startProductionServices({
    symbols: [ORDER_TERMS.symbol],
    historyFrom: getNewYorkDate(Date.now()),
  });
  addCleanup(services.stop);
  const random = createRandom(seed);
  const investors = await createInvestors(services, INVESTOR_COUNT);
  const traders = investors.flatMap((investor) =>
    Array.from({ length: TRADERS_PER_INVESTOR }, () => createTrader(investor, random)),
  );
  const acknowledgedOrderIds = [];
  const fills = createPartnerFills(services.partner);

  function onAcknowledged(orderId) {
    acknowledgedOrderIds.push(orderId);
    fills.fillOpenOrders();
  }

  async function startServer() {
    const environment = { ...services.environment, REQUESTS_PER_MINUTE: '1000000' };
    const server = await startProductionServer(environment);
    addCleanup(server.stop);
    return server;
  }

  for (let killNumber = 1; killNumber <= killCount; killNumber += 1) {
    const server = await startServer();
    if (killNumber % KILLS_PER_SIGN_IN === 0) {
      for (const investor of investors) await signIn(server, investor);
    }
    await tradeUntilKilled(server, { traders, random, onAcknowledged });
    onProgress?.(killNumber);
  }

  const { baseUrl } = await startServer();
  await Promise.all(traders.map((trader) => trader.sendOrder(baseUrl, onAcknowledged)));
  const fillCount = fills.getFillCount();
  await verifyBooks(services, { acknowledgedOrderIds, fillCount });

  const sumCounts = (name) => traders.reduce((total, { counts }) => total + counts[name], 0);
  return {
    orderCount: acknowledgedOrderIds.length,
    fillCount,
    retriedCount: sumCounts('retriedCount'),
    committedUnansweredCount: sumCounts('committedUnansweredCount'),
  };
}

/** Kills the production server `killCount` times under load. Rejects if the books are then wrong. */
export async function runCrashTest(options) {
  const { stop, ...counts } = await startWithCleanup((addCleanup) =>
    killAndVerify(options, addCleanup),
  );
  await stop();
  return counts;
}

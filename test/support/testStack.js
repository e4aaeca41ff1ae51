import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pino from 'pino';
import { startPartner } from '../../dev/partner/startPartner.js';
import { startWithCleanup } from '../../dev/stack/cleanup.js';
import { startStack } from '../../dev/stack/startStack.js';
import { parseDate } from '../../domain/time.js';
import { createApiClient } from './apiClient.js';

export const DEFAULT_NOW = '2027-01-07T15:00:00.000Z';
export const DEFAULT_SYMBOLS =
  'AAPL MSFT KO INTC BRK.A VOO SPY IBIT BTC BTC-USD ETH-USD SHIB-USD'.split(' ');

/**
 * Starts the real server and the sandbox partner in this process, in manual mode.
 *
 *   const stack = await startTestStack();
 *   const { api, accountId } = await stack.createInvestor({ cashCents: 100_00 });
 *   const order = await api.post('/orders', { accountId, symbol: 'INTC', ... });
 *   await stack.sandbox.post(`/orders/${order.id}/fill`, { price: '29' });
 *   await stack.stop();
 *
 * `symbols: null` gives the whole catalogue, and `historyYears: null` all history. Other options
 * (settings, partnerTimeoutMs, isManual, seed, attachWebApp, logger) go to startStack.
 * TEST_LOG_LEVEL=error shows the server's errors.
 */
export function startTestStack({
  now = DEFAULT_NOW,
  symbols = DEFAULT_SYMBOLS,
  historyYears = 3,
  historyDirectory,
  ...stackOptions
} = {}) {
  const historyFrom =
    historyYears === null ? null : parseDate(now).minus({ years: historyYears }).toISODate();

  return startWithCleanup(async (addCleanup) => {
    const dataDirectory = mkdtempSync(join(tmpdir(), 'truepenny-test-'));
    addCleanup(() => rmSync(dataDirectory, { recursive: true, force: true }));
    const stack = await startStack({
      dataDirectory,
      isManual: true,
      startMs: Date.parse(now),
      logger: pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' }),
      startPartner,
      partnerOptions: { symbols, historyFrom, historyDirectory },
      ...stackOptions,
    });
    addCleanup(stack.stop);

    const sandbox = createApiClient(`${stack.baseUrl}/sandbox`);
    const createClient = (token) => createApiClient(`${stack.baseUrl}/api`, token);
    const addClient = (user) => ({ ...user, api: createClient(user.token) });

    return {
      baseUrl: stack.baseUrl,
      dataDirectory,
      /** A client for /api without a token. */
      api: createClient(),
      createClient,
      /** A client for the controls under /sandbox. */
      sandbox,
      /** The partner's own controls (dev/partner/controls.js), which do not sync. */
      partner: stack.sandbox.partner,
      /** The server's context. restartServer replaces it. */
      get context() {
        return stack.sandbox.context;
      },
      /** Resolves to { email, password, token, userId, accountId, bankLinkId, api }. */
      createInvestor: (options = {}) => sandbox.post('/investors', options).then(addClient),
      createStaff: () => sandbox.post('/staff').then(addClient),
      restartServer: stack.restartServer,
    };
  });
}

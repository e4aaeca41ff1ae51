import { Pool } from 'undici';
import { z } from 'zod';
import { PartnerError } from './errors.js';
import * as schemas from './schemas.js';

const DEFAULT_TIMEOUT_MS = 10_000;

/** The HTTP client for docs/partner-contract.md. Every failure is a PartnerError. */
export function createPartnerClient({ baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const { origin, pathname } = new URL(baseUrl);
  const pathPrefix = `${pathname.replace(/\/$/, '')}/v1`;
  const pool = new Pool(origin);

  async function exchangeJson(method, path, { query = {}, body, signal }) {
    try {
      const response = await pool.request({
        method,
        path: pathPrefix + path,
        query: Object.fromEntries(Object.entries(query).filter(([, value]) => value != null)),
        headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        headersTimeout: timeoutMs + (query.waitMs ?? 0),
        bodyTimeout: timeoutMs,
        signal,
      });
      const text = await response.body.text();
      return { status: response.statusCode, json: text ? JSON.parse(text) : undefined };
    } catch (error) {
      // The cause is left out: a JSON syntax error quotes the reply, which may echo an SSN.
      throw new PartnerError(`Partner ${method} ${path} failed: ${error.code ?? error.name}`, {
        wasNotProcessed: error.code === 'ECONNREFUSED',
      });
    }
  }

  async function sendRequest(method, path, responseSchema, options = {}) {
    const { status, json } = await exchangeJson(method, path, options);
    if (status >= 300) {
      throw new PartnerError(`Partner ${method} ${path} returned status ${status}`, {
        wasNotProcessed: status === 503 && json?.error?.code === 'unavailable',
      });
    }
    const result = responseSchema.safeParse(json);
    if (result.success) return result.data;
    const invalidField = result.error.issues[0].path.join('.');
    throw new PartnerError(`Partner ${method} ${path} returned an invalid "${invalidField}"`);
  }

  const getJson = (path, responseSchema, { signal, ...query } = {}) =>
    sendRequest('GET', path, responseSchema, { query, signal });
  const getAssetPath = (symbol) => `/assets/${encodeURIComponent(symbol)}`;

  return {
    sendCommands: (commands) =>
      sendRequest('POST', '/commands', z.unknown(), { body: { commands } }),
    submitCustomer: (customerId, body) =>
      sendRequest('PUT', `/customers/${customerId}`, schemas.customerSchema, { body }),
    reviewCustomer: (customerId) =>
      sendRequest('POST', `/customers/${customerId}/review`, schemas.customerSchema),
    linkBank: (bankLinkId, body) =>
      sendRequest('PUT', `/bank-links/${bankLinkId}`, schemas.bankLinkSchema, { body }),
    listEvents: (options) => getJson('/events', schemas.eventPageSchema, options),
    listAssets: (options) => getJson('/assets', schemas.assetListSchema, options),
    listQuotes: (options) => getJson('/quotes', schemas.quotePageSchema, options),
    listDailyBars: (symbol, options) =>
      getJson(`${getAssetPath(symbol)}/daily-bars`, schemas.dailyBarsSchema, options),
    listIntradayPrices: (symbol, options) =>
      getJson(`${getAssetPath(symbol)}/intraday-prices`, schemas.intradayPricesSchema, options),
    getProgramme: (options) => getJson('/programme', schemas.programmeSchema, options),
    getMatchTerms: (period, options) =>
      getJson(`/match-terms/${period}`, schemas.matchTermsSchema, options),
    getSnapshot: (options) => getJson('/snapshot', schemas.snapshotSchema, options),
    close: () => pool.destroy(),
  };
}

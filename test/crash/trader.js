import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '../support/apiClient.js';

export const ORDER_TERMS = { symbol: 'BTC-USD', type: 'limit', limitPrice: '90000' };

/** A client that, like the app, keeps an unanswered order's idempotency key and sends it again. */
export function createTrader(investor, random) {
  const counts = { retriedCount: 0, committedUnansweredCount: 0 };
  let unansweredRequest = null;

  function createRequest() {
    const isBuy = random.pickBoolean(75);
    const size = isBuy ? { amountCents: random.pickInteger(10_00, 90_00) } : { quantity: '0.0001' };
    const { accountId } = investor;
    return {
      body: { ...ORDER_TERMS, ...size, accountId, side: isBuy ? 'buy' : 'sell' },
      headers: { 'Idempotency-Key': randomUUID() },
    };
  }

  async function countRetry(api) {
    const key = unansweredRequest.headers['Idempotency-Key'];
    const { status } = await api.request('GET', `/order-submissions/${key}`);
    counts.retriedCount += 1;
    if (status === 200) counts.committedUnansweredCount += 1;
  }

  /** Sends one order. Rejects if the server dies first. */
  async function sendOrder(baseUrl, onAcknowledged) {
    const api = createApiClient(`${baseUrl}/api`, investor.token);
    if (unansweredRequest) await countRetry(api);
    unansweredRequest ??= createRequest();
    const { status, body } = await api.request('POST', '/orders', unansweredRequest);
    unansweredRequest = null;
    if (body.error?.code === 'exceeds_holdings') return;
    assert.equal(status, 201, JSON.stringify(body));
    onAcknowledged(body.id);
  }

  return { counts, sendOrder };
}

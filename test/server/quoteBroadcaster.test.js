import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createQuoteBroadcaster } from '../../server/live/quoteBroadcaster.js';

const SOCKET_COUNT = 120;

/** Resolves to the list of prices that each socket received. */
async function broadcastPrices(prices) {
  const sockets = new Map(Array.from({ length: SOCKET_COUNT }, (_, index) => [index, []]));
  const broadcastQuotes = createQuoteBroadcaster({
    sockets: { sockets },
    to: (socketIds) => ({
      emit(_name, { items }) {
        for (const id of socketIds) sockets.get(id).push(...items.map(({ price }) => price));
      },
    }),
  });
  for (const price of prices) broadcastQuotes({ items: [{ symbol: 'AAPL', price }] });
  for (let turnCount = 0; turnCount < SOCKET_COUNT; turnCount += 1) await setImmediate();
  return [...sockets.values()];
}

describe('quote broadcast', () => {
  it('reaches every socket once', async () => {
    assert.deepEqual(await broadcastPrices(['1']), Array(SOCKET_COUNT).fill(['1']));
  });

  it('sends only the latest of the quotes that arrive during a broadcast', async () => {
    assert.deepEqual(await broadcastPrices(['1', '2', '3']), Array(SOCKET_COUNT).fill(['1', '3']));
  });
});

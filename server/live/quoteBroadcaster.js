const SOCKETS_PER_SLICE = 100;

/**
 * Returns broadcastQuotes({ now, items }). Each event-loop turn writes to one slice of the sockets.
 * Quotes that arrive during a broadcast are merged by symbol into the next one, so none piles up.
 */
export function createQuoteBroadcaster(io) {
  const queuedQuotes = new Map();
  let latestNow;
  let isBroadcasting = false;

  function sendSlice(socketIds, payload) {
    io.to(socketIds.splice(0, SOCKETS_PER_SLICE)).emit('quotes', payload);
    if (socketIds.length > 0) setImmediate(sendSlice, socketIds, payload);
    else sendQueuedQuotes();
  }

  function sendQueuedQuotes() {
    const socketIds = [...io.sockets.sockets.keys()];
    const items = [...queuedQuotes.values()];
    queuedQuotes.clear();
    isBroadcasting = socketIds.length > 0 && items.length > 0;
    if (isBroadcasting) sendSlice(socketIds, { now: latestNow, items });
  }

  return function broadcastQuotes({ now, items }) {
    latestNow = now;
    for (const quote of items) queuedQuotes.set(quote.symbol, quote);
    if (!isBroadcasting) sendQueuedQuotes();
  };
}

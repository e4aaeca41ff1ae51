import { PartnerError } from '../../server/partner/errors.js';

/**
 * The network between the server and the sandbox partner. `client` replaces the HTTP client.
 * The partner's events wait in `eventsInTransit` until a step passes them to `appendToFeed`.
 * `mode` is 'up', 'down', 'requestLost' or 'replyLost'. The last two both look like a timeout.
 */
export function createPartnerLink(contract, { onCommandSent }) {
  const feed = [];
  const placedIds = new Set();
  let partnerSequence = 0;

  const link = {
    mode: 'up',
    eventsInTransit: [],
    /** The partner's view: { filledQuantity, cost } by open order id, and outcome by transfer id. */
    openOrders: new Map(),
    transferOutcomes: new Map(),
    /** If set, awaited while a request with commands is in flight. */
    onRequestInFlight: null,

    /** Call after anything that makes the partner emit events. */
    collectEvents() {
      const { events } = contract.listEvents({ after: partnerSequence, limit: 100_000 });
      for (const { sequence, ...event } of events) {
        partnerSequence = sequence;
        link.eventsInTransit.push(event);
        if (event.type === 'order.closed') link.openOrders.delete(event.orderId);
        if (event.transferId) link.transferOutcomes.set(event.transferId, event.outcome);
      }
    },

    appendToFeed(event) {
      feed.push({ ...event, sequence: feed.length + 1 });
    },
  };

  function assertReachable() {
    if (link.mode === 'down')
      throw new PartnerError('Connection refused', { wasNotProcessed: true });
  }

  function recordPlacement({ type, orderId, transferId }) {
    const id = orderId ?? transferId;
    if (!['order.place', 'transfer.create'].includes(type) || placedIds.has(id)) return;
    placedIds.add(id);
    if (orderId) link.openOrders.set(orderId, { filledQuantity: 0n, cost: 0n });
    else link.transferOutcomes.set(transferId, 'pending');
  }

  async function sendCommands(commands) {
    await link.onRequestInFlight?.();
    assertReachable();
    commands.forEach(onCommandSent);
    if (link.mode !== 'requestLost') {
      contract.sendCommands(commands);
      commands.forEach(recordPlacement);
      link.collectEvents();
    }
    if (link.mode !== 'up') throw new PartnerError('Timeout');
  }

  const requireReachable =
    (call) =>
    async (...parameters) => {
      assertReachable();
      return call(...parameters);
    };

  link.client = {
    sendCommands,
    listEvents: requireReachable(({ after, limit }) => ({
      events: feed.slice(after, after + limit),
    })),
    listAssets: requireReachable(contract.listAssets),
    listQuotes: requireReachable(contract.listQuotes),
    listDailyBars: requireReachable(contract.listDailyBars),
    getMatchTerms: requireReachable(contract.getMatchTerms),
  };
  return link;
}

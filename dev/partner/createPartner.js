import { EventEmitter } from 'node:events';
import { openBooks } from './books/database.js';
import { selectListings } from './catalogue/index.js';
import { CONTRACT_CALLS } from './contract.js';
import { CONTROLS, DEFAULT_BEHAVIOUR } from './controls.js';
import { createMarket } from './market.js';

function bindInTransactions(state, functions) {
  return Object.fromEntries(
    Object.entries(functions).map(([name, run]) => [
      name,
      (...parameters) => state.db.runInTransaction(() => run(state, ...parameters)),
    ]),
  );
}

/**
 * The sandbox partner without HTTP or timers. Every call is synchronous and atomic.
 * `contract` has the methods of the server's partner client, so it can be handed to createServer.
 * `startMs` is the clock at the fresh start, when each asset has its catalogue price.
 */
export function createPartner({
  clock,
  filePath = ':memory:',
  isManual = true,
  startMs = clock.now(),
  symbols,
  historyFrom,
}) {
  const state = {
    db: openBooks(filePath),
    clock,
    isManual,
    startMs,
    // Emits 'events' and 'quotes' when that feed has something new.
    signals: new EventEmitter().setMaxListeners(0),
    behaviour: { ...DEFAULT_BEHAVIOUR },
    withheldEvents: null,
    // Seeding plays the time up to startMs, and decides each outcome itself.
    isLive: () => !isManual && clock.now() > startMs,
  };
  state.market = createMarket(state, selectListings({ symbols, historyFrom }));

  return {
    contract: bindInTransactions(state, CONTRACT_CALLS),
    controls: bindInTransactions(state, CONTROLS),
    behaviour: state.behaviour,
    signals: state.signals,
    close: () => state.db.close(),
  };
}

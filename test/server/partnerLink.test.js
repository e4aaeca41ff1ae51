import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { EventEmitter } from 'node:events';
import pino from 'pino';
import { createPartner } from '../../dev/partner/createPartner.js';
import { openDatabase } from '../../server/db/database.js';
import { findAsset } from '../../server/market/assets.js';
import { createMarketFeed } from '../../server/market/marketFeed.js';
import { findQuote } from '../../server/market/quotes.js';
import { readEvents } from '../../server/partner/eventReader.js';
import { enqueueCommand, sendOutbox } from '../../server/partner/outbox.js';
import { handleAssetSplit } from '../../server/corporateActions/splits.js';
import { DEFAULT_NOW } from '../support/testStack.js';

const JOB_OPTIONS = { signal: new AbortController().signal };

function createLink() {
  const clock = { now: () => Date.parse(DEFAULT_NOW) };
  const { contract, controls } = createPartner({ clock, symbols: ['INTC'] });
  const context = {
    clock,
    db: openDatabase(':memory:'),
    partner: contract,
    events: new EventEmitter(),
    logger: pino({ level: 'silent' }),
    scheduler: { triggerJob() {} },
    sockets: { broadcastQuotes() {} },
    partnerEventHandlers: new Map([['asset.split', handleAssetSplit]]),
  };
  return { context, controls };
}

describe('the partner link', () => {
  it('sends a command again that was queued again while in flight', async () => {
    const { context } = createLink();
    const command = { type: 'order.replay', orderId: 'order' };
    const enqueueReplay = () => context.db.write(() => enqueueCommand(context, 'order', command));
    const sentCommands = [];
    context.partner.sendCommands = async (commands) => {
      sentCommands.push(...commands);
      if (sentCommands.length === 1) await enqueueReplay();
    };
    await enqueueReplay();
    await sendOutbox(context, JOB_OPTIONS);
    assert.deepEqual(sentCommands, [command, command]);
  });

  it('fetches the catalogue for an event about a newly listed asset', async () => {
    const { context, controls } = createLink();
    controls.splitAsset({ symbol: 'INTC', ratio: '2' });
    await readEvents(context, JOB_OPTIONS);
    assert.equal(findAsset(context, 'INTC').splitCount, 1);
    assert.deepEqual(context.db.all('SELECT * FROM set_aside_events'), []);
  });

  it('does not let a quote stamped in the future outrank a current one', async () => {
    const { context, controls } = createLink();
    const quote = controls.publishQuote({ symbol: 'INTC', price: '30' });
    const futureQuote = { ...quote, price: '99', asOf: '2028-01-07T15:00:00Z' };
    context.partner.listQuotes = () => ({ cursor: '', quotes: [futureQuote, quote] });
    await createMarketFeed(context)(JOB_OPTIONS);
    assert.equal(findQuote(context, 'INTC').price, '30');
  });
});

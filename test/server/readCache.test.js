import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { selectListings } from '../../dev/partner/catalogue/index.js';
import { openDatabase } from '../../server/db/database.js';
import { findAsset, storeAssets, storeSplitCount } from '../../server/market/assets.js';

async function createContext() {
  const context = { db: openDatabase(':memory:') };
  const [listing] = selectListings({ symbols: ['AAPL'] });
  await context.db.write(() => storeAssets(context, [{ ...listing, splitCount: 0 }]));
  return context;
}

describe('read cache', () => {
  it('forgets a value when its table is written', async () => {
    const context = await createContext();
    findAsset(context, 'AAPL');
    await context.db.write(() => storeSplitCount(context, { symbol: 'AAPL', splitCount: 1 }));
    assert.equal(findAsset(context, 'AAPL').splitCount, 1);
  });

  it('forgets a value that was read in a write that rolled back', async () => {
    const context = await createContext();
    const failedWrite = context.db.write(() => {
      storeSplitCount(context, { symbol: 'AAPL', splitCount: 1 });
      findAsset(context, 'AAPL');
      throw new Error('Expected failure');
    });
    await assert.rejects(failedWrite, /Expected failure/);
    assert.equal(findAsset(context, 'AAPL').splitCount, 0);
  });
});

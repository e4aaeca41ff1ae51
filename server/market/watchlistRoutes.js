import { requireAsset } from './assets.js';

export function addWatchlistRoutes(context, router) {
  const { db } = context;

  router.get('/watchlist', ({ session }, response) => {
    const items = db.all('SELECT symbol FROM watchlist_entries WHERE userId = ?', session.userId);
    response.json({ items, next: null });
  });

  router.put('/watchlist/:symbol', async ({ session, params }, response) => {
    const { symbol } = requireAsset(context, params.symbol);
    await db.write(() =>
      db.run('INSERT OR IGNORE INTO watchlist_entries VALUES (?, ?)', session.userId, symbol),
    );
    response.status(204).end();
  });

  router.delete('/watchlist/:symbol', async ({ session, params }, response) => {
    const { symbol } = requireAsset(context, params.symbol);
    await db.write(() =>
      db.run(
        'DELETE FROM watchlist_entries WHERE userId = ? AND symbol = ?',
        session.userId,
        symbol,
      ),
    );
    response.status(204).end();
  });
}

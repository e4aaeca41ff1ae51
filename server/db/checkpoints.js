import { Piscina } from 'piscina';

const CHECKPOINT_INTERVAL_MS = 1000;
// The log restarts only if a checkpoint catches up with the writer. If the worker's never do, the
// writer finishes one itself at this size, and has only the last few commits left to copy.
const MAX_LOG_PAGE_COUNT = 20_000;

/**
 * A checkpoint copies the write-ahead log into the database file and flushes it. By default the
 * writer does that after a commit, which holds up every request for tens of milliseconds.
 */
export function moveCheckpointsToWorker({ db, scheduler }) {
  const pool = new Piscina({
    filename: new URL('./checkpointWorker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
  });
  let checkpointedChangeCount = 0;
  db.get(`PRAGMA wal_autocheckpoint = ${MAX_LOG_PAGE_COUNT}`);

  scheduler.addJob({
    name: 'checkpoint-database',
    intervalMs: CHECKPOINT_INTERVAL_MS,
    async run() {
      const { changeCount } = db.get('SELECT total_changes() AS changeCount');
      if (changeCount === checkpointedChangeCount) return;
      await pool.run(db.filePath);
      checkpointedChangeCount = changeCount;
    },
  });
}

import Database from 'better-sqlite3';
import { createGroupCommit } from './groupCommit.js';
import { applyMigrations } from './migrate.js';
import { createReadCache } from './readCache.js';
import { createStatementRunner } from './statements.js';

const PAGE_CACHE_KIB = 32_000;

export function openDatabase(filePath) {
  const connection = new Database(filePath);
  connection.pragma('journal_mode = WAL');
  // NORMAL, the default in WAL mode, can lose a commit in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  // Keeps savepoint journals off the disk.
  connection.pragma('temp_store = MEMORY');
  applyMigrations(connection);

  const { readCached, clearCache, clearAllCaches } = createReadCache();
  return {
    ...createStatementRunner(connection),
    ...createGroupCommit(connection, { onRollback: clearAllCaches }),
    readCached,
    clearCache,
    filePath,
    close: () => connection.close(),
  };
}

import { realpathSync } from 'node:fs';
import Database from 'better-sqlite3';

/**
 * Ensures that one server at a time uses a database, since two would both read the partner's feed
 * and each miss the other's sockets. The lock is an open transaction on a side file, which the
 * operating system releases if the process dies. Returns the function that releases it.
 */
export function acquireServerLock(databasePath) {
  // Creates the file if needed, so that every symbolic link to it resolves to the same lock.
  new Database(databasePath).close();
  const lock = new Database(`${realpathSync(databasePath)}.lock`, { timeout: 0 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`Database ${databasePath} is in use by another server. Stop that one first.`, {
      cause: error,
    });
  }
  return () => lock.close();
}

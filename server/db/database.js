import Database from 'better-sqlite3';
import { createGroupCommit } from './groupCommit.js';
import { applyMigrations } from './migrate.js';

const PAGE_CACHE_KIB = 64_000;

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

  const statements = new Map();
  function prepareStatement(sql) {
    if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
    const statement = statements.get(sql);
    if (!statement.readonly && !connection.inTransaction) {
      throw new Error(`Statement must run inside db.write(): ${sql}`);
    }
    return statement;
  }

  return {
    ...createGroupCommit(connection),
    filePath,
    get: (sql, ...parameters) => prepareStatement(sql).get(...parameters),
    all: (sql, ...parameters) => prepareStatement(sql).all(...parameters),
    iterate: (sql, ...parameters) => prepareStatement(sql).iterate(...parameters),
    run: (sql, ...parameters) => prepareStatement(sql).run(...parameters),
    close: () => connection.close(),
  };
}

import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { memoize } from '../../../domain/memoize.js';

export function openBooks(filePath) {
  const connection = new Database(filePath);
  connection.pragma('journal_mode = WAL');
  connection.exec(readFileSync(new URL('./schema.sql', import.meta.url), 'utf8'));
  const prepareStatement = memoize((sql) => connection.prepare(sql));

  return {
    runInTransaction: connection.transaction((work) => work()).immediate,
    get: (sql, ...values) => prepareStatement(sql).get(...values),
    all: (sql, ...values) => prepareStatement(sql).all(...values),
    run: (sql, ...values) => prepareStatement(sql).run(...values),
    close: () => connection.close(),
  };
}

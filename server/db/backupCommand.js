import { existsSync, renameSync, rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import Database from 'better-sqlite3';
import { getDatabasePath, resolveArgumentPath, runCommand } from '../commandLine.js';

await runCommand(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run backup -- FILE');
  const backupPath = resolveArgumentPath(positionals[0]);
  if (existsSync(backupPath)) throw new Error(`File ${backupPath} already exists.`);

  process.umask(0o077);
  // The final name appears only once the copy is complete.
  const partialPath = `${backupPath}.partial`;
  rmSync(partialPath, { force: true });
  const connection = new Database(getDatabasePath(), { readonly: true });
  // One read transaction, so the copy is consistent and the server keeps writing meanwhile.
  connection.prepare('VACUUM INTO ?').run(partialPath);
  connection.close();
  renameSync(partialPath, backupPath);
  console.log(`Backed up to ${backupPath}`);
});

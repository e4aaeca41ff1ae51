import { existsSync } from 'node:fs';
import path from 'node:path';

/** Runs a command-line entry point. A failure prints its message and sets exit code 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** npm runs scripts in the package root, and gives the caller's working directory as INIT_CWD. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

/** The existing database that a command works on: DATABASE_PATH, or that of `npm run dev`. */
export function getDatabasePath() {
  const { DATABASE_PATH, DATA_DIR } = process.env;
  const databasePath = DATABASE_PATH || path.join(DATA_DIR || '.data', 'truepenny.db');
  if (existsSync(databasePath)) return databasePath;
  throw new Error(
    `Database ${databasePath} does not exist. Set DATABASE_PATH, or start the server once first.`,
  );
}

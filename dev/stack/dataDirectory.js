import { existsSync, mkdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { acquireServerLock } from '../../server/db/serverLock.js';

/**
 * Creates and locks the directory, and discards what an interrupted seeding left.
 * Returns { paths, isFresh, releaseLock }.
 */
export function openDataDirectory(dataDirectory) {
  const paths = {
    serverDatabase: join(dataDirectory, 'truepenny.db'),
    partnerDatabase: join(dataDirectory, 'partner.db'),
    clock: join(dataDirectory, 'clock.json'),
    seedingMarker: join(dataDirectory, 'seeding-in-progress'),
  };
  mkdirSync(dataDirectory, { recursive: true });
  // Locked first, because the marker may belong to a process that is still seeding.
  const releaseLock = acquireServerLock(paths.serverDatabase);
  if (existsSync(paths.seedingMarker)) {
    for (const filePath of Object.values(paths)) {
      for (const suffix of ['-wal', '-shm', '']) rmSync(filePath + suffix, { force: true });
    }
  }
  // Locking creates an empty database file.
  const isFresh = !statSync(paths.serverDatabase, { throwIfNoEntry: false })?.size;
  return { paths, isFresh, releaseLock };
}

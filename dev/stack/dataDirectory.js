import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

/** Creates the directory, discards what an interrupted seeding left, and returns the file paths. */
export function prepareDataDirectory(dataDirectory) {
  const paths = {
    serverDatabase: join(dataDirectory, 'truepenny.db'),
    partnerDatabase: join(dataDirectory, 'partner.db'),
    clock: join(dataDirectory, 'clock.json'),
    seedingMarker: join(dataDirectory, 'seeding-in-progress'),
  };
  mkdirSync(dataDirectory, { recursive: true });
  if (existsSync(paths.seedingMarker)) {
    for (const filePath of Object.values(paths)) {
      for (const suffix of ['-wal', '-shm', '']) rmSync(filePath + suffix, { force: true });
    }
  }
  return paths;
}

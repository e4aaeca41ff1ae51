import { Piscina } from 'piscina';
import { MINUTE_MS } from '../../domain/time.js';

let pool;

/** Runs the export `name` of worker.js. The pool starts on first use, and is unref'd while idle. */
export function runWorkerTask({ db }, name, input) {
  pool ??= new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: MINUTE_MS,
    // V8 lets garbage grow in proportion to these limits. A worker needs about 40 MB.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 },
  });
  return pool.run({ databasePath: db.filePath, ...input }, { name });
}

import { Piscina } from 'piscina';

let pool;

/** Runs the export `name` of worker.js. The pool starts on first use, and is unref'd while idle. */
export function runWorkerTask({ db }, name, input) {
  pool ??= new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    // V8 lets garbage grow in proportion to these limits.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 },
  });
  return pool.run({ databasePath: db.filePath, ...input }, { name });
}

/**
 * Runs `start(addCleanup)`, and returns its result with a `stop` that runs the cleanups in reverse
 * order. They also run if `start` throws, so a failed start leaves nothing open.
 */
export async function startWithCleanup(start) {
  const cleanups = [];
  async function stop() {
    while (cleanups.length > 0) await cleanups.pop()();
  }
  try {
    return Object.assign(await start((cleanup) => cleanups.push(cleanup)), { stop });
  } catch (error) {
    await stop();
    throw error;
  }
}

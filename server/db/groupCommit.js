/**
 * Lets the writes of one event-loop turn share a commit, and so one disk flush.
 * Each write has its own savepoint, so one that throws undoes only itself. A batch runs
 * synchronously from BEGIN to COMMIT, so no reader ever sees uncommitted rows.
 */
export function createGroupCommit(connection, { onRollback }) {
  const runInTransaction = connection.transaction((work) => work());
  let queuedWrites = [];
  let commitCallbacks = [];
  let reportCallbackError = (error) => process.emitWarning(error);

  /** Inside a write, runs `work` so that its changes are undone if it throws. */
  function runInSavepoint(work) {
    const callbackCount = commitCallbacks.length;
    try {
      return runInTransaction(work);
    } catch (error) {
      commitCallbacks.length = callbackCount;
      onRollback();
      throw error;
    }
  }

  function runWrite({ work, resolve, reject }) {
    try {
      const result = runInSavepoint(work);
      return () => resolve(result);
    } catch (error) {
      // A full disk or an I/O error rolls back the whole transaction, not only the savepoint.
      if (!connection.inTransaction) throw error;
      return () => reject(error);
    }
  }

  // The writes are already durable, so a failed callback must not stop the others or the process.
  function runCallback(callback) {
    try {
      callback();
    } catch (error) {
      reportCallbackError(error);
    }
  }

  function commitQueuedWrites() {
    const writes = queuedWrites;
    queuedWrites = [];
    commitCallbacks = [];
    let settleCallbacks;
    try {
      settleCallbacks = runInTransaction.immediate(() => writes.map(runWrite));
    } catch (error) {
      onRollback();
      for (const { reject } of writes) reject(error);
      return;
    }
    for (const callback of [...settleCallbacks, ...commitCallbacks]) runCallback(callback);
  }

  /** Runs the synchronous function `work` atomically. Resolves to its result once durable. */
  function write(work) {
    return new Promise((resolve, reject) => {
      if (queuedWrites.length === 0) setImmediate(commitQueuedWrites);
      queuedWrites.push({ work, resolve, reject });
    });
  }

  /** Inside a write, defers `callback` until the commit. It is dropped on rollback. */
  function afterCommit(callback) {
    commitCallbacks.push(callback);
  }

  function onAfterCommitError(listener) {
    reportCallbackError = listener;
  }

  return { write, runInSavepoint, afterCommit, onAfterCommitError };
}

/**
 * Makes each history download wait for the controls in progress. The first download writes for
 * seconds, during which a control would never find the database quiet, and would queue behind the
 * partner's work on the bars.
 */
export function createDownloadGate() {
  const activeTasks = new Set();
  return {
    wrapPartnerClient: (client) => ({
      ...client,
      async listDailyBars(...parameters) {
        await Promise.allSettled([...activeTasks]);
        return client.listDailyBars(...parameters);
      },
    }),

    /** `runTask` must not wait for a download. */
    runWithDownloadsPaused(runTask) {
      const task = runTask().finally(() => activeTasks.delete(task));
      activeTasks.add(task);
      return task;
    },
  };
}

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createApiClient } from '../../support/apiClient.js';

/** Starts the real server and the sandbox partner in a child process, in manual mode. */
export async function startStackProcess() {
  const child = fork(require.resolve('./stackProcess.js'));
  const [baseUrl] = await once(child, 'message');
  const sandbox = createApiClient(`${baseUrl}/sandbox`);

  return {
    baseUrl,
    sandbox,

    async createInvestor(options) {
      const investor = await sandbox.post('/investors', options);
      return { ...investor, api: createApiClient(`${baseUrl}/api`, investor.token) };
    },

    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}

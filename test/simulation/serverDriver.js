import { DEFAULT_IRA_LIMITS } from '../../domain/ira.js';
import { createServer } from '../../server/app.js';
import { openDatabase } from '../../server/db/database.js';
import { ApiError } from '../../server/http/errors.js';
import { createSocketHub } from '../../server/live/socketHub.js';
import { PartnerError } from '../../server/partner/errors.js';

const SETTINGS = { trustedProxyCount: 0, iraLimits: DEFAULT_IRA_LIMITS, requestsPerMinute: null };

/** The real server on an in-memory database. Its routes and jobs are called without HTTP or timers. */
export function createServerDriver({ clock, partner }) {
  const db = openDatabase(':memory:');
  const loggedErrors = [];
  const logger = { info() {}, warn() {}, error: ({ err }) => loggedErrors.push(err) };
  let server;
  let shutdown;

  /** Aborts running jobs, and discards everything but the database. */
  function restart() {
    shutdown?.abort();
    shutdown = new AbortController();
    const sockets = createSocketHub();
    server = createServer({ db, partner, sockets, clock, logger, settings: SETTINGS });
  }

  /** Resolves to { record }, or to { refusalCode } if the route refuses. */
  function sendRequest({ userId, role }, method, url, { body, query = {}, key } = {}) {
    return new Promise((resolve, reject) => {
      const session = { userId, role, kycState: 'approved' };
      const request = { method, url, body, query, session, get: () => key };
      const response = { status: () => response, json: (record) => resolve({ record }) };
      server.routers[role](request, response, (error) => {
        if (error instanceof ApiError) resolve({ refusalCode: error.code });
        else reject(error ?? new Error(`No route for ${method} ${url}`));
      });
    });
  }

  /** Throws what the job throws, except for a failure of the link. */
  async function runJob(name) {
    const job = server.context.scheduler.listJobs().find((candidate) => candidate.name === name);
    try {
      await job.run({ signal: shutdown.signal });
    } catch (error) {
      if (!(error instanceof PartnerError)) throw error;
    }
  }

  restart();
  return { db, loggedErrors, restart, sendRequest, runJob, getContext: () => server.context };
}

import { MINUTE_MS } from '../../domain/time.js';
import { ApiError } from '../http/errors.js';
import { findProgramme, refreshProgrammeIfDue } from './programme.js';

export function registerProtection(context, { public: router }) {
  // Public, because the banks must be named wherever the insurance is advertised.
  router.get('/programme', (_request, response) => {
    const programme = findProgramme(context);
    if (!programme) {
      const message = "We don't have the list of partner banks yet. Try again in a moment.";
      throw new ApiError(503, { code: 'programme_unavailable', message });
    }
    response.json(programme);
  });

  context.scheduler.addJob({
    name: 'read-programme',
    intervalMs: MINUTE_MS,
    run: (options) => refreshProgrammeIfDue(context, options),
  });
}

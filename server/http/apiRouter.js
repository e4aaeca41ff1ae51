import express from 'express';
import { createSessionGuard } from '../auth/sessionGuard.js';
import { getNowIso } from '../clock.js';
import { createErrorHandler } from './errorHandler.js';
import { ApiError } from './errors.js';
import { createRateLimit } from './rateLimit.js';
import { createRequestLog } from './requestLog.js';

const MAX_BODY_SIZE = '16kb';

function createCommonHeaders(context) {
  return (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // The app takes its time from here, whatever the device's clock says.
    response.setHeader('X-Server-Time', getNowIso(context));
    next();
  };
}

function refuseUnknownRoute() {
  throw new ApiError(404, { code: 'not_found', message: 'There is no such API route.' });
}

/** Mounts the features' routes behind the guard that each group needs. */
export function createApiRouter(context, routers) {
  const { requestsPerMinute } = context.settings;
  const rateLimits = requestsPerMinute === null ? [] : [createRateLimit(requestsPerMinute)];
  return express
    .Router()
    .use(createCommonHeaders(context), createRequestLog(context))
    .get('/health', (_request, response) => response.status(204).end())
    .use(...rateLimits, express.json({ limit: MAX_BODY_SIZE }))
    .use(routers.public)
    .use('/ops', createSessionGuard(context, 'staff'), routers.staff, refuseUnknownRoute)
    .use(createSessionGuard(context, 'investor'), routers.investor, refuseUnknownRoute)
    .use(createErrorHandler(context));
}

import { rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '../../domain/time.js';
import { ApiError } from './errors.js';

function refuseRequest({ rateLimit: { resetTime } }, response, next) {
  response.setHeader('Retry-After', Math.ceil((resetTime - Date.now()) / 1000));
  const message = 'Too many requests. Wait a minute and try again.';
  next(new ApiError(429, { code: 'too_many_requests', message }));
}

/** Limits requests by client address, which Express takes from the trusted proxies. */
export function createRateLimit(requestsPerMinute) {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    legacyHeaders: false,
    handler: refuseRequest,
  });
}

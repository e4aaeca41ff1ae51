import { PartnerError } from '../partner/errors.js';
import { ApiError } from './errors.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof PartnerError) {
    const message = "Our broker partner isn't answering. Try again in a few minutes.";
    return new ApiError(503, { code: 'partner_unavailable', message });
  }
  if (error.code === 'SQLITE_FULL') {
    const message = "We can't save changes right now. Nothing was changed. Try again later.";
    return new ApiError(503, { code: 'storage_full', message });
  }
  if (error.status === 413) {
    return new ApiError(413, { code: 'too_large', message: 'That request is too large.' });
  }
  // Express marks unparsable bodies and URLs with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(400, { code: 'invalid_request', message: 'The request is not valid.' });
  }
  return new ApiError(500, { code: 'internal', message: 'Something went wrong on our side.' });
}

export function createErrorHandler({ logger }) {
  return (error, request, response, next) => {
    const { status, code, message, field } = toApiError(error);
    if (status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (response.headersSent) return next(error);
    response.status(status).json({ error: { code, message, field } });
  };
}

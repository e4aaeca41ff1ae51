/**
 * Logs refused requests at the info level, and the others at debug. A line names the route's
 * pattern, and never the URL, the headers or the body.
 */
export function createRequestLog({ logger }) {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const level = response.statusCode >= 400 ? 'info' : 'debug';
      if (!logger.isLevelEnabled(level)) return;
      const details = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
        userId: request.session?.userId,
      };
      logger[level](details, 'Request answered');
    });
    next();
  };
}

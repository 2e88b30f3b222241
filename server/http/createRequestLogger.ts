import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, not the URL, since a group's code admits whoever reads it. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const { method } = request;
      const { statusCode } = response;
      const route: string | undefined = request.route?.path;
      const durationMs = Math.round(performance.now() - startTime);
      // Each open group screen sends a successful GET every 3 s.
      const level = method === 'GET' && statusCode === 200 ? 'debug' : 'info';
      logger[level]({ method, route, statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}

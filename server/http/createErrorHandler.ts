import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ERROR_STATUSES } from '../../contract/errors';
import { MAX_BODY_BYTES } from '../../contract/limits';
import { ApiError } from '../ApiError';

/** What Express and its body parser throw for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (!status) return new ApiError('internal_error', 'Unexpected server error', { cause: error });
  if (status === 413) return new ApiError('body_too_large', `body: exceeds ${MAX_BODY_BYTES} bytes`);
  const message = error instanceof URIError ? 'path: invalid percent-encoding' : 'body: not valid UTF-8 JSON';
  return new ApiError('invalid_request', message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { code, message, retryAfterSeconds, cause } = toApiError(error);
    if (cause) logger.error({ err: cause }, message);
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(ERROR_STATUSES[code]).json({ error: { code, message } });
  };
}

import { setTimeout } from 'node:timers/promises';

import type { RequestHandler } from 'express';
import { z } from 'zod';

import type { ErrorCode } from '../../contract/errors';
import { ApiError } from '../../server/ApiError';

export const faultSchema = z.strictObject({
  delayMs: z.int().min(0).max(60_000).optional(),
  /** Answers with this status without handling the request. */
  status: z.literal([403, 404, 429, 500, 503]).optional(),
  /** Closes the connection before the request is handled, or after it in place of the response. */
  drop: z.enum(['request', 'response']).optional(),
  /** Limits the fault to one HTTP method. */
  method: z.string().toUpperCase().optional(),
  /** Ends the fault after this many requests. */
  requestCount: z.int().min(1).optional(),
});

export type Fault = z.infer<typeof faultSchema>;

const ERROR_CODES: Record<NonNullable<Fault['status']>, ErrorCode> = {
  403: 'not_member',
  404: 'group_not_found',
  429: 'rate_limited',
  500: 'internal_error',
  503: 'unavailable',
};

export class FaultInjector {
  private fault: Fault = {};
  private remainingCount = Infinity;

  /** An empty object ends the current fault. */
  setFault(fault: Fault): void {
    this.fault = fault;
    this.remainingCount = fault.requestCount ?? Infinity;
  }

  readonly applyFault: RequestHandler = async (request, response, next) => {
    const { delayMs, status, drop, method = request.method } = this.fault;
    if (method !== request.method || this.remainingCount === 0) return next();
    this.remainingCount -= 1;

    if (delayMs) await setTimeout(delayMs);
    if (status) {
      const retryAfterSeconds = status === 429 ? 5 : undefined;
      throw new ApiError(ERROR_CODES[status], `Injected fault: status ${status}`, { retryAfterSeconds });
    }
    if (drop === 'request') return void response.destroy();
    if (drop === 'response') response.end = () => response.destroy();
    next();
  };
}

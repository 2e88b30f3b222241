import { isAxiosError } from 'axios';

import { errorResponseSchema, type ErrorCode } from '../../../contract/errors';
import type { GroupFailure } from '../../models/GroupAction';

const FAILURES_BY_ERROR_CODE = new Map<string | undefined, GroupFailure>([
  ['group_not_found', 'groupNotFound'],
  ['not_member', 'notMember'],
  ['not_creator', 'notCreator'],
  ['group_full', 'groupFull'],
] satisfies [ErrorCode, GroupFailure][]);

/** Has no `cause`: an axios error holds the request's headers, and so the identity. */
export class GroupApiError extends Error {
  /** Null when a retry can succeed. */
  readonly failure: GroupFailure | null;
  readonly retryAfterMs: number;

  constructor(message: string, failure: GroupFailure | null = null, retryAfterMs = 0) {
    super(message);
    this.name = 'GroupApiError';
    this.failure = failure;
    this.retryAfterMs = retryAfterMs;
  }
}

/** A 4xx other than 429 is final. Network errors, timeouts, 429 and 5xx are retried. */
export function rethrowRequestError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  const { status = 0, data, headers } = error.response ?? {};
  if (status < 400 || status >= 500 || status === 429) {
    throw new GroupApiError(error.message, null, (Number(headers?.['retry-after']) || 0) * 1000);
  }
  const errorCode = errorResponseSchema.safeParse(data).data?.error.code;
  throw new GroupApiError(error.message, FAILURES_BY_ERROR_CODE.get(errorCode) ?? 'rejected');
}

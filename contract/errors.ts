import { z } from 'zod';

export const ERROR_STATUSES = {
  invalid_request: 400,
  not_member: 403,
  not_creator: 403,
  group_not_found: 404,
  day_not_found: 404,
  post_not_found: 404,
  member_not_found: 404,
  route_not_found: 404,
  post_id_conflict: 409,
  group_full: 409,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

// code is any string, so that an installed app can read the errors of a newer server.
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

import { z } from 'zod';

import { ApiError } from '../ApiError';

/** Throws a 400 that names the first invalid field, or `inputName` when the input as a whole is invalid. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName: string): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldName = z.core.toDotPath(issue?.path ?? []) || inputName;
  throw new ApiError('invalid_request', `${fieldName}: ${issue?.message}`);
}

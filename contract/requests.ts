import { z } from 'zod';

import {
  dateSchema,
  daySchema,
  displayNameSchema,
  idSchema,
  postKindSchema,
  postTextSchema,
  titleSchema,
} from './fields';
import { MAX_DAY_COUNT } from './limits';

const DATE_ORDER_MESSAGE = 'dates must be in non-decreasing order';

function isNonDecreasing(dates: string[]): boolean {
  return dates.every((date, index) => date >= (dates[index - 1] ?? date));
}

export const createGroupRequestSchema = z.object({
  title: titleSchema,
  displayName: displayNameSchema,
  days: z
    .array(daySchema)
    .min(1)
    .max(MAX_DAY_COUNT)
    .refine((days) => isNonDecreasing(days.map((day) => day.date)), DATE_ORDER_MESSAGE),
});

export const joinGroupRequestSchema = z.object({ displayName: displayNameSchema });

export const editPlanRequestSchema = z.object({
  title: titleSchema.optional(),
  dates: z.array(dateSchema).min(1).max(MAX_DAY_COUNT).refine(isNonDecreasing, DATE_ORDER_MESSAGE).optional(),
});

export const addPostRequestSchema = z.object({
  id: idSchema,
  kind: postKindSchema,
  text: postTextSchema,
  parentId: idSchema.nullish(),
});

export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>;
export type JoinGroupRequest = z.infer<typeof joinGroupRequestSchema>;
export type EditPlanRequest = z.infer<typeof editPlanRequestSchema>;
export type AddPostRequest = z.infer<typeof addPostRequestSchema>;

import { z } from 'zod';

import { codeSchema, dateSchema, daySchema, idSchema, postKindSchema, timestampSchema } from './fields';

const planSchema = z.object({
  code: codeSchema,
  title: z.string(),
  startDate: dateSchema,
  creatorId: idSchema,
  days: z.array(daySchema),
});

const memberSchema = z.object({
  memberId: idSchema,
  displayName: z.string(),
  joinedAt: timestampSchema,
  hasLeft: z.boolean(),
});

const progressSchema = z.object({
  memberId: idSchema,
  dayIndex: z.int(),
  readAt: timestampSchema.nullable(),
});

export const postSchema = z.object({
  id: idSchema,
  dayIndex: z.int(),
  memberId: idSchema,
  parentId: idSchema.nullable(),
  kind: postKindSchema,
  text: z.string(),
  createdAt: timestampSchema,
  removed: z.boolean(),
});

export const snapshotSchema = z.object({
  cursor: timestampSchema,
  memberId: idSchema,
  plan: planSchema.optional(),
  members: z.array(memberSchema),
  progress: z.array(progressSchema),
  posts: z.array(postSchema),
});

export const createGroupResponseSchema = z.object({ code: codeSchema });
export const joinGroupResponseSchema = z.object({ memberId: idSchema });

export type Snapshot = z.infer<typeof snapshotSchema>;
export type Post = z.infer<typeof postSchema>;

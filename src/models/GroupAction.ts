import { z } from 'zod';

import { codeSchema, displayNameSchema, idSchema, timestampSchema } from '../../contract/fields';
import {
  addPostRequestSchema,
  createGroupRequestSchema,
  editPlanRequestSchema,
} from '../../contract/requests';

const dayIndexSchema = z.int().min(0);

const groupChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('create'), request: createGroupRequestSchema }),
  z.object({ type: z.literal('join'), code: codeSchema, displayName: displayNameSchema }),
  z.object({ type: z.literal('rename'), displayName: displayNameSchema }),
  z.object({ type: z.literal('editPlan'), request: editPlanRequestSchema }),
  z.object({ type: z.literal('setDayRead'), dayIndex: dayIndexSchema, isRead: z.boolean() }),
  z.object({ type: z.literal('addPost'), dayIndex: dayIndexSchema, request: addPostRequestSchema }),
  z.object({ type: z.literal('removePost'), postId: idSchema }),
  z.object({ type: z.literal('removeMember'), memberId: idSchema }),
  z.object({ type: z.literal('leave') }),
]);

const groupFailureSchema = z.enum(['groupNotFound', 'notMember', 'notCreator', 'groupFull', 'rejected']);

/** An entry of the group queue. It is pending while `failure` is null. */
export const groupActionSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  queuedAt: timestampSchema,
  change: groupChangeSchema,
  failure: groupFailureSchema.nullable(),
});

export type GroupChange = z.infer<typeof groupChangeSchema>;
/** Why the server refused a request for good. */
export type GroupFailure = z.infer<typeof groupFailureSchema>;
export type GroupAction = z.infer<typeof groupActionSchema>;

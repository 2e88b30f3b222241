import express, { type IRouter, type Request } from 'express';
import { z } from 'zod';

import {
  IDEMPOTENCY_KEY_HEADER,
  idSchema,
  timestampSchema,
  USER_ID_HEADER,
  userIdSchema,
} from '../../contract/fields';
import { MAX_BODY_BYTES } from '../../contract/limits';
import {
  addPostRequestSchema,
  createGroupRequestSchema,
  editPlanRequestSchema,
  joinGroupRequestSchema,
} from '../../contract/requests';
import { resolveGroup, resolveMembership, type Membership } from '../groups/access';
import type { GroupContext, GroupStorage } from '../groups/GroupContext';
import { joinGroup, removeMember } from '../groups/members';
import { createGroup, editPlan, setDayRead } from '../groups/plans';
import { addPost, listPosts, removePost } from '../groups/posts';
import { readSnapshot } from '../groups/readSnapshot';
import { hashText } from '../hashText';
import { parseInput } from './parseInput';
import { toAddressKey } from './toAddressKey';

const daySchema = z.string().regex(/^\d+$/, 'must be a non-negative integer').transform(Number);
const sinceSchema = timestampSchema.optional();
const idempotencyKeySchema = z.string().min(1).max(255).optional();

export function addGroupRoutes(router: IRouter, storage: GroupStorage, getNow: () => Date): void {
  const parseJson = express.json({ limit: MAX_BODY_BYTES });

  function createContext(request: Request): GroupContext {
    const userHash = hashText(parseInput(userIdSchema, request.get(USER_ID_HEADER), USER_ID_HEADER));
    return { ...storage, getNow, userHash, getAddressKey: () => toAddressKey(request.ip ?? '') };
  }

  async function authorizeMember(request: Request<{ code: string }>): Promise<[GroupContext, Membership]> {
    const context = createContext(request);
    return [context, await resolveMembership(context, request.params.code)];
  }

  router.get('/groups/:code', async (request, response) => {
    const since = parseInput(sinceSchema, request.query.since, 'since');
    response.json(await readSnapshot(...(await authorizeMember(request)), since));
  });

  router.post('/groups', parseJson, async (request, response) => {
    const context = createContext(request);
    const key = parseInput(idempotencyKeySchema, request.get(IDEMPOTENCY_KEY_HEADER), IDEMPOTENCY_KEY_HEADER);
    const body = parseInput(createGroupRequestSchema, request.body, 'body');
    response.status(201).json({ code: await createGroup(context, body, key) });
  });

  router.post('/groups/:code/join', parseJson, async (request, response) => {
    const context = createContext(request);
    const body = parseInput(joinGroupRequestSchema, request.body, 'body');
    const group = await resolveGroup(context, request.params.code);
    response.json({ memberId: await joinGroup(context, group, body) });
  });

  router.patch('/groups/:code', parseJson, async (request, response) => {
    const body = parseInput(editPlanRequestSchema, request.body, 'body');
    await editPlan(...(await authorizeMember(request)), body);
    response.sendStatus(204);
  });

  for (const method of ['put', 'delete'] as const) {
    router[method]('/groups/:code/progress/:day', async (request, response) => {
      const dayIndex = parseInput(daySchema, request.params.day, 'day');
      await setDayRead(...(await authorizeMember(request)), dayIndex, method === 'put');
      response.sendStatus(204);
    });
  }

  router.get('/groups/:code/days/:day/posts', async (request, response) => {
    const dayIndex = parseInput(daySchema, request.params.day, 'day');
    response.json({ posts: await listPosts(...(await authorizeMember(request)), dayIndex) });
  });

  router.post('/groups/:code/days/:day/posts', parseJson, async (request, response) => {
    const dayIndex = parseInput(daySchema, request.params.day, 'day');
    const body = parseInput(addPostRequestSchema, request.body, 'body');
    const { post, isCreated } = await addPost(...(await authorizeMember(request)), dayIndex, body);
    response.status(isCreated ? 201 : 200).json(post);
  });

  router.delete('/groups/:code/posts/:id', async (request, response) => {
    const id = parseInput(idSchema, request.params.id, 'id');
    await removePost(...(await authorizeMember(request)), id);
    response.sendStatus(204);
  });

  router.delete('/groups/:code/members/:memberId', async (request, response) => {
    const memberId = parseInput(idSchema, request.params.memberId, 'memberId');
    await removeMember(...(await authorizeMember(request)), memberId);
    response.sendStatus(204);
  });
}

import axios, { type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import { IDEMPOTENCY_KEY_HEADER, USER_ID_HEADER } from '../../../contract/fields';
import type { CreateGroupRequest } from '../../../contract/requests';
import {
  createGroupResponseSchema,
  joinGroupResponseSchema,
  snapshotSchema,
  type Snapshot,
} from '../../../contract/responses';
import type { GroupChange } from '../../models/GroupAction';
import { GroupApiError, rethrowRequestError } from './GroupApiError';
import type { GroupIdentity } from './createGroupIdentity';

const REQUEST_TIMEOUT_MS = 10_000;
// The first snapshot of a long-running group can be several megabytes.
const FULL_SNAPSHOT_TIMEOUT_MS = 60_000;

type MemberChange = Exclude<GroupChange, { type: 'create' | 'join' }>;

/** The app's only network calls. Each is idempotent, and rejects with a GroupApiError. */
export interface GroupApi {
  /** Resolves with the group's code. */
  createGroup(request: CreateGroupRequest, idempotencyKey: string): Promise<string>;
  joinGroup(code: string, displayName: string): Promise<void>;
  getSnapshot(code: string, since?: string): Promise<Snapshot>;
  sendChange(group: { code: string; memberId: string }, change: MemberChange): Promise<void>;
}

function toRequest(change: MemberChange, ownMemberId: string): AxiosRequestConfig {
  switch (change.type) {
    case 'rename':
      return { method: 'POST', url: '/join', data: { displayName: change.displayName } };
    case 'editPlan':
      return { method: 'PATCH', url: '', data: change.request };
    case 'setDayRead':
      return { method: change.isRead ? 'PUT' : 'DELETE', url: `/progress/${change.dayIndex}` };
    case 'addPost':
      return { method: 'POST', url: `/days/${change.dayIndex}/posts`, data: change.request };
    case 'removePost':
      return { method: 'DELETE', url: `/posts/${change.postId}` };
    case 'removeMember':
      return { method: 'DELETE', url: `/members/${change.memberId}` };
    case 'leave':
      return { method: 'DELETE', url: `/members/${ownMemberId}` };
  }
}

function parseResponse<Body>(schema: ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new GroupApiError(`Invalid response body: ${result.error.issues[0]?.message}`);
  return result.data;
}

export function createGroupApi(baseURL: string, identity: GroupIdentity): GroupApi {
  async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    const headers = { ...config.headers, [USER_ID_HEADER]: await identity.getOrCreateUserId() };
    const request = { baseURL, timeout: REQUEST_TIMEOUT_MS, ...config, headers };
    return (await axios.request(request).catch(rethrowRequestError)).data;
  }

  return {
    async createGroup(request, idempotencyKey) {
      const headers = { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey };
      const body = await sendRequest({ method: 'POST', url: '/groups', data: request, headers });
      return parseResponse(createGroupResponseSchema, body).code;
    },

    async joinGroup(code, displayName) {
      const body = await sendRequest({ method: 'POST', url: `/groups/${code}/join`, data: { displayName } });
      parseResponse(joinGroupResponseSchema, body);
    },

    async getSnapshot(code, since) {
      const timeout = since ? REQUEST_TIMEOUT_MS : FULL_SNAPSHOT_TIMEOUT_MS;
      return parseResponse(
        snapshotSchema,
        await sendRequest({ url: `/groups/${code}`, params: { since }, timeout }),
      );
    },

    async sendChange({ code, memberId }, change) {
      const request = toRequest(change, memberId);
      await sendRequest({ ...request, url: `/groups/${code}${request.url}` });
    },
  };
}

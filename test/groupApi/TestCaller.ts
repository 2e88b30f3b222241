import { randomUUID } from 'node:crypto';

import { errorResponseSchema } from '../../contract/errors';
import type { AddPostRequest, CreateGroupRequest } from '../../contract/requests';
import {
  createGroupResponseSchema,
  joinGroupResponseSchema,
  postSchema,
  snapshotSchema,
  type Post,
  type Snapshot,
} from '../../contract/responses';

export interface TestResponse {
  status: number;
  headers: Headers;
  body: unknown;
  /** Set when the body is an error in the contract's format. */
  error?: { code: string; message: string };
}

/** Three days of Mark from 2027-01-11. */
export function buildCreateGroupRequest(overrides: Partial<CreateGroupRequest> = {}): CreateGroupRequest {
  const days = [45, 28, 35].map((verseEnd, index) => ({
    date: `2027-01-${11 + index}`,
    refs: [{ book: 41, chapter: index + 1, verseStart: 1, verseEnd }],
  }));
  return { title: 'Tuesday group', displayName: 'Ruth', days, ...overrides };
}

export function buildPostRequest(overrides: Partial<AddPostRequest> = {}): AddPostRequest {
  return { id: randomUUID(), kind: 'comment', text: 'A thought', ...overrides };
}

let callerCount = 0;

/** One device. `address` is only sent as X-Forwarded-For; every connection goes to `serverUrl`. */
export class TestCaller {
  userId: string = randomUUID();
  address = `2001:db8:${(callerCount += 1).toString(16)}::1`;

  constructor(public serverUrl: string) {}

  /** A string body is sent as it is, and any other as JSON. */
  async send(method: string, path: string, body?: unknown, headers = {}): Promise<TestResponse> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'X-User-Id': this.userId,
        'X-Forwarded-For': this.address,
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const responseBody: unknown = text ? JSON.parse(text) : undefined;
    const error = errorResponseSchema.safeParse(responseBody).data?.error;
    return { status: response.status, headers: response.headers, body: responseBody, error };
  }

  async createGroup(overrides?: Partial<CreateGroupRequest>): Promise<string> {
    const { body } = await this.send('POST', '/groups', buildCreateGroupRequest(overrides));
    return createGroupResponseSchema.parse(body).code;
  }

  async joinGroup(code: string, displayName = 'Tomas'): Promise<string> {
    const { body } = await this.send('POST', `/groups/${code}/join`, { displayName });
    return joinGroupResponseSchema.parse(body).memberId;
  }

  async getSnapshot(code: string, since?: string): Promise<Snapshot> {
    const { body } = await this.send('GET', `/groups/${code}${since ? `?since=${since}` : ''}`);
    return snapshotSchema.parse(body);
  }

  async addPost(code: string, overrides?: Partial<AddPostRequest>, dayIndex = 0): Promise<Post> {
    const { body } = await this.send(
      'POST',
      `/groups/${code}/days/${dayIndex}/posts`,
      buildPostRequest(overrides),
    );
    return postSchema.parse(body);
  }
}

import type { AddPostRequest } from '../../contract/requests';
import type { Post } from '../../contract/responses';
import { ApiError } from '../ApiError';
import { assertCreator, assertDayExists, writeAsMember, type Membership } from './access';
import type { GroupContext } from './GroupContext';
import type { PostRecord } from './records';

export function toPost({
  id,
  dayIndex,
  memberId,
  parentId,
  kind,
  text,
  createdAt,
  removed,
}: PostRecord): Post {
  return { id, dayIndex, memberId, parentId, kind, text, createdAt: createdAt.toISOString(), removed };
}

export async function listPosts(
  context: GroupContext,
  membership: Membership,
  dayIndex: number,
): Promise<Post[]> {
  assertDayExists(membership, dayIndex);
  return (await context.repository.listPosts(membership.code, dayIndex)).map(toPost);
}

export async function addPost(
  context: GroupContext,
  membership: Membership,
  dayIndex: number,
  { id, kind, text, parentId = null }: AddPostRequest,
): Promise<{ post: Post; isCreated: boolean }> {
  assertDayExists(membership, dayIndex);
  const { code, memberId } = membership;
  const isInThread = (post: PostRecord | null): post is PostRecord =>
    post?.code === code && post.dayIndex === dayIndex;

  // Outside the transaction: the limiter takes a second connection, which could exhaust the pool.
  await context.rateLimits.posts.consumePoint(memberId);
  return writeAsMember(context, membership, async ({ transaction, writeTime }) => {
    const storedPost = await transaction.findPost(id);
    if (isInThread(storedPost) && storedPost.memberId === memberId) {
      return { post: toPost(storedPost), isCreated: false };
    }
    if (parentId && !isInThread(await transaction.findPost(parentId))) {
      throw new ApiError('invalid_request', `parentId: no post ${parentId} in this group and day`);
    }
    const content = { id, code, dayIndex, memberId, parentId, kind, text };
    const post = { ...content, removed: false, createdAt: writeTime, updatedAt: writeTime };
    if (!(await transaction.insertPost(post))) {
      throw new ApiError('post_id_conflict', `id ${id} belongs to another post`);
    }
    return { post: toPost(post), isCreated: true };
  });
}

export function removePost(context: GroupContext, membership: Membership, id: string): Promise<void> {
  return writeAsMember(context, membership, async ({ transaction, group, writeTime }) => {
    assertCreator(group);
    const post = await transaction.findPost(id);
    if (post?.code !== group.code) throw new ApiError('post_not_found', `No post ${id} in this group`);
    await transaction.erasePost(id, writeTime);
  });
}

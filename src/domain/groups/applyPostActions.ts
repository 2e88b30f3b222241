import type { GroupPost } from '../../models/Group';
import type { GroupAction } from '../../models/GroupAction';

/** One day's confirmed posts, followed by its pending and failed ones. `actions` are those of one group. */
export function applyPostActions(
  confirmedPosts: readonly GroupPost[],
  actions: readonly GroupAction[],
  { dayIndex, ownMemberId }: { dayIndex: number; ownMemberId: string },
): GroupPost[] {
  const postsById = new Map(confirmedPosts.map((post) => [post.id, post]));
  for (const { id: actionId, change, failure, queuedAt } of actions) {
    // A poll can deliver a post whose own response was lost, while its action is still queued.
    if (change.type === 'addPost' && change.dayIndex === dayIndex && !postsById.has(change.request.id)) {
      const { id, kind, text, parentId = null } = change.request;
      postsById.set(id, {
        id,
        kind,
        text,
        parentId,
        memberId: ownMemberId,
        createdAt: queuedAt,
        isRemoved: false,
        delivery: failure ? { status: 'failed', actionId, failure } : { status: 'pending' },
      });
    }
    const removedPost = change.type === 'removePost' && postsById.get(change.postId);
    if (removedPost) postsById.set(removedPost.id, { ...removedPost, delivery: { status: 'removing' } });
  }
  return [...postsById.values()];
}

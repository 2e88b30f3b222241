import type { GroupPost } from '../../models/Group';

export interface ThreadRow {
  post: GroupPost;
  /** The post that a reply to this row attaches to, so that a thread is at most one level deep. */
  rootId: string;
  /** The author is hidden, and the row remains only because it has visible replies. */
  isHidden: boolean;
}

/** Orders `posts`, which are oldest first, so that each is followed by its replies. */
export function buildThreadRows(
  posts: readonly GroupPost[],
  hiddenMemberIds: ReadonlySet<string>,
): ThreadRow[] {
  const rootIdsByPostId = new Map<string, string>();
  const rowsByRootId = new Map<string, ThreadRow[]>();
  for (const post of posts) {
    const rootId = rootIdsByPostId.get(post.parentId ?? '') ?? post.id;
    rootIdsByPostId.set(post.id, rootId);
    const row = { post, rootId, isHidden: hiddenMemberIds.has(post.memberId) };
    if (rootId === post.id) rowsByRootId.set(rootId, [row]);
    else if (!row.isHidden) rowsByRootId.get(rootId)?.push(row);
  }
  return [...rowsByRootId.values()].filter((rows) => rows.some((row) => !row.isHidden)).flat();
}

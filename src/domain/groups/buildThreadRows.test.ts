import type { GroupPost } from '../../models/Group';
import { buildThreadRows } from './buildThreadRows';

function buildPost(id: string, memberId: string, parentId: string | null = null): GroupPost {
  const content = { kind: 'comment', text: id, createdAt: '2027-01-11T09:00:00.000Z' } as const;
  return { ...content, id, memberId, parentId, isRemoved: false, delivery: { status: 'confirmed' } };
}

function formatRows(posts: GroupPost[], hiddenMemberIds: string[] = []): string[] {
  return buildThreadRows(posts, new Set(hiddenMemberIds)).map(
    ({ post, rootId, isHidden }) => `${rootId}/${post.id}${isHidden ? ' hidden' : ''}`,
  );
}

test('places replies of any depth under their root', () => {
  const posts = [
    buildPost('a', 'ruth'),
    buildPost('b', 'joy'),
    buildPost('c', 'joy', 'a'),
    buildPost('d', 'ruth', 'c'),
  ];
  expect(formatRows(posts)).toEqual(['a/a', 'a/c', 'a/d', 'b/b']);
});

test('treats a reply without its parent as a root', () => {
  expect(formatRows([buildPost('a', 'ruth', 'missing')])).toEqual(['a/a']);
});

test("omits a hidden member's posts and replies", () => {
  const posts = [buildPost('a', 'joy'), buildPost('b', 'ruth'), buildPost('c', 'joy', 'b')];
  expect(formatRows(posts, ['joy'])).toEqual(['b/b']);
});

test('keeps a hidden root that has a visible reply', () => {
  expect(formatRows([buildPost('a', 'joy'), buildPost('b', 'ruth', 'a')], ['joy'])).toEqual([
    'a/a hidden',
    'a/b',
  ]);
});

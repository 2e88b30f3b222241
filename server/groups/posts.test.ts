import { randomUUID } from 'node:crypto';

import { describeContract } from '../../test/groupApi/describeContract';
import { buildPostRequest } from '../../test/groupApi/TestCaller';

describeContract('posts', (fixture) => {
  const getPostsPath = (dayIndex = 0): string => `${fixture.groupPath}/days/${dayIndex}/posts`;

  test('returns a new post with its text trimmed', async () => {
    const request = buildPostRequest({ kind: 'encouragement', text: '  Praying for you\n' });
    const { status, body } = await fixture.member.send('POST', getPostsPath(1), request);
    expect(status).toBe(201);
    expect(body).toEqual({
      id: request.id,
      dayIndex: 1,
      memberId: fixture.memberId,
      parentId: null,
      kind: 'encouragement',
      text: 'Praying for you',
      createdAt: expect.any(String),
      removed: false,
    });
  });

  test("lists one day's posts, oldest first", async () => {
    const { creator, member, code } = fixture;
    const post = await creator.addPost(code);
    await creator.addPost(code, {}, 1);
    const reply = await member.addPost(code, { parentId: post.id });
    expect((await member.send('GET', getPostsPath())).body).toEqual({ posts: [post, reply] });
  });

  test('stores one post for concurrent requests with the same id', async () => {
    const request = buildPostRequest();
    const responses = await Promise.all(
      [1, 2, 3].map(() => fixture.member.send('POST', getPostsPath(), request)),
    );
    const { posts } = await fixture.member.getSnapshot(fixture.code);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(responses.map(({ body }) => [body])).toEqual([posts, posts, posts]);
  });

  test("answers 409 to the id of another member's post", async () => {
    const { id } = await fixture.creator.addPost(fixture.code);
    expect((await fixture.member.send('POST', getPostsPath(), buildPostRequest({ id }))).status).toBe(409);
  });

  test('answers 409 to the id of a post in another group', async () => {
    const { id } = await fixture.member.addPost(await fixture.member.createGroup());
    expect((await fixture.member.send('POST', getPostsPath(), buildPostRequest({ id }))).status).toBe(409);
  });

  test('rejects a parent that is unknown, of another day or of another group', async () => {
    const { member, code } = fixture;
    const otherDayPost = await member.addPost(code, {}, 1);
    const otherGroupPost = await member.addPost(await member.createGroup());
    for (const parentId of [randomUUID(), otherDayPost.id, otherGroupPost.id]) {
      expect(await member.send('POST', getPostsPath(), buildPostRequest({ parentId }))).toMatchObject({
        status: 400,
        error: { message: expect.stringContaining('parentId') },
      });
    }
  });

  test('answers 404 to the posts of a day outside the plan', async () => {
    expect((await fixture.member.send('GET', getPostsPath(3))).status).toBe(404);
    expect((await fixture.member.send('POST', getPostsPath(3), buildPostRequest())).status).toBe(404);
  });

  test("erases a removed post's text and keeps its replies", async () => {
    const { creator, member, code, groupPath } = fixture;
    const post = await member.addPost(code);
    const reply = await creator.addPost(code, { parentId: post.id });
    expect((await creator.send('DELETE', `${groupPath}/posts/${post.id}`)).status).toBe(204);
    expect((await member.getSnapshot(code)).posts).toEqual([{ ...post, text: '', removed: true }, reply]);
  });

  test('does not restore a removed post when its request is retried', async () => {
    const { creator, member, code, groupPath } = fixture;
    const { id } = await member.addPost(code);
    await creator.send('DELETE', `${groupPath}/posts/${id}`);
    expect(await member.addPost(code, { id })).toMatchObject({ text: '', removed: true });
  });

  test('rejects the removal of a post by a non-creator', async () => {
    const { id } = await fixture.member.addPost(fixture.code);
    expect((await fixture.member.send('DELETE', `${fixture.groupPath}/posts/${id}`)).status).toBe(403);
  });

  test("answers 404 to the removal of another group's post", async () => {
    const { id } = await fixture.member.addPost(await fixture.member.createGroup());
    expect((await fixture.creator.send('DELETE', `${fixture.groupPath}/posts/${id}`)).status).toBe(404);
  });
});

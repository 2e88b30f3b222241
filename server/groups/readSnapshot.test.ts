import { describeContract } from '../../test/groupApi/describeContract';

describeContract('polling', (fixture) => {
  test('returns the same cursor and no records when nothing changed', async () => {
    const { member, memberId, code } = fixture;
    const { cursor } = await member.getSnapshot(code);
    expect(await member.getSnapshot(code, cursor)).toEqual({
      cursor,
      memberId,
      members: [],
      progress: [],
      posts: [],
    });
  });

  test('returns only the records that changed after the cursor', async () => {
    const { creator, creatorId, member, memberId, code, groupPath } = fixture;
    await creator.addPost(code);
    await creator.send('PUT', `${groupPath}/progress/0`);
    const { cursor } = await member.getSnapshot(code);
    const post = await creator.addPost(code);
    await creator.send('PUT', `${groupPath}/progress/1`);
    expect(await member.getSnapshot(code, cursor)).toEqual({
      cursor: expect.not.stringContaining(cursor),
      memberId,
      members: [],
      progress: [{ memberId: creatorId, dayIndex: 1, readAt: expect.any(String) }],
      posts: [post],
    });
  });

  test('reports an edit, a rename, an unmarked day and a removed post', async () => {
    const { creator, member, code, groupPath } = fixture;
    const { id } = await creator.addPost(code);
    await creator.send('PUT', `${groupPath}/progress/0`);
    const { cursor } = await member.getSnapshot(code);
    await creator.send('PATCH', groupPath, { title: 'Lent' });
    await creator.joinGroup(code, 'Ruthie');
    await creator.send('DELETE', `${groupPath}/progress/0`);
    await creator.send('DELETE', `${groupPath}/posts/${id}`);
    expect(await member.getSnapshot(code, cursor)).toMatchObject({
      plan: { title: 'Lent' },
      members: [{ displayName: 'Ruthie' }],
      progress: [{ readAt: null }],
      posts: [{ id, removed: true }],
    });
  });

  test('returns the whole group for a cursor in year zero', async () => {
    const { member, code } = fixture;
    expect(await member.getSnapshot(code, '0000-01-01T00:00:00Z')).toEqual(await member.getSnapshot(code));
  });

  test('forbids caching of a snapshot', async () => {
    expect((await fixture.member.send('GET', fixture.groupPath)).headers.get('Cache-Control')).toBe(
      'no-store',
    );
  });
});

import { randomUUID } from 'node:crypto';

import { MAX_MEMBER_COUNT } from '../../contract/limits';
import { describeContract } from '../../test/groupApi/describeContract';
import { buildPostRequest, TestCaller } from '../../test/groupApi/TestCaller';
import { hashText } from '../hashText';

describeContract('members', (fixture) => {
  test('renames a member who joins again, keeping memberId and joinedAt', async () => {
    const { member, code } = fixture;
    const [creatorEntry, memberEntry] = (await member.getSnapshot(code)).members;
    await member.joinGroup(code, 'Tom');
    expect((await member.getSnapshot(code)).members).toEqual([
      creatorEntry,
      { ...memberEntry, displayName: 'Tom' },
    ]);
  });

  test('gives one device a different memberId in each group', async () => {
    expect(await fixture.member.joinGroup(await fixture.creator.createGroup())).not.toBe(fixture.memberId);
  });

  test('answers 404 to a join with an unknown code', async () => {
    const response = await fixture.member.send('POST', '/groups/ZZZZZZ/join', { displayName: 'Joy' });
    expect(response).toMatchObject({ status: 404, error: { code: 'group_not_found' } });
  });

  test.each([
    ['GET', ''],
    ['PATCH', '', { title: 'Mine' }],
    ['PUT', '/progress/0'],
    ['DELETE', '/progress/0'],
    ['GET', '/days/0/posts'],
    ['POST', '/days/0/posts', buildPostRequest()],
    ['DELETE', `/posts/${randomUUID()}`],
    ['DELETE', `/members/${randomUUID()}`],
  ])('answers 403 to a non-member on route %#: %s', async (...[method, path, body]) => {
    const response = await fixture.nonMember.send(method, fixture.groupPath + path, body);
    expect(response).toMatchObject({ status: 403, error: { code: 'not_member' } });
  });

  test('marks a member who left and ends their access', async () => {
    const { creator, member, memberId, code, groupPath } = fixture;
    expect((await member.send('DELETE', `${groupPath}/members/${memberId}`)).status).toBe(204);
    expect((await creator.getSnapshot(code)).members[1]).toMatchObject({ memberId, hasLeft: true });
    expect((await member.send('GET', groupPath)).status).toBe(403);
  });

  test('lets a member who left rejoin with the same memberId', async () => {
    const { member, memberId, code, groupPath } = fixture;
    await member.send('DELETE', `${groupPath}/members/${memberId}`);
    expect(await member.joinGroup(code)).toBe(memberId);
  });

  test('rejects the rejoin of a removed member', async () => {
    const { creator, member, memberId, groupPath } = fixture;
    expect((await creator.send('DELETE', `${groupPath}/members/${memberId}`)).status).toBe(204);
    expect((await member.send('POST', `${groupPath}/join`, { displayName: 'Tomas' })).status).toBe(403);
  });

  test('rejects the removal of another member by a non-creator', async () => {
    const response = await fixture.member.send('DELETE', `${fixture.groupPath}/members/${fixture.creatorId}`);
    expect(response).toMatchObject({ status: 403, error: { code: 'not_creator' } });
  });

  test('answers 404 to the removal of an unknown member', async () => {
    expect(
      (await fixture.creator.send('DELETE', `${fixture.groupPath}/members/${randomUUID()}`)).status,
    ).toBe(404);
  });

  test('makes the longest-standing member creator when the creator leaves', async () => {
    const { creator, creatorId, member, memberId, nonMember, code, groupPath } = fixture;
    await nonMember.joinGroup(code, 'Joy');
    await member.joinGroup(code, 'Renamed');
    const { cursor } = await member.getSnapshot(code);
    await creator.send('DELETE', `${groupPath}/members/${creatorId}`);
    expect((await member.getSnapshot(code, cursor)).plan?.creatorId).toBe(memberId);
  });

  test('deletes the group when the last member leaves', async () => {
    const { creator, creatorId, member, memberId, code, groupPath } = fixture;
    await member.addPost(code, { parentId: (await creator.addPost(code)).id });
    await creator.send('DELETE', `${groupPath}/members/${creatorId}`);
    expect((await member.send('DELETE', `${groupPath}/members/${memberId}`)).status).toBe(204);
    expect((await member.send('POST', `${groupPath}/join`, { displayName: 'Tomas' })).status).toBe(404);
  });

  test('admits exactly one of several concurrent joins to a group one short of the limit', async () => {
    const joinAsNewCaller = async (): Promise<number> =>
      (
        await new TestCaller(fixture.server.url).send('POST', `${fixture.groupPath}/join`, {
          displayName: 'A',
        })
      ).status;
    for (let memberCount = 2; memberCount < MAX_MEMBER_COUNT - 1; memberCount += 1) await joinAsNewCaller();
    const statuses = await Promise.all(Array.from({ length: 4 }, joinAsNewCaller));
    expect(statuses.sort()).toEqual([200, 409, 409, 409]);
  });

  test('returns no identity, and no value that is accepted as one', async () => {
    const { creator, member, nonMember, code, groupPath } = fixture;
    await creator.addPost(code);
    await creator.send('PUT', `${groupPath}/progress/0`);
    const responses = [
      await member.send('GET', groupPath),
      await member.send('GET', `${groupPath}/days/0/posts`),
    ];
    const readableText = JSON.stringify(responses.map(({ body, headers }) => [body, [...headers]]));
    expect(readableText).not.toContain(creator.userId);
    expect(readableText).not.toContain(hashText(creator.userId));

    const readableIds = new Set(readableText.match(/[\w-]{16,}/g));
    expect(readableIds).toContain(fixture.creatorId);
    for (const readableId of readableIds) {
      nonMember.userId = readableId;
      expect((await nonMember.send('GET', groupPath)).status).toBe(403);
    }
  });
});

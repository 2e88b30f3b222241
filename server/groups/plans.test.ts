import { describeContract } from '../../test/groupApi/describeContract';
import { buildCreateGroupRequest } from '../../test/groupApi/TestCaller';

describeContract('plans', (fixture) => {
  const keyHeader = { 'Idempotency-Key': 'key-1' };

  test('creates a group with a six-character code from the allowed alphabet', async () => {
    const response = await fixture.creator.send('POST', '/groups', buildCreateGroupRequest());
    expect(response).toMatchObject({
      status: 201,
      body: { code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/) },
    });
  });

  test('returns the plan with the first date as startDate', async () => {
    const { code, creatorId, member } = fixture;
    const { title, days } = buildCreateGroupRequest();
    expect((await member.getSnapshot(code)).plan).toEqual({
      code,
      title,
      startDate: '2027-01-11',
      creatorId,
      days,
    });
  });

  test('accepts a code in lower case', async () => {
    expect((await fixture.member.getSnapshot(fixture.code.toLowerCase())).plan?.code).toBe(fixture.code);
  });

  test('returns one code for concurrent requests with the same caller and key', async () => {
    const responses = await Promise.all(
      Array.from({ length: 5 }, () =>
        fixture.creator.send('POST', '/groups', buildCreateGroupRequest(), keyHeader),
      ),
    );
    expect(responses.map(({ status, body }) => [status, body])).toEqual(
      Array(5).fill([201, responses[0]?.body]),
    );
  });

  test('returns another code for the same key from another caller', async () => {
    const first = await fixture.creator.send('POST', '/groups', buildCreateGroupRequest(), keyHeader);
    const second = await fixture.member.send('POST', '/groups', buildCreateGroupRequest(), keyHeader);
    expect(second.status).toBe(201);
    expect(second.body).not.toEqual(first.body);
  });

  test('lets the creator edit the title and dates', async () => {
    const { creator, member, code, groupPath } = fixture;
    const dates = ['2027-02-01', '2027-02-01', '2027-03-01'];
    expect((await creator.send('PATCH', groupPath, { title: ' Lent ', dates })).status).toBe(204);
    const { plan } = await member.getSnapshot(code);
    expect(plan).toMatchObject({
      title: 'Lent',
      startDate: '2027-02-01',
      days: dates.map((date) => ({ date })),
    });
  });

  test('keeps the days when only the title is edited', async () => {
    await fixture.creator.send('PATCH', fixture.groupPath, { title: 'Lent' });
    expect((await fixture.member.getSnapshot(fixture.code)).plan?.days).toEqual(
      buildCreateGroupRequest().days,
    );
  });

  test('rejects an edit by another member and changes nothing', async () => {
    const { member, code, groupPath } = fixture;
    const expectedSnapshot = await member.getSnapshot(code);
    expect(await member.send('PATCH', groupPath, { title: 'Mine' })).toMatchObject({
      status: 403,
      error: { code: 'not_creator' },
    });
    expect(await member.getSnapshot(code)).toEqual(expectedSnapshot);
  });

  test('keeps the first readAt when a day is marked twice', async () => {
    const { member, memberId, code, groupPath } = fixture;
    await member.send('PUT', `${groupPath}/progress/2`);
    const { progress } = await member.getSnapshot(code);
    expect((await member.send('PUT', `${groupPath}/progress/2`)).status).toBe(204);
    expect(progress).toEqual([{ memberId, dayIndex: 2, readAt: expect.any(String) }]);
    expect((await member.getSnapshot(code)).progress).toEqual(progress);
  });

  test('reports an unmarked day with a null readAt', async () => {
    const { member, memberId, code, groupPath } = fixture;
    await member.send('PUT', `${groupPath}/progress/0`);
    expect((await member.send('DELETE', `${groupPath}/progress/0`)).status).toBe(204);
    expect((await member.getSnapshot(code)).progress).toEqual([{ memberId, dayIndex: 0, readAt: null }]);
  });

  test.each(['3', '99999999999999999999'])('answers 404 for day %s of a three-day plan', async (day) => {
    expect((await fixture.member.send('PUT', `${fixture.groupPath}/progress/${day}`)).status).toBe(404);
  });
});

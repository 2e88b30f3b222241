import { describeContract } from '../../test/groupApi/describeContract';
import { buildCreateGroupRequest, buildPostRequest, type TestResponse } from '../../test/groupApi/TestCaller';

async function collectStatuses(
  requestCount: number,
  send: () => Promise<TestResponse>,
): Promise<Set<number>> {
  const responses = await Promise.all(Array.from({ length: requestCount }, send));
  return new Set(responses.map(({ status }) => status));
}

describeContract('rate limits', (fixture) => {
  const sendUnknownCode = (): Promise<TestResponse> => fixture.nonMember.send('GET', '/groups/ZZZZZZ');

  test('answers 429 with Retry-After to the 21st unknown code', async () => {
    expect(await collectStatuses(20, sendUnknownCode)).toEqual(new Set([404]));
    const { status, headers } = await sendUnknownCode();
    expect(status).toBe(429);
    expect(headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
  });

  test('answers 429 to a join with a real code after 20 unknown codes', async () => {
    await collectStatuses(20, sendUnknownCode);
    const response = await fixture.nonMember.send('POST', `${fixture.groupPath}/join`, {
      displayName: 'Joy',
    });
    expect(response.status).toBe(429);
  });

  test('serves a member at an address that reached the unknown-code limit', async () => {
    await collectStatuses(21, sendUnknownCode);
    fixture.member.address = fixture.nonMember.address;
    expect(
      (await fixture.member.send('POST', `${fixture.groupPath}/join`, { displayName: 'Tom' })).status,
    ).toBe(200);
  });

  test('counts the addresses of one IPv6 /64 together', async () => {
    await collectStatuses(20, sendUnknownCode);
    fixture.nonMember.address += 'f';
    expect((await sendUnknownCode()).status).toBe(429);
  });

  test('answers 429 to the 31st group from one address, but not to a retry', async () => {
    const sendCreate = (headers = {}): Promise<TestResponse> =>
      fixture.nonMember.send('POST', '/groups', buildCreateGroupRequest(), headers);
    await sendCreate({ 'Idempotency-Key': 'key-1' });
    expect(await collectStatuses(29, () => sendCreate())).toEqual(new Set([201]));
    expect((await sendCreate()).status).toBe(429);
    expect((await sendCreate({ 'Idempotency-Key': 'key-1' })).status).toBe(201);
  });

  test("answers 429 to a member's 61st post, and serves the other members", async () => {
    const postsPath = `${fixture.groupPath}/days/0/posts`;
    const sendPost = (): Promise<TestResponse> => fixture.member.send('POST', postsPath, buildPostRequest());
    for (let postCount = 0; postCount < 60; postCount += 1) expect((await sendPost()).status).toBe(201);
    expect((await sendPost()).status).toBe(429);
    expect((await fixture.creator.send('POST', postsPath, buildPostRequest())).status).toBe(201);
  });
});

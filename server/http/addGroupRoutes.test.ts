import fc from 'fast-check';

import { MAX_BODY_BYTES } from '../../contract/limits';
import { describeContract } from '../../test/groupApi/describeContract';
import { buildCreateGroupRequest, buildPostRequest, TestCaller } from '../../test/groupApi/TestCaller';
import { hashText } from '../hashText';

const ref = { book: 41, chapter: 1, verseStart: 2 };
const day = { date: '2027-01-11', refs: [ref] };

function expectInvalidField(fieldName: string): object {
  return {
    status: 400,
    error: { code: 'invalid_request', message: expect.stringContaining(`${fieldName}:`) },
  };
}

describeContract('validation', (fixture) => {
  test.each(['', 'a'.repeat(15), 'a'.repeat(129), 'sixteen or more!'])(
    'rejects X-User-Id %j',
    async (userId) => {
      fixture.member.userId = userId;
      expect(await fixture.member.send('GET', fixture.groupPath)).toMatchObject(
        expectInvalidField('X-User-Id'),
      );
    },
  );

  test.each([
    ['title', 'is blank', { title: ' \n' }],
    ['title', 'has 81 code points', { title: 'a'.repeat(81) }],
    ['title', 'contains NUL', { title: 'a\0b' }],
    ['title', 'contains an unpaired surrogate', { title: 'a\ud83d' }],
    ['displayName', 'has 31 code points', { displayName: '🙏'.repeat(31) }],
    ['days', 'is empty', { days: [] }],
    ['days', 'has 401 items', { days: Array(401).fill(day) }],
    ['days', 'has decreasing dates', { days: [day, { ...day, date: '2027-01-10' }] }],
    ['days[0].date', 'is not in the calendar', { days: [{ ...day, date: '2027-02-29' }] }],
    ['days[0].refs', 'has 31 items', { days: [{ ...day, refs: Array(31).fill(ref) }] }],
    ['days[0].refs[0].book', 'is 67', { days: [{ ...day, refs: [{ ...ref, book: 67 }] }] }],
    [
      'days[0].refs[0].verseEnd',
      'precedes verseStart',
      { days: [{ ...day, refs: [{ ...ref, verseEnd: 1 }] }] },
    ],
  ])('rejects a group whose %s %s', async (fieldName, _description, overrides) => {
    const response = await fixture.creator.send('POST', '/groups', buildCreateGroupRequest(overrides));
    expect(response).toMatchObject(expectInvalidField(fieldName));
  });

  test('accepts every field at its limit, counted in code points', async () => {
    const days = [{ ...day, refs: Array(30).fill(ref) }, ...Array(399).fill(day)];
    const code = await fixture.creator.createGroup({
      title: '🙏'.repeat(80),
      displayName: '🙏'.repeat(30),
      days,
    });
    expect((await fixture.creator.addPost(code, { text: '🙏'.repeat(1000) }, 399)).text).toBe(
      '🙏'.repeat(1000),
    );
  });

  test.each([
    ['since', 'GET', '?since=yesterday', undefined],
    ['dates', 'PATCH', '', { dates: ['2027-01-11'] }],
    ['dates', 'PATCH', '', { dates: ['2027-01-11', '2027-01-13', '2027-01-12'] }],
    ['day', 'PUT', '/progress/-1', undefined],
    ['path', 'PUT', '/progress/%E0', undefined],
    ['id', 'DELETE', '/posts/1', undefined],
    ['memberId', 'DELETE', '/members/1', undefined],
    ['text', 'POST', '/days/0/posts', buildPostRequest({ text: 'a'.repeat(1001) })],
    ['kind', 'POST', '/days/0/posts', { ...buildPostRequest(), kind: 'note' }],
    ['body', 'POST', '/join', '{"displayName":'],
    ['body', 'POST', '/join', '[]'],
  ])('names the invalid %s of %s %s', async (fieldName, method, path, body) => {
    const response = await fixture.creator.send(method, fixture.groupPath + path, body);
    expect(response).toMatchObject(expectInvalidField(fieldName));
  });

  test('answers 413 to a body above the limit', async () => {
    const response = await fixture.creator.send('POST', '/groups', { title: 'a'.repeat(MAX_BODY_BYTES) });
    expect(response).toMatchObject({ status: 413, error: { code: 'body_too_large' } });
  });

  test.each(['/groups/K0MQ1X', '/unknown'])('answers 404 in the error format to %s', async (path) => {
    expect(await fixture.member.send('GET', path)).toMatchObject({ status: 404, error: expect.anything() });
  });

  test('answers /health without a header', async () => {
    expect((await fetch(`${fixture.server.url}/health`)).status).toBe(200);
  });

  test('answers no arbitrary field or path parameter with a 5xx', async () => {
    const fieldName = fc.constantFrom(
      'title',
      'displayName',
      'days',
      'dates',
      'id',
      'kind',
      'text',
      'parentId',
    );
    const fieldValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
    const parameterValue = fc.string({ unit: 'binary', minLength: 1 }).map(encodeURIComponent);
    await fc.assert(
      fc.asyncProperty(fieldName, fieldValue, parameterValue, async (name, value, parameter) => {
        const { groupPath } = fixture;
        const caller = Object.assign(new TestCaller(fixture.server.url), { userId: fixture.creator.userId });
        const body = { ...buildCreateGroupRequest(), ...buildPostRequest(), [name]: value };
        const responses = await Promise.all([
          ...['/groups', `${groupPath}/join`, `${groupPath}/days/0/posts`].map((path) =>
            caller.send('POST', path, body),
          ),
          caller.send('PATCH', groupPath, body),
          caller.send('GET', `/groups/${parameter}`),
          caller.send('GET', `${groupPath}?since=${parameter}`),
          ...['progress', 'posts', 'members'].map((path) =>
            caller.send('DELETE', `${groupPath}/${path}/${parameter}`),
          ),
        ]);
        expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      }),
      { numRuns: 50 },
    );
  });

  test('logs requests without identities, addresses, codes, names or post text', async () => {
    const { member, memberId, code, groupPath, server } = fixture;
    await member.addPost(code, { text: 'confidential' });
    await member.send('POST', `${groupPath}/days/0/posts`, '{"text": confidential');
    const logText = server.logLines.join('');
    expect(logText).toContain('"route":"/groups/:code/days/:day/posts","statusCode":201');
    const secrets = [
      member.userId,
      hashText(member.userId),
      member.address,
      memberId,
      code,
      'Tomas',
      'confidential',
    ];
    expect(secrets.filter((secret) => logText.includes(secret))).toEqual([]);
  });
});

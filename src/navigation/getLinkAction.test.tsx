import { getLinkAction } from './getLinkAction';

test('opens the join screen with the code of a link', () => {
  expect(getLinkAction('sheaf://join/K7MQ2X')).toMatchObject({
    payload: { name: 'JoinGroup', params: { code: 'K7MQ2X' } },
  });
});

test('passes no query parameter to the screen', () => {
  expect(getLinkAction('sheaf://word/G26?extra=1')).toHaveProperty('payload.params', { strongId: 'G26' });
});

test.each(['https://example.com/join/K7MQ2X', 'sheaf://', 'sheaf://Restore', 'sheaf://join/%E0%A4%A'])(
  'ignores %s',
  (url) => {
    expect(getLinkAction(url)).toBeUndefined();
  },
);

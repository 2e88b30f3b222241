import { getRetryDelayMs } from './queueRules';

test('doubles the retry delay from one second up to a minute', () => {
  expect([1, 2, 3, 7, 5000].map((count) => getRetryDelayMs(count, 0))).toEqual([
    1000, 2000, 4000, 60_000, 60_000,
  ]);
});

test('shortens the retry delay by at most a quarter', () => {
  expect(getRetryDelayMs(3, 1)).toBe(3000);
});

import { createDraftAutosaver, type DraftAutosaver, type DraftStatus } from './createDraftAutosaver';

let autosaver: DraftAutosaver;
let status: DraftStatus;
let storedText: string | null;
let isDiskFull: boolean;

beforeEach(() => {
  jest.useFakeTimers();
  storedText = null;
  isDiskFull = false;
  autosaver = createDraftAutosaver((nextStatus) => (status = nextStatus));
});
afterEach(() => jest.useRealTimers());

function typeText(text: string) {
  autosaver.scheduleWrite(async () => {
    if (isDiskFull) throw new Error('database or disk is full');
    storedText = text;
  });
}

test('writes within 500 ms during continuous typing', async () => {
  for (const text of ['g', 'gr', 'gra', 'grac', 'grace']) {
    typeText(text);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(storedText).toMatch(/^gra/);
});

test('writes the latest text at once on flush', async () => {
  typeText('first');
  typeText('latest');
  await autosaver.flushWrite();
  expect(storedText).toBe('latest');
});

test('reports a failed write', async () => {
  isDiskFull = true;
  typeText('grace');
  expect([await autosaver.flushWrite(), status]).toEqual([false, 'failed']);
});

test('retries a failed write until it succeeds', async () => {
  isDiskFull = true;
  typeText('grace');
  await jest.advanceTimersByTimeAsync(10_000);
  isDiskFull = false;
  await jest.advanceTimersByTimeAsync(10_000);
  expect([storedText, status]).toEqual(['grace', 'saved']);
});

test('writes a change that arrives while a write is in flight', async () => {
  autosaver.scheduleWrite(async () => typeText('later'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(storedText).toBe('later');
});

test('writes nothing after a cancel', async () => {
  typeText('discarded');
  await autosaver.cancelWrite();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(storedText).toBeNull();
});

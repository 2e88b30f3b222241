import { act } from '@testing-library/react-native';

import { findVerse, pressLabel, renderReader } from '../../../test/readerTestActions';
import { setAppState } from '../../../test/renderScreen';
import type { SqlDatabase } from '../../device/SqlDatabase';
import { READING_INTERVAL_SECONDS } from '../../hooks/useReadingTimer';

let mockKeepAwakeCount = 0;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockKeepAwakeCount += 1;
      return () => void (mockKeepAwakeCount -= 1);
    }, []),
}));

let database: SqlDatabase;

async function advanceIntervals(intervalCount: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(intervalCount * READING_INTERVAL_SECONDS * 1000));
}

function getReadChapters(): Promise<unknown[]> {
  return database.getAll('SELECT chapter FROM reading_days');
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ database } = (await renderReader({ book: 19, chapter: 23, verseStart: 1 })).context);
});

afterEach(() => jest.useRealTimers());

test('records a chapter that stayed open, and not one that was paged past', async () => {
  await advanceIntervals(0.5);
  await pressLabel('Next: Psalm 24');
  await findVerse(10);
  await advanceIntervals(1.1);
  expect(await getReadChapters()).toEqual([{ chapter: 24 }]);
});

test('records nothing in the background', async () => {
  await setAppState('background');
  await advanceIntervals(2);
  expect(await getReadChapters()).toEqual([]);
});

test('keeps the screen awake only while the reader has focus', async () => {
  expect(mockKeepAwakeCount).toBe(1);
  await pressLabel('Search the Bible');
  await advanceIntervals(0.1);
  expect(mockKeepAwakeCount).toBe(0);
});

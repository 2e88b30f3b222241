import { screen } from '@testing-library/react-native';

import { pressLabel, renderReader, selectVerses } from '../../../test/readerTestActions';
import type { BibleVerse } from '../../models/BibleVerse';

const mockRenderedVerses = new Set<number>();

// Every render of a row renders its text, which records the verse.
jest.mock('./ReaderVerseText', () => ({
  ReaderVerseText: ({ verse }: { verse: BibleVerse }) => {
    mockRenderedVerses.add(verse.verse);
    return null;
  },
}));

test('highlighting two verses of Psalm 119 re-renders only their rows', async () => {
  await renderReader({ book: 19, chapter: 119, verseStart: 1, verseEnd: 176 });
  await screen.findByLabelText(/^Verse 50\./);
  const mountedVerses = new Set(mockRenderedVerses);
  mockRenderedVerses.clear();

  await selectVerses(11, 18);
  await pressLabel('Highlight green');
  await screen.findByLabelText(/^Verse 18, highlighted green\./);

  expect([...mockRenderedVerses].filter((verse) => mountedVerses.has(verse))).toEqual([11, 18]);
});

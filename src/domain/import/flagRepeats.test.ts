import type { Outline } from '../../models/Outline';
import { flagRepeats } from './flagRepeats';

const OUTLINE: Outline = {
  title: 'Living water',
  date: '2026-05-17',
  speaker: '',
  refs: [],
  themes: [],
  body: '',
};

test('flags a journal note with the same date and title, ignoring case and punctuation', () => {
  expect(flagRepeats([OUTLINE], [{ title: 'Living Water!', date: OUTLINE.date }])[0]?.repeats).toBe(
    'journal',
  );
});

test('does not flag the same title on another date', () => {
  expect(flagRepeats([OUTLINE], [{ title: OUTLINE.title, date: '2025-05-17' }])[0]?.repeats).toBeNull();
});

test('flags the second of two equal notes in a file', () => {
  expect(flagRepeats([OUTLINE, OUTLINE], []).map((candidate) => candidate.repeats)).toEqual([null, 'file']);
});

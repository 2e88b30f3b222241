import { findSourceNote } from './findSourceNote';

const TABS = { name: 'Tabs' } as const;
const READER = { name: 'Reader', params: { refs: [] } } as const;
const NOTE_READER = { name: 'Reader', params: { refs: [], sourceNoteId: 'note' } } as const;

test('finds the note beneath a chain of lookup screens', () => {
  expect(
    findSourceNote([TABS, { name: 'NoteDetail' }, NOTE_READER, { name: 'WordOccurrences' }, READER]),
  ).toEqual({ routeIndex: 1, noteId: 'note' });
});

test('finds the editor whose reader pane opened a search', () => {
  expect(findSourceNote([TABS, { name: 'NoteEditor' }, { name: 'VerseSearch' }, READER])).toEqual({
    routeIndex: 1,
  });
});

test('ignores a note beneath an unrelated screen', () => {
  expect(
    findSourceNote([TABS, { name: 'NoteEditor' }, NOTE_READER, { name: 'PrayerDetail' }, READER]),
  ).toBeNull();
});

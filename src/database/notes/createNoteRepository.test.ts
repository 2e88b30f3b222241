import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { buildNoteContent } from '../../../test/factories/buildNoteContent';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { parseReferenceField } from '../../domain/references/parseReferenceField';
import { createNoteRepository, type NoteRepository } from './createNoteRepository';

let context: TestContext;
let notes: NoteRepository;
beforeEach(async () => {
  context = await createTestContext();
  notes = createNoteRepository(context);
});

test('returns every saved field unchanged, SQL syntax included', async () => {
  const content = buildNoteContent({
    title: "'); DROP TABLE notes; --",
    speaker: 'Pastor O’Neil',
    church: 'Hillside',
    body: '  - 恵み 🙏\n\n',
    refs: parseReferenceField('Romans 5:1-11'),
    themes: ['Hope'],
    lessonText: 'Wait.',
  });
  await notes.saveNote('note', content);
  expect(await notes.getNote('note')).toMatchObject(content);
});

test("takes the body's first reference as the passage when none was entered", async () => {
  await notes.saveNote('note', buildNoteContent({ body: 'See Rom 5:1, then John 3:16' }));
  expect((await notes.getNote('note'))?.passages).toEqual(parseReferenceField('Romans 5:1'));
});

test("indexes the body's references apart from the passages", async () => {
  await notes.saveNote(
    'note',
    buildNoteContent({ refs: parseReferenceField('Romans 5:1'), body: 'John 3:16' }),
  );
  expect(await context.database.getAll('SELECT book, source FROM note_refs ORDER BY book')).toEqual([
    { book: 43, source: 'body' },
    { book: 45, source: 'passage' },
  ]);
});

test('stores a draft apart from the saved note', async () => {
  await notes.saveNote('note', buildNoteContent({ body: 'saved' }));
  await notes.saveDraft('note', buildNoteContent({ body: 'draft' }));
  expect(await notes.getEditableNote('note')).toMatchObject({
    savedContent: { body: 'saved' },
    draftContent: { body: 'draft' },
  });
});

test('removes the draft on save', async () => {
  await notes.saveDraft('note', buildNoteContent({ body: 'draft' }));
  await notes.saveNote('note', buildNoteContent({ body: 'draft' }));
  expect((await notes.getEditableNote('note')).draftContent).toBeNull();
});

test.each(['notes', 'note_refs', 'note_themes', 'note_match_keys', 'note_drafts'])(
  'keeps the saved note and its draft when the write to %s fails',
  async (tableName) => {
    const draft = buildNoteContent({ title: 'Changed', body: 'John 3:16', themes: ['Love'] });
    await notes.saveNote('note', buildNoteContent({ body: 'saved' }));
    await notes.saveDraft('note', draft);
    const expectedNote = await notes.getEditableNote('note');
    await injectWriteFailure(context.database, tableName);
    await expect(notes.saveNote('note', draft)).rejects.toThrow('disk is full');
    expect(await notes.getEditableNote('note')).toEqual(expectedNote);
  },
);

test('saves a note whose folder was deleted while it was open', async () => {
  await notes.saveNote('note', buildNoteContent({ body: 'kept', folderId: 'deleted' }));
  expect(await notes.getNote('note')).toMatchObject({ body: 'kept', folderId: null });
});

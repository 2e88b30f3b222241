import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createTestServices } from '../../../test/createTestServices';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { findVerse, pressLabel, renderReader, selectVerses } from '../../../test/readerTestActions';
import { renderScreen } from '../../../test/renderScreen';
import { createHighlightRepository } from '../../database/bible/createHighlightRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const PSALM_23 = { book: 19, chapter: 23, verseStart: 1 };

function seedGreenVerse(context: RepositoryContext): Promise<void> {
  return createHighlightRepository(context).setColors(PSALM_23, { 1: 'green' });
}

function getClipboardText(): string | undefined {
  return jest.mocked(setStringAsync).mock.lastCall?.[0];
}

describe('opening at a reference', () => {
  test('shows Psalm 119:176, marked', async () => {
    await renderReader({ book: 19, chapter: 119, verseStart: 176 });
    expect(await findVerse(176)).toHaveTextContent(/I have gone astray like a lost sheep/);
    expect(screen.getAllByTestId('target-mark')).toHaveLength(1);
  });

  test('marks no verse of a whole chapter', async () => {
    await renderReader({ ...PSALM_23, verseEnd: 6 });
    expect(screen.queryByTestId('target-mark')).toBeNull();
  });
});

describe('a failed read', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.warn).mockRestore());

  test('of the text offers a retry', async () => {
    const services = createTestServices();
    jest.spyOn(services.scriptureDatabase, 'getAll').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderScreen({ name: 'Reader', params: { refs: [PSALM_23] } }, { services });
    await pressLabel('Try again');
    expect(await findVerse(1)).toHaveTextContent(/my shepherd/);
  });

  test('of the highlights is reported beside the readable text', async () => {
    await renderReader(PSALM_23, { seed: ({ database }) => database.execute('DROP TABLE highlights') });
    expect(
      await screen.findByText(/highlights and notes on this chapter couldn’t be loaded/),
    ).toBeOnTheScreen();
  });
});

describe('verse sheet', () => {
  test('names the selected verses, without one that was tapped twice', async () => {
    await renderReader(PSALM_23);
    await selectVerses(4, 1, 2, 3, 3);
    expect(await screen.findByText('Psalm 23:1–2, 4')).toBeOnTheScreen();
  });

  test('highlights every selected verse', async () => {
    const { context } = await renderReader(PSALM_23, { seed: seedGreenVerse });
    await selectVerses(1, 3);
    await pressLabel('Highlight pink');
    await screen.findByLabelText(/^Verse 3, highlighted pink\./);
    expect(await createHighlightRepository(context).getChapterColors(PSALM_23)).toEqual({
      1: 'pink',
      3: 'pink',
    });
  });

  test('Undo restores a cleared highlight', async () => {
    await renderReader(PSALM_23, { seed: seedGreenVerse });
    await pressLabel(/^Verse 1, highlighted green/);
    await pressLabel('Clear highlight');
    await screen.findByLabelText(/^Verse 1\./);
    fireEvent.press(await screen.findByText('Undo'));
    expect(await screen.findByLabelText(/^Verse 1, highlighted green\./)).toBeOnTheScreen();
  });

  test('a failed write is reported and keeps the saved color', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { context } = await renderReader(PSALM_23, { seed: seedGreenVerse });
    await injectWriteFailure(context.database, 'highlights');
    await selectVerses(1);
    await pressLabel('Highlight pink');
    expect(await screen.findByText(/That highlight couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Verse 1, highlighted green\./)).toBeOnTheScreen();
  });

  test('Copy carries the reference and the version', async () => {
    await renderReader(PSALM_23);
    await selectVerses(1);
    await pressLabel('Copy');
    await screen.findByText('Copied Psalm 23:1 · KJV');
    expect(getClipboardText()).toBe('The LORD is my shepherd; I shall not want.\n— Psalm 23:1 (KJV)');
  });

  test('Words shows the original words of the selection', async () => {
    await renderReader(PSALM_23);
    await selectVerses(1);
    await pressLabel('Words');
    expect(await screen.findByText(/Psalm 23:1 · Hebrew/)).toBeOnTheScreen();
  });

  test('Pray starts a prayer on the selection', async () => {
    await renderReader(PSALM_23);
    await selectVerses(1, 2);
    await pressLabel('Pray');
    expect(await screen.findByDisplayValue('Psalm 23:1–2')).toBeOnTheScreen();
  });

  test('Note starts a note on the selection', async () => {
    await renderReader(PSALM_23);
    await selectVerses(1, 2);
    await pressLabel('Note');
    await screen.findByLabelText('Save');
    expect(await screen.findByText(/Psalm 23:1–2/)).toBeOnTheScreen();
  });

  test('Note inserts the selection into the note that the reader was opened from', async () => {
    await renderScreen(
      { name: 'Reader', params: { refs: [PSALM_23], sourceNoteId: 'source-note' } },
      { seed: (context) => saveTestNote(context, { id: 'source-note', body: 'My own words' }) },
    );
    await selectVerses(1);
    await pressLabel('Note');
    expect(await screen.findByDisplayValue(/^My own words\s+> The LORD is my shepherd/)).toBeOnTheScreen();
  });

  test('Note inserts a search result into the note that the reader was opened from', async () => {
    await renderScreen(
      { name: 'Reader', params: { refs: [PSALM_23], sourceNoteId: 'source-note' } },
      { seed: (context) => saveTestNote(context, { id: 'source-note', body: 'My own words' }) },
    );
    await pressLabel('Search the Bible');
    fireEvent.changeText(await screen.findByPlaceholderText('Search the KJV'), '"in the beginning God"');
    await pressLabel(/^Genesis 1:1 · KJV/);
    await pressLabel(/^Verse 1\. In the beginning/);
    await pressLabel('Note');
    expect(await screen.findByDisplayValue(/^My own words\s+> In the beginning God/)).toBeOnTheScreen();
  });
});

describe('versions', () => {
  test('a highlight is shared by both versions', async () => {
    await renderReader(PSALM_23, { seed: seedGreenVerse });
    await pressLabel(/choose a version/);
    await pressLabel(/^World English Bible/);
    expect(
      await screen.findByLabelText(/^Verse 1, highlighted green\. Yahweh is my shepherd/),
    ).toBeOnTheScreen();
  });

  test('Share carries the text and label of a version picked after the selection', async () => {
    const { services } = await renderReader(PSALM_23);
    await selectVerses(1);
    await pressLabel(/choose a version/);
    await pressLabel(/^World English Bible/);
    await screen.findByText(/Yahweh is my shepherd/);
    await pressLabel('Share');
    await waitFor(() =>
      expect(services.fileService.sharedTexts).toEqual([
        'Yahweh is my shepherd; I shall lack nothing.\n— Psalm 23:1 (WEB)',
      ]),
    );
  });

  test('a verse that the WEB omits says so and cannot be copied', async () => {
    await renderReader({ book: 44, chapter: 8, verseStart: 37 }, { settings: { bibleVersion: 'WEB' } });
    await selectVerses(37);
    expect(await findVerse(37)).toHaveTextContent(/This verse isn’t in the WEB/);
    expect(await screen.findByLabelText('Copy')).toBeDisabled();
  });

  test('a non-bundled version offers the reference and keeps the current version', async () => {
    await renderReader(PSALM_23);
    await pressLabel(/choose a version/);
    await pressLabel('New International Version, NIV · Needs connection');
    await screen.findByText(/isn’t included in Sheaf/);
    await pressLabel('Copy the reference');
    await screen.findByText(/^Copied/);
    expect(getClipboardText()).toBe('Psalm 23 NIV');
    expect(screen.getByLabelText('KJV, choose a version')).toBeOnTheScreen();
  });
});

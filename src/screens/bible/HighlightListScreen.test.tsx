import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findVerse, pressLabel } from '../../../test/readerTestActions';
import { renderScreen } from '../../../test/renderScreen';
import { createHighlightRepository } from '../../database/bible/createHighlightRepository';
import type { BibleVersion } from '../../models/BibleVersion';

async function renderHighlights(bibleVersion: BibleVersion = 'KJV'): Promise<void> {
  await renderScreen(
    { name: 'Highlights' },
    {
      settings: { bibleVersion },
      seed: async (context) => {
        const repository = createHighlightRepository(context);
        await repository.setColors({ book: 44, chapter: 8 }, { 37: 'blue' });
        await repository.setColors({ book: 19, chapter: 23 }, { 1: 'green' });
      },
    },
  );
  await screen.findByText(/^Psalm 23:1/);
}

function getListedLabels(): string[] {
  return screen.queryAllByText(/ · (KJV|WEB)$/).map((label) => label.props.children);
}

test('a fresh install shows the empty state', async () => {
  await renderScreen({ name: 'Highlights' });
  expect(await screen.findByText('No highlights yet')).toBeOnTheScreen();
});

test('lists highlights in canonical order', async () => {
  await renderHighlights();
  expect(getListedLabels()).toEqual(['Psalm 23:1 · KJV', 'Acts 8:37 · KJV']);
});

test('filters by color', async () => {
  await renderHighlights();
  await pressLabel('Blue · 1');
  await waitFor(() => expect(getListedLabels()).toEqual(['Acts 8:37 · KJV']));
});

test('an unused color has its own empty state', async () => {
  await renderHighlights();
  await pressLabel('Pink');
  expect(await screen.findByText('Nothing in pink')).toBeOnTheScreen();
});

test('a highlighted verse that the WEB omits says so', async () => {
  await renderHighlights('WEB');
  expect(screen.getByText(/This verse isn’t in the WEB/)).toBeOnTheScreen();
});

test('a card opens the reader at its verse', async () => {
  await renderHighlights();
  await pressLabel(/^Acts 8:37 · KJV/);
  expect(await findVerse(37)).toHaveTextContent(/If thou believest/);
});

test('Undo restores a removed highlight', async () => {
  await renderHighlights();
  await pressLabel('Remove the highlight from Acts 8:37');
  await waitFor(() => expect(getListedLabels()).toEqual(['Psalm 23:1 · KJV']));
  fireEvent.press(await screen.findByText('Undo'));
  expect(await screen.findByLabelText(/^Acts 8:37 · KJV, blue/)).toBeOnTheScreen();
});

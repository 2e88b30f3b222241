import { act, screen } from '@testing-library/react-native';

import { saveTestNote } from '../../../test/factories/saveTestNote';
import { pressLabel, renderReader } from '../../../test/readerTestActions';
import { setAppState } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import type { RepositoryContext } from '../../database/RepositoryContext';
import { dispatchLockEvent } from '../../stores/lockStore';

const ROMANS_5 = { book: 45, chapter: 5, verseStart: 1 };

async function seedJournal(context: RepositoryContext): Promise<void> {
  await saveTestNote(context, { title: 'Peace with God', body: 'We stand in grace. Romans 5:2' });
  await saveTestNote(context, { title: 'The whole chapter', body: 'Romans 5' });
  await seedPrayer(context, { title: 'For patience', ref: { ...ROMANS_5, verseStart: 4 } }, 'public');
  await seedPrayer(
    context,
    { title: 'A private matter', ref: { ...ROMANS_5, verseStart: 8 }, isPrivate: true },
    'private',
  );
}

function getMarkLabels(): string[] {
  return screen.getAllByLabelText(/^Your .* on verse/).map((mark) => mark.props.accessibilityLabel);
}

beforeEach(async () => {
  await renderReader(ROMANS_5, { seed: seedJournal });
  await screen.findByText('2 notes · 1 prayer');
});

test('marks cited verses, but not a whole chapter or a locked private prayer', () => {
  expect(getMarkLabels()).toEqual(['Your notes on verse 2', 'Your prayers on verse 4']);
});

test("the heading's count lists the chapter's notes and prayers, without a locked private prayer", async () => {
  await pressLabel('2 notes · 1 prayer');
  expect(await screen.findByText('For patience')).toBeOnTheScreen();
  expect(screen.getByText('The whole chapter')).toBeOnTheScreen();
  expect(screen.queryByText('A private matter')).toBeNull();
});

test('a mark leads to its note', async () => {
  await pressLabel('Your notes on verse 2');
  await pressLabel(/^Peace with God/);
  expect(await screen.findByText(/We stand in grace/)).toBeOnTheScreen();
});

test('an unlocked private prayer leaves the open margin when the app goes to the background', async () => {
  await act(async () => dispatchLockEvent({ type: 'privateUnlocked' }));
  await pressLabel('2 notes · 2 prayers');
  await screen.findByText('A private matter');

  await setAppState('background');
  await setAppState('active');

  await screen.findByText('For patience');
  expect(screen.queryByText(/A private matter|2 prayers/, { includeHiddenElements: true })).toBeNull();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import { createPrayerDraftRepository } from '../../database/prayers/createPrayerDraftRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';

const EDIT_ROUTE = { name: 'PrayerEditor', params: { prayerId: 'prayer-1' } } as const;

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function typeBody(text: string) {
  await pressControl('Continue writing');
  await typeText('Prayer', text);
}

test('saves every field', async () => {
  const { context } = await renderScreen(EDIT_ROUTE, { seed: seedPrayer });
  await typeText('Title', 'The move');
  await typeBody('Show us the way.');
  await typeText('Verse', 'jas 1:5');
  await typeText('Themes', 'Wisdom');
  await pressControl('Save');
  await screen.findByText('Prayer saved');
  expect(await createPrayerRepository(context).findPrayer('prayer-1')).toMatchObject({
    value: {
      title: 'The move',
      body: 'Show us the way.',
      ref: { book: 59, chapter: 1, verseStart: 5 },
      themes: ['Wisdom'],
    },
  });
  expect(await createPrayerDraftRepository(context).listDrafts()).toEqual([]);
});

test('a new prayer appears in the list', async () => {
  await renderScreen('Prayer');
  await pressControl('New prayer');
  await typeBody('Peace for Anna');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Pray: Peace for Anna' })).toBeOnTheScreen();
});

test('a prayer started from a verse has that verse', async () => {
  await renderScreen({ name: 'PrayerEditor', params: { ref: { book: 43, chapter: 3, verseStart: 16 } } });
  expect(await screen.findByDisplayValue('John 3:16')).toBeOnTheScreen();
});

test('disables Save for a blank prayer', async () => {
  await renderScreen({ name: 'PrayerEditor' });
  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('refuses to save an unknown verse', async () => {
  await renderScreen(EDIT_ROUTE, { seed: seedPrayer });
  await typeText('Verse', 'John 99:1');
  await pressControl('Save');
  expect(await screen.findByText('Check the verse, or leave it empty.')).toBeOnTheScreen();
});

test('a reference becomes a link when the text loses focus', async () => {
  await renderScreen({ name: 'PrayerEditor' });
  await typeBody('As in James 1:5.');
  fireEvent(screen.getByLabelText('Prayer'), 'blur');
  await pressControl('James 1:5', 'link');
  expect(await screen.findByText(/If any of you lack wisdom/)).toBeOnTheScreen();
});

test('reverting an edit leaves no draft', async () => {
  const { context } = await renderScreen(EDIT_ROUTE, { seed: seedPrayer });
  await typeText('Title', 'Mistake');
  await screen.findByText('Draft saved');
  await typeText('Title', 'Mum’s recovery');
  await screen.findByText('Edit prayer');
  expect(await createPrayerDraftRepository(context).listDrafts()).toEqual([]);
});

test('a change made during the save stays as a draft', async () => {
  const { context } = await renderScreen(EDIT_ROUTE, { seed: seedPrayer });
  const titleInput = await screen.findByLabelText('Title');
  const { runTransaction } = context.database;
  jest.spyOn(context.database, 'runTransaction').mockImplementationOnce((write) => {
    fireEvent.changeText(titleInput, 'Autocorrected');
    return runTransaction(write);
  });
  await pressControl('Save');
  await screen.findByText('Prayer saved');
  await waitFor(async () =>
    expect(await createPrayerDraftRepository(context).listDrafts()).toMatchObject([
      { content: { title: 'Autocorrected' } },
    ]),
  );
});

test('a draft survives process termination', async () => {
  const { services } = await renderScreen({ name: 'PrayerEditor' });
  await typeBody('Peace for Anna');
  await screen.findByText('Draft saved');
  await renderScreen('Prayer', { services });
  await pressControl(/^Peace for Anna, Draft/);
  await pressControl('Continue writing');
  expect(screen.getByDisplayValue('Peace for Anna')).toBeOnTheScreen();
});

test('going back at once lists the draft', async () => {
  await renderScreen('Prayer');
  await pressControl('New prayer');
  await typeText('Title', 'Anna');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /^Anna, Draft/ })).toBeOnTheScreen();
});

test('discarding a draft keeps the saved prayer', async () => {
  const { services } = await renderScreen(EDIT_ROUTE, { seed: seedPrayer });
  await typeText('Title', 'Mistake');
  await pressControl('Discard changes');
  await pressControl('Discard');
  await screen.findByText('Draft discarded');
  await renderScreen(EDIT_ROUTE, { services });
  expect(await screen.findByDisplayValue('Mum’s recovery')).toBeOnTheScreen();
});

test('a failed save is reported, and the text stays in the editor and the draft', async () => {
  const { context } = await renderScreen({ name: 'PrayerEditor' });
  await injectWriteFailure(context.database, 'prayers');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await typeText('Title', 'Anna');
  await pressControl('Save');
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Anna')).toBeOnTheScreen();
  expect(await createPrayerDraftRepository(context).listDrafts()).toMatchObject([
    { content: { title: 'Anna' } },
  ]);
});

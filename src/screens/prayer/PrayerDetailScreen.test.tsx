import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildReminder } from '../../../test/factories/buildReminder';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pickDateTime } from '../../../test/pickDateTime';
import { pressControl } from '../../../test/pressControl';
import { renderScreen, setAppState } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import { createReminderRepository } from '../../database/reminders/createReminderRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';

const DETAIL_ROUTE = { name: 'PrayerDetail', params: { prayerId: 'prayer-1' } } as const;
const ANSWER_ROUTE = { ...DETAIL_ROUTE, name: 'PrayerAnswer' } as const;

async function seedPrayerWithReminder(context: RepositoryContext) {
  await seedPrayer(context);
  await createReminderRepository(context).saveReminder(buildReminder());
}

test('a reference in the text opens the reader', async () => {
  await renderScreen(DETAIL_ROUTE, { seed: (context) => seedPrayer(context, { body: 'As in James 1:5.' }) });
  await pressControl('James 1:5', 'link');
  expect(await screen.findByText(/If any of you lack wisdom/)).toBeOnTheScreen();
});

test('a day of an earlier month can be corrected', async () => {
  await renderScreen(DETAIL_ROUTE, { seed: seedPrayer });
  await pressControl('Previous month');
  await pressControl('Prayed on Friday, December 25', 'checkbox');
  expect(await screen.findByRole('checkbox', { name: /December 25/, checked: true })).toBeOnTheScreen();
  expect(await screen.findByText(/Prayed 1 day$/)).toBeOnTheScreen();
});

test('future days cannot be marked', async () => {
  await renderScreen(DETAIL_ROUTE, { seed: seedPrayer });
  expect(await screen.findAllByRole('checkbox')).toHaveLength(11);
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('recording an answer shows it and ends the reminders', async () => {
  const { context } = await renderScreen(DETAIL_ROUTE, { seed: seedPrayerWithReminder });
  await pressControl('Record answer');
  fireEvent.changeText(await screen.findByLabelText('How it was answered'), 'She came home.');
  await pressControl('Save answer');
  expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  expect(screen.getByText('She came home.')).toBeOnTheScreen();
  expect(await createReminderRepository(context).listReminders()).toEqual([]);
});

test('an answer cannot be dated in the future', async () => {
  await renderScreen(ANSWER_ROUTE, { seed: seedPrayer });
  await pressControl(/Answered on/);
  await pickDateTime(new Date(2027, 0, 12));
  expect(await screen.findByText('Choose today or an earlier day')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save answer' })).toBeDisabled();
});

test('an unsaved answer survives process termination', async () => {
  const { services } = await renderScreen(ANSWER_ROUTE, { seed: seedPrayer });
  fireEvent.changeText(await screen.findByLabelText('How it was answered'), 'She came');
  await setAppState('background');
  await renderScreen(ANSWER_ROUTE, { services });
  expect(await screen.findByDisplayValue('She came')).toBeOnTheScreen();
});

test.each([/^Delete/, /^Archive/])('undoing %s restores the prayer with its reminder', async (action) => {
  const { context } = await renderScreen(DETAIL_ROUTE, { seed: seedPrayerWithReminder });
  const repository = createReminderRepository(context);
  await pressControl('More');
  await pressControl(action);
  await screen.findByRole('button', { name: 'Undo' });
  expect(await repository.listReminders()).toEqual([]);
  await pressControl('Undo');
  await waitFor(async () =>
    expect(await repository.listReminders()).toMatchObject([{ title: 'Mum’s recovery', time: '07:00' }]),
  );
});

test('a link to a deleted prayer says that it is gone', async () => {
  await renderScreen(DETAIL_ROUTE);
  expect(await screen.findByText('This prayer is no longer here')).toBeOnTheScreen();
});

test.each([/^Delete/, /^Archive/])('a failure of %s is reported, and offers no Undo', async (action) => {
  const { context } = await renderScreen(DETAIL_ROUTE, { seed: seedPrayer });
  await injectWriteFailure(context.database, 'prayers');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await pressControl('More');
  await pressControl(action);
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a failure to record an answer is reported, and the text stays', async () => {
  const { context } = await renderScreen(ANSWER_ROUTE, { seed: seedPrayer });
  await injectWriteFailure(context.database, 'prayers');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  fireEvent.changeText(await screen.findByLabelText('How it was answered'), 'She came home.');
  await pressControl('Save answer');
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('She came home.')).toBeOnTheScreen();
});

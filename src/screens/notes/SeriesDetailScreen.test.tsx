import { fireEvent, screen } from '@testing-library/react-native';

import { saveTestNote } from '../../../test/factories/saveTestNote';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import type { RepositoryContext } from '../../database/RepositoryContext';
import { createSeriesRepository } from '../../database/series/createSeriesRepository';

async function seedJournal(context: RepositoryContext) {
  await saveTestNote(context, { title: 'Ungrouped' });
  const noteIds = [
    await saveTestNote(context, { title: 'First' }),
    await saveTestNote(context, { title: 'Second' }),
  ];
  await createSeriesRepository({ ...context, createId: () => 'series' }).createSeries('Romans', noteIds);
}

beforeEach(() =>
  renderScreen({ name: 'SeriesDetail', params: { seriesId: 'series' } }, { seed: seedJournal }),
);

test('renames the series', async () => {
  await pressControl('Rename series');
  fireEvent.changeText(await screen.findByLabelText('Series name'), 'Grace');
  await pressControl('Rename');
  expect(await screen.findByRole('heading', { name: 'Grace' })).toBeOnTheScreen();
});

test('adds the chosen notes', async () => {
  await pressControl('Add notes');
  await pressControl(/Ungrouped/, 'checkbox');
  await pressControl('Add 1 note');
  expect(await screen.findByText('3 messages')).toBeOnTheScreen();
});

test('removes a note', async () => {
  await pressControl('Remove First from the series');
  expect(await screen.findByText('1 message')).toBeOnTheScreen();
});

test('keeps the notes of a deleted series', async () => {
  await pressControl('Delete series');
  await pressControl('Delete');
  await screen.findByRole('heading', { name: 'Notes' });
  expect(screen.getAllByText(/^(First|Second)$/)).toHaveLength(2);
});

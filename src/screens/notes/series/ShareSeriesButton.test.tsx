import { waitFor } from '@testing-library/react-native';

import { saveTestNote } from '../../../../test/factories/saveTestNote';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderScreen';
import { createNoteTrashRepository } from '../../../database/notes/createNoteTrashRepository';
import { createSeriesRepository } from '../../../database/series/createSeriesRepository';

test('shares the series as one PDF in date order, without its trashed notes', async () => {
  const { services } = await renderScreen(
    { name: 'SeriesDetail', params: { seriesId: 'series' } },
    {
      async seed(context) {
        await saveTestNote(context, { id: 'second', title: 'Second', date: '2027-01-10' });
        await saveTestNote(context, { id: 'first', title: 'First', date: '2027-01-03' });
        await saveTestNote(context, { id: 'trashed', title: 'Trashed' });
        await createSeriesRepository({ ...context, createId: () => 'series' }).createSeries('Romans', [
          'second',
          'first',
          'trashed',
        ]);
        await createNoteTrashRepository(context).trashNote('trashed');
      },
    },
  );
  await pressControl('Share series as a PDF');
  await waitFor(() => expect(services.fileService.sharedPdfs).toHaveLength(1));
  expect(services.fileService.sharedPdfs[0]?.html.match(/(?<=<h1>)\w+/g)).toEqual([
    'Romans',
    'First',
    'Second',
  ]);
});

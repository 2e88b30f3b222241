import { screen, waitFor } from '@testing-library/react-native';

import { buildStroke } from '../../../../test/factories/buildStroke';
import { saveHandwrittenNote } from '../../../../test/factories/saveHandwrittenNote';
import { saveTestNote } from '../../../../test/factories/saveTestNote';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderScreen';
import type { RepositoryContext } from '../../../database/RepositoryContext';
import { createOutlinePath } from '../../../domain/handwriting/strokeOutline';

function seedTypedNote(context: RepositoryContext) {
  return saveTestNote(context, { id: 'note', title: 'Faith/works', body: 'Show me.' });
}

async function openShareSheet(seed: (context: RepositoryContext) => Promise<unknown>) {
  const { services } = await renderScreen({ name: 'NoteDetail', params: { noteId: 'note' } }, { seed });
  await pressControl('Share');
  return services.fileService;
}

test('shares a note as text', async () => {
  const fileService = await openShareSheet(seedTypedNote);
  await pressControl(/^As text/);
  expect(fileService.sharedTexts).toEqual(['Faith/works\nJan 10, 2027\n\nShow me.']);
});

test('shares a PDF under a safe file name', async () => {
  const fileService = await openShareSheet(seedTypedNote);
  await pressControl(/^As a PDF/);
  await waitFor(() =>
    expect(fileService.sharedPdfs).toEqual([
      { fileName: 'Faith works.pdf', html: expect.stringContaining('Show me.') },
    ]),
  );
});

test('includes handwriting in the PDF', async () => {
  const fileService = await openShareSheet((context) =>
    saveHandwrittenNote(context, 'note', [buildStroke(1)]),
  );
  await pressControl(/^As a PDF/);
  await waitFor(() => expect(fileService.sharedPdfs[0]?.html).toContain(createOutlinePath(buildStroke(1))));
});

test('says so when the PDF cannot be made', async () => {
  const fileService = await openShareSheet(seedTypedNote);
  fileService.error = new Error('No space left on device');
  await pressControl(/^As a PDF/);
  expect(await screen.findByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
});

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createExportRepository } from '../database/export/createExportRepository';
import { createNoteRepository } from '../database/notes/createNoteRepository';
import { renderNoteDocument, renderSeriesDocument } from '../domain/export/renderNotes';
import { toSafeFileName } from '../domain/export/toSafeFileName';
import { getNoteTitle } from '../domain/notes/getNoteTitle';
import type { Note } from '../models/Note';
import type { Series } from '../models/Series';
import { useRepository } from './useRepository';
import { useServices } from './useServices';

const ERROR_MESSAGE = 'The PDF couldn’t be made. Check your phone’s storage and try again.';

export function useShareNotePdf(): UseMutationResult<void, Error, Note> {
  const { fileService } = useServices();
  const repository = useRepository(createNoteRepository);
  return useMutation({
    async mutationFn(note) {
      const html = renderNoteDocument({ ...note, strokes: await repository.getSavedStrokes(note.id) });
      await fileService.sharePdf({ fileName: toSafeFileName(getNoteTitle(note), 'pdf'), html });
    },
    meta: { errorMessage: ERROR_MESSAGE },
  });
}

export function useShareSeriesPdf(): UseMutationResult<void, Error, Series> {
  const { fileService } = useServices();
  const repository = useRepository(createExportRepository);
  return useMutation({
    async mutationFn({ id, title }) {
      const html = renderSeriesDocument(title, await repository.getSeriesNotes(id));
      await fileService.sharePdf({ fileName: toSafeFileName(title, 'pdf'), html });
    },
    meta: { errorMessage: ERROR_MESSAGE },
  });
}

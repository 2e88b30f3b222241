import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createNoteRepository } from '../database/notes/createNoteRepository';
import type { Stroke, StrokeEdit } from '../models/Handwriting';
import type { EditableNote, Note, NoteContent } from '../models/Note';
import { useRepository } from './useRepository';

export function useNote(noteId: string): UseQueryResult<Note | null> {
  const repository = useRepository(createNoteRepository);
  return useQuery({
    queryKey: ['notes', 'detail', noteId],
    meta: { reads: ['notes'] },
    queryFn: () => repository.getNote(noteId),
  });
}

export function useSavedStrokes(noteId: string): UseQueryResult<Stroke[]> {
  const repository = useRepository(createNoteRepository);
  return useQuery({
    queryKey: ['notes', 'strokes', noteId],
    meta: { reads: ['notes'] },
    queryFn: () => repository.getSavedStrokes(noteId),
    // A note can hold megabytes of points.
    gcTime: 0,
  });
}

export function useHasDraft(noteId: string): boolean {
  const repository = useRepository(createNoteRepository);
  const query = useQuery({
    queryKey: ['notes', 'hasDraft', noteId],
    meta: { reads: ['notes'] },
    queryFn: () => repository.hasDraft(noteId),
  });
  return query.data ?? false;
}

/** Read once per editor and never cached: an older result would overwrite a newer draft. */
export function useEditableNote(noteId: string, editorId: string): UseQueryResult<EditableNote> {
  const repository = useRepository(createNoteRepository);
  return useQuery({
    queryKey: ['notes', 'editable', noteId, editorId],
    queryFn: () => repository.getEditableNote(noteId),
    gcTime: 0,
  });
}

export function useSaveNote(
  noteId: string,
): UseMutationResult<void, Error, { content: NoteContent; strokeEdits: StrokeEdit[] }> {
  const repository = useRepository(createNoteRepository);
  return useMutation({
    mutationFn: ({ content, strokeEdits }) => repository.saveNote(noteId, content, strokeEdits),
    meta: { writes: ['notes'], errorMessage: 'The note couldn’t be saved. Your text is still here.' },
  });
}

export function useDiscardDraft(noteId: string): UseMutationResult<void, Error, void> {
  const repository = useRepository(createNoteRepository);
  return useMutation({ mutationFn: () => repository.discardDraft(noteId), meta: { writes: ['notes'] } });
}

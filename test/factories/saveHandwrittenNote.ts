import { createNoteRepository } from '../../src/database/notes/createNoteRepository';
import type { RepositoryContext } from '../../src/database/RepositoryContext';
import type { Stroke } from '../../src/models/Handwriting';
import { buildNoteContent } from './buildNoteContent';

export const HANDWRITTEN_CONTENT = buildNoteContent({ kind: 'handwritten' });

export function saveHandwrittenNote(
  context: RepositoryContext,
  noteId: string,
  strokes: Stroke[],
): Promise<void> {
  return createNoteRepository(context).saveNote(noteId, HANDWRITTEN_CONTENT, [{ operation: 'add', strokes }]);
}

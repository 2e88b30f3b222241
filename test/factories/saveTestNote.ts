import { createNoteRepository } from '../../src/database/notes/createNoteRepository';
import type { RepositoryContext } from '../../src/database/RepositoryContext';
import type { NoteContent } from '../../src/models/Note';
import { buildNoteContent } from './buildNoteContent';

/** Saves a note through the repository and resolves to its id. */
export async function saveTestNote(
  context: RepositoryContext,
  { id = context.createId(), ...overrides }: Partial<NoteContent> & { id?: string } = {},
): Promise<string> {
  await createNoteRepository(context).saveNote(id, buildNoteContent(overrides));
  return id;
}

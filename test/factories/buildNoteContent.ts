import { createEmptyContent } from '../../src/domain/notes/noteContent';
import type { NoteContent } from '../../src/models/Note';

export function buildNoteContent(overrides: Partial<NoteContent> = {}): NoteContent {
  return { ...createEmptyContent('2027-01-10'), ...overrides };
}

import type { Note } from '../../models/Note';
import { formatReferences } from '../references/formatReferences';

/** The title to show: an untitled note goes by its passages. */
export function getNoteTitle({ title, passages }: Pick<Note, 'title' | 'passages'>): string {
  return title.trim() || formatReferences(passages) || 'Untitled note';
}

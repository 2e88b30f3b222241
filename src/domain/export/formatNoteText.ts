import { LESSON_LABEL } from '../../constants/labels';
import type { Note } from '../../models/Note';
import { getNoteTitle } from '../notes/getNoteTitle';
import { formatReferences } from '../references/formatReferences';
import { describeNote } from './describeNote';

/** A note as plain text, which cannot carry handwriting. */
export function formatNoteText(note: Note): string {
  const headerLines = [
    getNoteTitle(note),
    describeNote(note),
    formatReferences(note.passages),
    note.themes.length > 0 && `Themes: ${note.themes.join(', ')}`,
  ];
  const lesson = note.lessonText.trim();
  return [headerLines.filter(Boolean).join('\n'), note.body.trim(), lesson && `${LESSON_LABEL}\n${lesson}`]
    .filter(Boolean)
    .join('\n\n');
}

import type { Lesson } from '../../models/Journey';
import { getNoteTitle } from '../notes/getNoteTitle';
import { formatReferences } from '../references/formatReferences';

/** `Alive to God`, or `Study of Philippians 4`. */
export function formatLessonSource(lesson: Lesson): string {
  if (lesson.kind === 'note') return getNoteTitle(lesson);
  return lesson.passages.length > 0 ? `Study of ${formatReferences(lesson.passages)}` : 'Study reflection';
}

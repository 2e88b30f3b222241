import type { SqlExecutor } from '../../device/SqlDatabase';
import type { Lesson } from '../../models/Journey';
import type { VerseRef } from '../../models/VerseRef';

/** Notes' lessons and study reflections as one table. */
export const LESSON_SOURCE = `(
  SELECT 'note' AS kind, id, lesson_text AS text, title, passages, date, created_at AS createdAt
  FROM notes
  WHERE deleted_at IS NULL AND lesson_text <> ''
  UNION ALL
  SELECT 'reflection', id, reflection, '', passages, date, started_at
  FROM study_sessions
  WHERE reflection <> ''
)`;

export type LessonRow = Omit<Lesson, 'passages'> & { passages: string };

export function toLesson(row: LessonRow): Lesson {
  return { ...row, text: row.text.trim(), passages: JSON.parse(row.passages) as VerseRef[] };
}

/** Newest first, starting after `previousLesson`. */
export async function listLessons(
  database: SqlExecutor,
  limit: number,
  previousLesson?: Lesson,
): Promise<Lesson[]> {
  const rows = await database.getAll<LessonRow>(
    `SELECT * FROM ${LESSON_SOURCE}
     WHERE ${previousLesson ? '(date, createdAt, id) < (?, ?, ?)' : 'TRUE'}
     ORDER BY date DESC, createdAt DESC, id DESC
     LIMIT ?`,
    previousLesson ? [previousLesson.date, previousLesson.createdAt, previousLesson.id, limit] : [limit],
  );
  return rows.map(toLesson);
}

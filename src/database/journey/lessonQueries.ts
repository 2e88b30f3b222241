import type { SqlExecutor } from '../../device/SqlDatabase';
import type { Lesson } from '../../models/Journey';
import type { VerseRef } from '../../models/VerseRef';

const NOTE_LESSONS_SQL = `
  SELECT 'note' AS kind, id, lesson_text AS text, title, passages, date, created_at AS createdAt
  FROM notes
  WHERE deleted_at IS NULL AND lesson_text <> ''`;

const REFLECTIONS_SQL = `
  SELECT 'reflection' AS kind, id, reflection AS text, '' AS title, passages, date, started_at AS createdAt
  FROM study_sessions
  WHERE reflection <> ''`;

/** Notes' lessons and study reflections as one table. */
export const LESSON_SOURCE = `(${NOTE_LESSONS_SQL} UNION ALL ${REFLECTIONS_SQL})`;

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
  const selectPage = (sourceSql: string): string => `
    SELECT * FROM (
      SELECT * FROM (${sourceSql})
      WHERE ${previousLesson ? '(date, createdAt, id) < (:date, :createdAt, :id)' : 'TRUE'}
      ORDER BY date DESC, createdAt DESC, id DESC
      LIMIT :limit
    )`;
  // Each table is cut to a page along its own index first; sorting the whole union would read every lesson.
  const rows = await database.getAll<LessonRow>(
    `${selectPage(NOTE_LESSONS_SQL)} UNION ALL ${selectPage(REFLECTIONS_SQL)}
     ORDER BY date DESC, createdAt DESC, id DESC
     LIMIT :limit`,
    {
      limit,
      ...(previousLesson && {
        date: previousLesson.date,
        createdAt: previousLesson.createdAt,
        id: previousLesson.id,
      }),
    },
  );
  return rows.map(toLesson);
}

export async function countLessons(database: SqlExecutor): Promise<number> {
  const row = await database.getFirst<{ lessonCount: number }>(
    `SELECT (SELECT count(*) FROM (${NOTE_LESSONS_SQL})) + (SELECT count(*) FROM (${REFLECTIONS_SQL})) AS lessonCount`,
  );
  return row?.lessonCount ?? 0;
}

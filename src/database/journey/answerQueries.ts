import type { SqlExecutor } from '../../device/SqlDatabase';
import type { AnsweredPrayer } from '../../models/Journey';
import type { PrayerSources } from '../prayers/prayerAccess';

/** A table with the columns of `AnsweredPrayer`. */
export function getAnswerSource(sources: PrayerSources): string {
  return `(
    SELECT id, title, answer_text AS answerText, date, answered_date AS answeredDate
    FROM ${sources.prayers}
    WHERE status = 'answered'
  )`;
}

/** Most recently answered first, starting after `previousPrayer`. */
export function listAnsweredPrayers(
  database: SqlExecutor,
  sources: PrayerSources,
  limit: number,
  previousPrayer?: AnsweredPrayer,
): Promise<AnsweredPrayer[]> {
  return database.getAll(
    `SELECT * FROM ${getAnswerSource(sources)}
     WHERE ${previousPrayer ? '(answeredDate, id) < (?, ?)' : 'TRUE'}
     ORDER BY answeredDate DESC, id DESC
     LIMIT ?`,
    previousPrayer ? [previousPrayer.answeredDate, previousPrayer.id, limit] : [limit],
  );
}

export async function countAnsweredPrayers(database: SqlExecutor, sources: PrayerSources): Promise<number> {
  const row = await database.getFirst<{ prayerCount: number }>(
    `SELECT count(*) AS prayerCount FROM ${getAnswerSource(sources)}`,
  );
  return row?.prayerCount ?? 0;
}

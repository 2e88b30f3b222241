import type { SqlExecutor } from '../../device/SqlDatabase';
import type { DateRange } from '../../models/dates';
import type { LabelledCount } from '../../models/LabelledCount';
import type { PrayerSources } from '../prayers/prayerAccess';

const NO_LIMIT = -1;

/** The themes of the notes and prayers dated in `range`, or of all of them, the most used first. */
export function listTopThemes(
  database: SqlExecutor,
  sources: PrayerSources,
  limit = NO_LIMIT,
  range?: DateRange,
): Promise<LabelledCount[]> {
  // Without a range, excluding the few trashed notes avoids a lookup of every theme's note.
  const noteCondition = range
    ? 'note_id IN (SELECT id FROM notes WHERE deleted_at IS NULL AND date BETWEEN :startDate AND :endDate)'
    : 'note_id NOT IN (SELECT id FROM notes WHERE deleted_at IS NOT NULL)';
  const prayerCondition = range
    ? `prayer_id IN (SELECT id FROM ${sources.prayers} WHERE date BETWEEN :startDate AND :endDate)`
    : 'TRUE';
  // Notes are grouped along their index first, so that the outer sort has one row per theme of theirs.
  return database.getAll(
    `SELECT min(theme) AS label, sum(count) AS count
     FROM (
       SELECT theme_key, min(theme) AS theme, count(*) AS count
       FROM note_themes WHERE ${noteCondition} GROUP BY theme_key
       UNION ALL
       SELECT theme_key, theme, 1 FROM ${sources.themes} WHERE ${prayerCondition}
     )
     GROUP BY theme_key
     ORDER BY count DESC, theme_key
     LIMIT :limit`,
    { ...range, limit },
  );
}

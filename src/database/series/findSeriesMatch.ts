import type { SqlExecutor } from '../../device/SqlDatabase';
import { proposeSeriesTitle } from '../../domain/series/proposeSeriesTitle';
import {
  getPassageLookupKeys,
  getTitleKeys,
  getTitleLookupKeys,
  MIN_TITLE_SIMILARITY_PERCENT,
  TITLE_KEY_PREFIX,
} from '../../domain/series/seriesMatchKeys';
import type { Note } from '../../models/Note';
import type { SeriesSuggestion } from '../../models/NoteSuggestions';
import type { VerseRef } from '../../models/VerseRef';

interface MatchRow extends Pick<Note, 'id' | 'title' | 'date' | 'seriesId'> {
  passages: string;
  seriesTitle: string | null;
}

const HAS_SIMILAR_TITLE = `(
  SELECT 100 * sum(title_key.match_key IN (SELECT value FROM json_each(:titleKeys)))
         >= ${MIN_TITLE_SIMILARITY_PERCENT} * max(count(*), json_array_length(:titleKeys))
  FROM note_match_keys AS title_key
  WHERE title_key.note_id = candidate.note_id AND title_key.match_key GLOB '${TITLE_KEY_PREFIX}*'
)`;

/** Selects, for each key in the JSON array `keysParam`, the latest earlier note under it that meets `condition`. */
function selectLatestPerKey(keysParam: string, condition: string): string {
  return `
    SELECT (
      SELECT candidate.note_id
      FROM note_match_keys AS candidate
      WHERE candidate.match_key = lookup.value AND candidate.note_id <> :noteId AND ${condition}
        AND EXISTS (
          SELECT 1 FROM notes
          WHERE id = candidate.note_id AND deleted_at IS NULL AND (date <= :date OR created_at <= :createdAt)
        )
      ORDER BY candidate.date DESC
      LIMIT 1
    )
    FROM json_each(${keysParam}) AS lookup`;
}

/** The latest note, preached or written before `note`, that matches by speaker and passage or by title. */
export async function findSeriesMatch(executor: SqlExecutor, note: Note): Promise<SeriesSuggestion | null> {
  const row = await executor.getFirst<MatchRow>(
    `SELECT notes.id, notes.title, notes.date, notes.passages, series.id AS seriesId, series.title AS seriesTitle
     FROM notes
     LEFT JOIN series ON series.id = notes.series_id
     WHERE notes.id IN (
       ${selectLatestPerKey(':passageLookupKeys', 'TRUE')}
       UNION ALL
       ${selectLatestPerKey(':titleLookupKeys', HAS_SIMILAR_TITLE)}
     )
     ORDER BY notes.date DESC, series.id IS NULL
     LIMIT 1`,
    {
      noteId: note.id,
      date: note.date,
      createdAt: note.createdAt,
      passageLookupKeys: JSON.stringify(getPassageLookupKeys(note)),
      titleLookupKeys: JSON.stringify(getTitleLookupKeys(note.title)),
      titleKeys: JSON.stringify(getTitleKeys(note.title)),
    },
  );
  if (!row) return null;
  const earlierNote = {
    id: row.id,
    title: row.title,
    date: row.date,
    passages: JSON.parse(row.passages) as VerseRef[],
  };
  return {
    earlierNote,
    seriesId: row.seriesId,
    title: row.seriesTitle ?? proposeSeriesTitle(note, earlierNote),
  };
}

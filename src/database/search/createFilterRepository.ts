import { addDays } from 'date-fns/addDays';

import { parseCalendarDate } from '../../domain/dates/calendarDates';
import type { FilterOptions, JournalFilters, SpeakerOption } from '../../models/JournalSearch';
import type { VerseRef } from '../../models/VerseRef';
import { listTopThemes } from '../journey/listTopThemes';
import { readAccessiblePrayers } from '../prayers/prayerAccess';
import type { RepositoryContext } from '../RepositoryContext';
import { listRefConditions } from './filterConditions';
import { QueryParams } from './QueryParams';

export interface FilterRepository {
  /** The most frequent first, each in the spelling of its newest note. */
  listSpeakers(): Promise<SpeakerOption[]>;
  /** The values that occur in the accessible journal. */
  getFilterOptions(): Promise<FilterOptions>;
  /** In canonical order. A highlight has no speaker and no theme, so those filters exclude all. */
  filterHighlights(filters: JournalFilters): Promise<VerseRef[]>;
}

export function createFilterRepository(context: RepositoryContext): FilterRepository {
  const { database } = context;

  function listSpeakers(): Promise<SpeakerOption[]> {
    return database.getAll(
      `SELECT speaker_key AS key, (
         SELECT speaker FROM notes
         WHERE speaker_key = document.speaker_key AND deleted_at IS NULL
         ORDER BY date DESC LIMIT 1
       ) AS name
       FROM search_documents AS document
       WHERE speaker_key > ''
       GROUP BY speaker_key
       ORDER BY count(*) DESC, speaker_key`,
    );
  }

  return {
    listSpeakers,

    getFilterOptions: () =>
      readAccessiblePrayers(context, async (sources) => ({
        speakers: await listSpeakers(),
        themes: (await listTopThemes(database, sources)).map(({ label }) => label),
      })),

    async filterHighlights(filters) {
      if (filters.speakers || filters.theme || filters.kind) return [];
      const params = new QueryParams();
      const conditions = ['TRUE', ...listRefConditions(filters, params)];
      if (filters.dates) {
        const startTime = parseCalendarDate(filters.dates.startDate).toISOString();
        const endTime = addDays(parseCalendarDate(filters.dates.endDate), 1).toISOString();
        conditions.push(
          `created_at >= ${params.bindValue(startTime)} AND created_at < ${params.bindValue(endTime)}`,
        );
      }
      return database.getAll(
        `SELECT book, chapter, verse AS verseStart
         FROM (SELECT *, verse AS verse_start, verse AS verse_end FROM highlights)
         WHERE ${conditions.join(' AND ')}
         ORDER BY book, chapter, verse`,
        params.values,
      );
    },
  };
}

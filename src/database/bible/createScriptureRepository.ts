import type { SqlDatabase } from '../../device/SqlDatabase';
import { parseVerseId, toVerseId } from '../../domain/bible/verseIds';
import { getLastVerse } from '../../domain/references/verseRefs';
import type { BibleVerse, CountedMatches, VerseHeading, VerseMatch } from '../../models/BibleVerse';
import type { BibleVersion } from '../../models/BibleVersion';
import type { VerseRef } from '../../models/VerseRef';
import { parseSpans } from './parseSpans';
import { SCRIPTURE_TABLES } from './scriptureTables';
import { queryCountedPage, queryMatchPage, type VerseSearch } from './verseSearchQueries';

export { SEARCH_PAGE_SIZE, type VerseSearch } from './verseSearchQueries';

export interface ScriptureRepository {
  /** The verses in the order of `refs`. A verse that `version` omits has an empty `text`. */
  getVerses(version: BibleVersion, refs: readonly VerseRef[]): Promise<BibleVerse[]>;
  /** The first page, and the number of matches on all pages. */
  searchWithCount(search: VerseSearch): Promise<CountedMatches>;
  /** One page in canonical order, starting after `previousResult`. */
  searchVerses(search: VerseSearch, previousResult?: VerseMatch): Promise<VerseMatch[]>;
  /** The first page of matches among the first verses of `refs`. */
  searchAmongVerses(search: VerseSearch, refs: readonly VerseRef[]): Promise<VerseMatch[]>;
}

interface VerseRow {
  id: number;
  text: string | null;
  starts_paragraph: number | null;
  spans: string | null;
  headings: string | null;
}

function toBibleVerse(version: BibleVersion, row: VerseRow): BibleVerse {
  return {
    version,
    ...parseVerseId(row.id),
    text: row.text ?? '',
    spans: parseSpans(row.spans),
    headings: JSON.parse(row.headings ?? '[]') as VerseHeading[],
    startsParagraph: row.starts_paragraph === 1,
  };
}

export function createScriptureRepository(database: SqlDatabase): ScriptureRepository {
  return {
    async getVerses(version, refs) {
      const ranges = refs.map((ref) => [toVerseId(ref, ref.verseStart), toVerseId(ref, getLastVerse(ref))]);
      // The KJV has every verse number. CROSS JOIN keeps the ranges as the outer loop.
      const rows = await database.getAll<VerseRow>(
        `SELECT numbering.id, content.text, content.starts_paragraph, content.spans, content.headings
         FROM json_each(?) AS ranges
         CROSS JOIN ${SCRIPTURE_TABLES.KJV.verses} AS numbering
           ON numbering.id BETWEEN ranges.value ->> 0 AND ranges.value ->> 1
         LEFT JOIN ${SCRIPTURE_TABLES[version].verses} AS content ON content.id = numbering.id
         ORDER BY ranges.key, numbering.id`,
        [JSON.stringify(ranges)],
      );
      return rows.map((row) => toBibleVerse(version, row));
    },

    searchWithCount: (search) => queryCountedPage(database, search),

    searchVerses: (search, previousResult) =>
      queryMatchPage(database, search, {
        afterId: previousResult && toVerseId(previousResult, previousResult.verse),
      }),

    searchAmongVerses: (search, refs) =>
      queryMatchPage(database, search, { ids: refs.map((ref) => toVerseId(ref, ref.verseStart)) }),
  };
}

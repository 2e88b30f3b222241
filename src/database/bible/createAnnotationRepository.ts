import { getVerseCount } from '../../data/books';
import { mergeVerses } from '../../domain/references/verseRefs';
import type {
  AnnotationCount,
  ChapterAnnotation,
  ChapterAnnotationSummary,
} from '../../models/ChapterAnnotation';
import type { ChapterRef } from '../../models/VerseRef';
import { readAccessiblePrayers, type PrayerSources } from '../prayers/prayerAccess';
import type { RepositoryContext } from '../RepositoryContext';

export interface AnnotationRepository {
  getSummary(chapterRef: ChapterRef): Promise<ChapterAnnotationSummary>;
  /** One page, newest first. `verse` limits it to the references that cover that verse but not the whole chapter. */
  listAnnotations(chapterRef: ChapterRef, verse: number | null, offset: number): Promise<ChapterAnnotation[]>;
}

export const ANNOTATION_PAGE_SIZE = 30;

const EXCERPT_LENGTH = 200;
const IS_PARTIAL_CHAPTER = '(verse_start > 1 OR verse_end < :verseCount)';

/** One row per reference to the chapter. */
function selectChapterRefs(sources: PrayerSources): string {
  return `
    SELECT 'note' AS kind, id, title, excerpt, date, created_at, verse_start, verse_end
    FROM note_refs JOIN notes ON id = note_id
    WHERE book = :book AND chapter = :chapter AND deleted_at IS NULL
    UNION ALL
    SELECT 'prayer', id, title, substr(body, 1, ${EXCERPT_LENGTH}), date, created_at, verse_start, verse_end
    FROM ${sources.refs} JOIN ${sources.prayers} ON id = prayer_id
    WHERE book = :book AND chapter = :chapter`;
}

/** The distinct verses that a JSON array of [verseStart, verseEnd] covers. */
function parseVerseRanges(json: string): number[] {
  const verses = new Set<number>();
  for (const [verseStart, verseEnd] of JSON.parse(json) as [number, number][]) {
    for (let verse = verseStart; verse <= verseEnd; verse++) verses.add(verse);
  }
  return [...verses];
}

function toChapterParams({ book, chapter }: ChapterRef): Record<string, number> {
  return { book, chapter, verseCount: getVerseCount(book, chapter) };
}

export function createAnnotationRepository(context: RepositoryContext): AnnotationRepository {
  const { database } = context;

  return {
    async getSummary(chapterRef) {
      const rows = await readAccessiblePrayers(context, (sources) =>
        database.getAll<{ kind: string; count: number; ranges: string }>(
          `SELECT kind, count(DISTINCT id) AS count,
                  json_group_array(DISTINCT json_array(verse_start, verse_end))
                    FILTER (WHERE ${IS_PARTIAL_CHAPTER}) AS ranges
           FROM (${selectChapterRefs(sources)})
           GROUP BY kind`,
          toChapterParams(chapterRef),
        ),
      );
      const getCount = (kind: string): AnnotationCount => {
        const row = rows.find((candidate) => candidate.kind === kind);
        return { count: row?.count ?? 0, markedVerses: parseVerseRanges(row?.ranges ?? '[]') };
      };
      return { note: getCount('note'), prayer: getCount('prayer') };
    },

    async listAnnotations(chapterRef, verse, offset) {
      const rows = await readAccessiblePrayers(context, (sources) =>
        database.getAll<Omit<ChapterAnnotation, 'refs'> & { ranges: string }>(
          `SELECT kind, id, title, excerpt, date, json_group_array(json_array(verse_start, verse_end)) AS ranges
           FROM (${selectChapterRefs(sources)})
           WHERE :verse IS NULL OR (:verse BETWEEN verse_start AND verse_end AND ${IS_PARTIAL_CHAPTER})
           GROUP BY kind, id
           ORDER BY date DESC, created_at DESC, id
           LIMIT ${ANNOTATION_PAGE_SIZE} OFFSET :offset`,
          { ...toChapterParams(chapterRef), verse, offset },
        ),
      );
      return rows.map(({ ranges, ...annotation }) => ({
        ...annotation,
        refs: mergeVerses(chapterRef, parseVerseRanges(ranges)),
      }));
    },
  };
}

import { formatReferences } from '../../domain/references/formatReferences';
import { getDistinctNames } from '../../domain/text/normalizeText';
import type { NoteSummary, RecentNoteValues } from '../../models/Note';
import type { VerseRef } from '../../models/VerseRef';
import { readThumbnails } from '../handwriting/readThumbnails';
import type { RepositoryContext } from '../RepositoryContext';
import { SUMMARY_COLUMNS, toNoteSummary, type NoteRow, type SummaryRow } from './noteRows';

const PAGE_SIZE = 30;
const RECENT_NOTE_COUNT = 100;
const MAX_RECENT_VALUES = 20;

/** The sort key of the last row of a page. */
export type NoteCursor = Pick<SummaryRow, 'date' | 'createdAt' | 'id'>;

// Sorts after every date.
const FIRST_CURSOR: NoteCursor = { date: '~', createdAt: '', id: '' };

export interface NotePage {
  notes: NoteSummary[];
  nextCursor: NoteCursor | null;
}

export interface NoteListRepository {
  /** Saved notes and never-saved drafts, newest first. A null `folderId` lists every folder. */
  listNotes(folderId: string | null, cursor?: NoteCursor | null): Promise<NotePage>;
  /** Saved notes that are in no series, newest first. */
  listUngroupedNotes(cursor?: NoteCursor | null): Promise<NotePage>;
  getRecentValues(): Promise<RecentNoteValues>;
}

function toPage(rows: SummaryRow[]): NotePage {
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    notes: rows.map(toNoteSummary),
    nextCursor: lastRow ? { date: lastRow.date, createdAt: lastRow.createdAt, id: lastRow.id } : null,
  };
}

export function createNoteListRepository({ database }: RepositoryContext): NoteListRepository {
  return {
    async listNotes(folderId, cursor) {
      const folderCondition = folderId === null ? '' : 'AND folder_id = :folderId';
      const rows = await database.getAll<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS}
         FROM notes
         WHERE deleted_at IS NULL AND (date, created_at, id) < (:date, :createdAt, :id) ${folderCondition}
         UNION ALL
         SELECT note_id, date, created_at, '', '', '', '', '', '', content
         FROM note_drafts
         WHERE (date, created_at, note_id) < (:date, :createdAt, :id) ${folderCondition}
           AND NOT EXISTS (SELECT 1 FROM notes WHERE id = note_id)
         ORDER BY 2 DESC, 3 DESC, 1 DESC
         LIMIT ${PAGE_SIZE}`,
        { ...(cursor ?? FIRST_CURSOR), folderId },
      );
      const { notes, nextCursor } = toPage(rows);
      const thumbnails = await readThumbnails(database, notes);
      return { notes: notes.map((note) => ({ ...note, thumbnail: thumbnails.get(note.id) })), nextCursor };
    },

    async listUngroupedNotes(cursor) {
      const rows = await database.getAll<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS}
         FROM notes
         WHERE series_id IS NULL AND deleted_at IS NULL AND (date, created_at, id) < (:date, :createdAt, :id)
         ORDER BY date DESC, created_at DESC, id DESC
         LIMIT ${PAGE_SIZE}`,
        cursor ?? FIRST_CURSOR,
      );
      return toPage(rows);
    },

    async getRecentValues() {
      const rows = await database.getAll<Pick<NoteRow, 'speaker' | 'church' | 'themes' | 'passages'>>(
        `SELECT speaker, church, themes, passages
         FROM notes
         WHERE deleted_at IS NULL
         ORDER BY date DESC, created_at DESC
         LIMIT ${RECENT_NOTE_COUNT}`,
      );
      const getDistinct = (values: string[]): string[] =>
        getDistinctNames(values).slice(0, MAX_RECENT_VALUES);
      return {
        speakers: getDistinct(rows.map((row) => row.speaker)),
        churches: getDistinct(rows.map((row) => row.church)),
        themes: getDistinct(rows.flatMap((row) => JSON.parse(row.themes) as string[])),
        passages: getDistinct(rows.map((row) => formatReferences(JSON.parse(row.passages) as VerseRef[]))),
      };
    },
  };
}

import { getExcerpt, getPassages } from '../../domain/notes/noteContent';
import type { Note, NoteContent, NoteSummary } from '../../models/Note';
import type { VerseRef } from '../../models/VerseRef';

export const NOTE_COLUMNS = `
  id, kind, title, speaker, church, date, body, refs, passages, themes, folder_id AS folderId,
  series_id AS seriesId, lesson_text AS lessonText, created_at AS createdAt, updated_at AS updatedAt`;

export type NoteRow = Omit<Note, 'refs' | 'passages' | 'themes'> &
  Record<'refs' | 'passages' | 'themes', string>;

export function toNote(row: NoteRow): Note {
  return {
    ...row,
    refs: JSON.parse(row.refs) as VerseRef[],
    passages: JSON.parse(row.passages) as VerseRef[],
    themes: JSON.parse(row.themes) as string[],
  };
}

/** For a query whose source is `notes`. */
export const SUMMARY_COLUMNS = `
  notes.id, notes.date, notes.created_at AS createdAt, kind, title, speaker, passages, themes, excerpt,
  (SELECT content FROM note_drafts WHERE note_id = notes.id) AS draftContent`;

export interface SummaryRow extends Pick<
  NoteRow,
  'id' | 'date' | 'createdAt' | 'kind' | 'title' | 'speaker' | 'passages' | 'themes'
> {
  excerpt: string;
  draftContent: string | null;
}

/** A note with a draft is summarised by its draft, under the date by which it is sorted. */
export function toNoteSummary(row: SummaryRow): NoteSummary {
  const { id, date } = row;
  const draft = row.draftContent === null ? null : (JSON.parse(row.draftContent) as NoteContent);
  const { kind, title, speaker } = draft ?? row;
  return {
    id,
    date,
    kind,
    title,
    speaker,
    themes: draft ? draft.themes : (JSON.parse(row.themes) as string[]),
    passages: draft ? getPassages(draft) : (JSON.parse(row.passages) as VerseRef[]),
    excerpt: draft ? getExcerpt(draft) : row.excerpt,
    hasDraft: draft !== null,
  };
}

import type { CalendarDate } from '../../models/dates';
import type { NoteContent } from '../../models/Note';
import type { VerseRef } from '../../models/VerseRef';
import { parseReferences } from '../references/parseReferences';
import { parseBodyLines } from './parseBodyLines';

const MAX_EXCERPT_LENGTH = 240;

export function createEmptyContent(date: CalendarDate): NoteContent {
  return {
    kind: 'typed',
    title: '',
    speaker: '',
    church: '',
    date,
    body: '',
    refs: [],
    themes: [],
    folderId: null,
    lessonText: '',
  };
}

/** True when the user has written nothing. The kind, date and folder always have a value, so do not count. */
export function isContentEmpty({
  title,
  speaker,
  church,
  body,
  lessonText,
  refs,
  themes,
}: NoteContent): boolean {
  return (
    [title, speaker, church, body, lessonText].every((text) => text.trim() === '') &&
    refs.length + themes.length === 0
  );
}

/** The entered passages, or the body's first reference when none was entered. */
export function getPassages({ refs, body }: Pick<NoteContent, 'refs' | 'body'>): VerseRef[] {
  return refs.length > 0 ? refs : (parseReferences(body)[0]?.refs ?? []);
}

/** The start of the body as one line, or of the lesson when the body is blank. */
export function getExcerpt({ body, lessonText }: Pick<NoteContent, 'body' | 'lessonText'>): string {
  const start = (body.trim() || lessonText.trim()).slice(0, MAX_EXCERPT_LENGTH);
  return parseBodyLines(start)
    .filter((line) => line.text.trim() !== '')
    .map((line, index) => (index > 0 && line.kind === 'bullet' ? '• ' : '') + line.text.trim())
    .join(' ')
    .replace(/[\uD800-\uDBFF]$/, ''); // The cut may split a surrogate pair.
}

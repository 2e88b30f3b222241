import { z } from 'zod';

import { BOOKS } from '../../data/books';
import { BackupError } from '../../domain/backup/BackupError';
import type { BackupTable } from '../../models/Backup';

// These describe only what reading a value relies on. A stricter format could refuse a file that the app wrote.
const calendarDate = z.iso.date();
const timestamp = z.iso.datetime({ offset: true });
const verseRef = z.object({ book: z.int().min(1).max(BOOKS.length), chapter: z.int(), verseStart: z.int() });
const verseRefs = z.array(verseRef);
const themes = z.array(z.string());
const draftFields = { title: z.string(), body: z.string(), themes };

function createJsonFormat(schema: z.ZodType): z.ZodType {
  return z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(schema);
}

/** By `table.column`, or by `column` in any table. */
const COLUMN_FORMATS: Readonly<Record<string, z.ZodType>> = {
  ref: createJsonFormat(verseRef),
  refs: createJsonFormat(verseRefs),
  passages: createJsonFormat(verseRefs),
  themes: createJsonFormat(themes),
  'note_drafts.content': createJsonFormat(z.object({ ...draftFields, date: calendarDate, refs: verseRefs })),
  // A schema per point would copy all the handwriting.
  'note_strokes.points': createJsonFormat(
    z.custom((points) => Array.isArray(points) && points.every(Array.isArray)),
  ),
  'note_thumbnails.thumbnail': createJsonFormat(z.array(z.object({ pathData: z.string() }))),
  'prayer_drafts.content': createJsonFormat(z.object({ ...draftFields, ref: verseRef.nullable() })),
  'prayer_answer_drafts.content': createJsonFormat(z.object({ text: z.string(), date: calendarDate })),
  'reminders.weekdays': createJsonFormat(z.array(z.int().min(0).max(6))),
  'groups.days': createJsonFormat(z.array(z.object({ date: calendarDate, refs: verseRefs }))),
  // Opaque: these are only compared, or sent back to the server.
  'groups.cursor': z.string(),
  'group_day_states.last_seen_at': z.string(),
};

export function getColumnFormat(tableName: string, column: string): z.ZodType | undefined {
  const format = COLUMN_FORMATS[`${tableName}.${column}`] ?? COLUMN_FORMATS[column];
  if (format) return format;
  if (column.endsWith('_at')) return timestamp;
  return /^day$|(^|_)date$/.test(column) ? calendarDate : undefined;
}

/** Checks the dates and JSON that SQLite stores as plain text. Its own constraints check the rest. */
export function assertColumnFormats(tableName: string, { columns, rows }: BackupTable): void {
  for (const [columnIndex, column] of columns.entries()) {
    const format = getColumnFormat(tableName, column)?.nullable();
    if (!format) continue;
    try {
      for (const row of rows) format.parse(row[columnIndex]);
    } catch (cause) {
      throw new BackupError('damaged', `Backup has an invalid value in ${tableName}.${column}`, { cause });
    }
  }
}

import type { SqlExecutor } from '../../device/SqlDatabase';
import { toCalendarDate } from '../../domain/dates/calendarDates';
import { getPrayerTitle } from '../../domain/prayers/getPrayerTitle';
import { parseReferences } from '../../domain/references/parseReferences';
import { toNameKey } from '../../domain/text/normalizeText';
import type { PrayerContent } from '../../models/Prayer';

async function replaceRefs(
  transaction: SqlExecutor,
  prayerId: string,
  content: PrayerContent,
): Promise<void> {
  const bodyRefs = parseReferences(content.body).flatMap((match) => match.refs);
  const refs = [
    ...(content.ref ? [{ ...content.ref, source: 'passage' }] : []),
    ...bodyRefs.map((ref) => ({ ...ref, source: 'body' })),
  ];
  await transaction.run('DELETE FROM prayer_refs WHERE prayer_id = ?', [prayerId]);
  await transaction.run(
    `INSERT OR IGNORE INTO prayer_refs (prayer_id, book, chapter, verse_start, verse_end, source)
     SELECT ?, value ->> 'book', value ->> 'chapter', value ->> 'verseStart',
       coalesce(value ->> 'verseEnd', value ->> 'verseStart'), value ->> 'source'
     FROM json_each(?)`,
    [prayerId, JSON.stringify(refs)],
  );
}

async function replaceThemes(transaction: SqlExecutor, prayerId: string, themes: string[]): Promise<void> {
  await transaction.run('DELETE FROM prayer_themes WHERE prayer_id = ?', [prayerId]);
  await transaction.run(
    `INSERT OR IGNORE INTO prayer_themes (prayer_id, theme_key, theme)
     SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)`,
    [prayerId, JSON.stringify(themes.map((theme) => [toNameKey(theme), theme]))],
  );
}

/** Inserts or updates a prayer and its derived rows. Performs no access check. */
export async function writePrayerContent(
  transaction: SqlExecutor,
  prayerId: string,
  content: PrayerContent,
  now: Date,
): Promise<void> {
  await transaction.run(
    `INSERT INTO prayers (
       id, title, ref, themes, is_private, status, date,
       created_at, updated_at, last_interacted_at, answer_text, body
     )
     VALUES (:prayerId, :title, :ref, :themes, :isPrivate, 'active', :date, :now, :now, :now, '', :body)
     ON CONFLICT (id) DO UPDATE SET
       title = :title, ref = :ref, themes = :themes, is_private = :isPrivate, body = :body,
       updated_at = :now, last_interacted_at = :now`,
    {
      prayerId,
      title: getPrayerTitle(content),
      ref: content.ref && JSON.stringify(content.ref),
      themes: JSON.stringify(content.themes),
      isPrivate: Number(content.isPrivate),
      date: toCalendarDate(now),
      now: now.toISOString(),
      body: content.body,
    },
  );
  await replaceRefs(transaction, prayerId, content);
  await replaceThemes(transaction, prayerId, content.themes);
}

import type { RepositoryContext } from '../RepositoryContext';

/**
 * Subqueries that replace the prayer tables in a FROM or JOIN clause, with the same columns:
 * `SELECT prayer.title FROM ${sources.prayers} AS prayer`. Only `trash` has trashed rows.
 */
export interface PrayerSources {
  prayers: string;
  logs: string;
  refs: string;
  themes: string;
  drafts: string;
  trash: string;
}

function createPrayerSources(accessCondition: string): PrayerSources {
  const selectChildRows = (tableName: string): string => `(
    SELECT ${tableName}.* FROM ${tableName}
    JOIN prayers ON prayers.id = ${tableName}.prayer_id
    WHERE deleted_at IS NULL AND ${accessCondition}
  )`;

  return {
    prayers: `(SELECT * FROM prayers WHERE deleted_at IS NULL AND ${accessCondition})`,
    logs: selectChildRows('prayer_logs'),
    refs: selectChildRows('prayer_refs'),
    themes: selectChildRows('prayer_themes'),
    drafts: `(SELECT * FROM prayer_drafts WHERE ${accessCondition})`,
    trash: `(SELECT * FROM prayers WHERE deleted_at IS NOT NULL AND ${accessCondition})`,
  };
}

/** Excludes private prayers whatever the lock state: for follow-ups and anything that is exported. */
export const PUBLIC_PRAYER_SOURCES = createPrayerSources('is_private = 0');

const UNLOCKED_PRAYER_SOURCES = createPrayerSources('TRUE');

/**
 * Runs `read` on the prayers that are accessible now. When the lock engages while `read` is in flight,
 * its result is discarded and it runs again without private prayers, so `read` must not write.
 */
export async function readAccessiblePrayers<Result>(
  context: Pick<RepositoryContext, 'isPrivateUnlocked'>,
  read: (sources: PrayerSources) => Promise<Result>,
): Promise<Result> {
  if (context.isPrivateUnlocked()) {
    const result = await read(UNLOCKED_PRAYER_SOURCES);
    if (context.isPrivateUnlocked()) return result;
  }
  return read(PUBLIC_PRAYER_SOURCES);
}

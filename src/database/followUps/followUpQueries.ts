import type { SqlExecutor } from '../../device/SqlDatabase';
import {
  chooseFollowUp,
  getInteractionCutoff,
  type FollowUpCandidate,
} from '../../domain/followUps/followUpRules';
import type { CalendarDate } from '../../models/dates';
import type { FollowUp, FollowUpKey } from '../../models/FollowUp';
import { PUBLIC_PRAYER_SOURCES } from '../prayers/prayerAccess';

type FollowUpKind = FollowUpKey['kind'];

/** Subqueries with the same columns. sort_key matches an index of each table, so that LIMIT ends the scan. */
const ITEM_SOURCES: Record<FollowUpKind, string> = {
  note: `(
    SELECT id, lesson_text AS text, date, date AS sort_key, updated_at AS last_interacted_at
    FROM notes WHERE deleted_at IS NULL AND lesson_text <> ''
  )`,
  study: `(
    SELECT id, reflection AS text, date, date AS sort_key, updated_at AS last_interacted_at
    FROM study_sessions WHERE reflection <> ''
  )`,
  prayer: `(
    SELECT id, title AS text, date, created_at AS sort_key, last_interacted_at
    FROM ${PUBLIC_PRAYER_SOURCES.prayers} WHERE status = 'active'
  )`,
};

const FOLLOW_UP_KINDS: readonly FollowUpKind[] = ['note', 'study', 'prayer'];

export const IS_NOT_DISMISSED = `is_muted = 0 AND coalesce(snooze_end_date, '') <= :currentDate`;

/** Null once the item is trashed, private, answered, archived or without its lesson. */
export function findItem(executor: SqlExecutor, { kind, id }: FollowUpKey): Promise<FollowUp | null> {
  return executor.getFirst(`SELECT ? AS kind, id, text, date FROM ${ITEM_SOURCES[kind]} WHERE id = ?`, [
    kind,
    id,
  ]);
}

async function findCandidate(
  executor: SqlExecutor,
  kind: FollowUpKind,
  currentDate: CalendarDate,
): Promise<FollowUpCandidate | null> {
  const cutoff = getInteractionCutoff(currentDate);
  const neverShownItem = await executor.getFirst<FollowUpCandidate>(
    `SELECT :kind AS kind, id, text, date, NULL AS lastShownDate
     FROM ${ITEM_SOURCES[kind]}
     WHERE last_interacted_at < :cutoff
       AND NOT EXISTS (SELECT 1 FROM follow_ups WHERE item_kind = :kind AND item_id = id)
     ORDER BY sort_key DESC LIMIT 1`,
    { kind, cutoff },
  );
  return (
    neverShownItem ??
    executor.getFirst(
      `SELECT item_kind AS kind, id, text, date, last_shown_date AS lastShownDate
       FROM follow_ups JOIN ${ITEM_SOURCES[kind]} ON id = item_id
       WHERE item_kind = :kind AND ${IS_NOT_DISMISSED}
         AND max(last_interacted_at, coalesce(last_opened_at, '')) < :cutoff
       ORDER BY last_shown_date LIMIT 1`,
      { kind, cutoff, currentDate },
    )
  );
}

/** The eligible item that is next in rotation. */
export async function findNextItem(
  executor: SqlExecutor,
  currentDate: CalendarDate,
): Promise<FollowUpKey | null> {
  const candidates = await Promise.all(
    FOLLOW_UP_KINDS.map((kind) => findCandidate(executor, kind, currentDate)),
  );
  const previousChoice = await executor.getFirst<{ item_kind: FollowUpKind }>(
    'SELECT item_kind FROM follow_ups ORDER BY last_shown_date DESC LIMIT 1',
  );
  return chooseFollowUp(
    candidates.filter((candidate) => candidate !== null),
    previousChoice?.item_kind ?? null,
  );
}

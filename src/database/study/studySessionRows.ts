import type { SqlExecutor, SqlParams } from '../../device/SqlDatabase';
import type { StudySession } from '../../models/StudySession';
import type { VerseRef } from '../../models/VerseRef';

interface SessionRow extends Omit<StudySession, 'passages' | 'planDay' | 'shouldBlockApps'> {
  passages: string;
  planId: string | null;
  dayIndex: number | null;
  shouldBlockApps: number;
}

/** `clauses` follows the FROM clause. */
export async function selectSessions(
  executor: SqlExecutor,
  clauses: string,
  params?: SqlParams,
): Promise<StudySession[]> {
  const rows = await executor.getAll<SessionRow>(
    `SELECT id, state, date, started_at AS startedAt, minutes, passages, plan_id AS planId,
       plan_day_index AS dayIndex, should_block_apps AS shouldBlockApps, reflected_at AS reflectedAt,
       prayed_seconds AS prayedSeconds, updated_at AS updatedAt, reflection_draft AS reflectionDraft, reflection
     FROM study_sessions
     ${clauses}`,
    params,
  );
  return rows.map(({ planId, dayIndex, ...row }) => ({
    ...row,
    passages: JSON.parse(row.passages) as VerseRef[],
    planDay: planId === null || dayIndex === null ? null : { planId, dayIndex },
    shouldBlockApps: row.shouldBlockApps === 1,
  }));
}

export async function upsertSession(
  executor: SqlExecutor,
  { planDay, ...session }: StudySession,
): Promise<void> {
  await executor.run(
    `INSERT INTO study_sessions (
       id, state, date, started_at, minutes, passages, plan_id, plan_day_index, should_block_apps,
       reflected_at, prayed_seconds, updated_at, reflection_draft, reflection
     ) VALUES (
       :id, :state, :date, :startedAt, :minutes, :passages, :planId, :dayIndex, :shouldBlockApps,
       :reflectedAt, :prayedSeconds, :updatedAt, :reflectionDraft, :reflection
     )
     ON CONFLICT (id) DO UPDATE SET
       state = excluded.state, reflected_at = excluded.reflected_at, prayed_seconds = excluded.prayed_seconds,
       updated_at = excluded.updated_at, reflection_draft = excluded.reflection_draft,
       reflection = excluded.reflection`,
    {
      ...session,
      passages: JSON.stringify(session.passages),
      planId: planDay?.planId ?? null,
      dayIndex: planDay?.dayIndex ?? null,
      shouldBlockApps: Number(session.shouldBlockApps),
    },
  );
}

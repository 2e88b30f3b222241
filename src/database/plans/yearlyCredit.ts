import type { SqlExecutor } from '../../device/SqlDatabase';
import { buildCoverageCheck } from '../../domain/plans/buildCoverageCheck';
import type { Timestamp } from '../../models/dates';
import type { VerseRef } from '../../models/VerseRef';

interface CreditChanges {
  /** Unread yearly days that opted-in readings cover. */
  coveredDayIndexes: number[];
  /** Credited yearly days that opted-in readings no longer cover. */
  uncoveredDayIndexes: number[];
}

const parseRefs = (row: { refs: string }): VerseRef[] => JSON.parse(row.refs);

async function findCreditChanges(transaction: SqlExecutor): Promise<CreditChanges> {
  const readRows = await transaction.getAll<{ refs: string }>(`
    SELECT refs FROM plans
    JOIN plan_days ON plan_id = id
    WHERE counts_to_yearly = 1 AND kind <> 'yearly' AND read_at IS NOT NULL
  `);
  const yearlyRows = await transaction.getAll<{ day_index: number; refs: string; is_credited: number }>(
    `SELECT day_index, refs, is_credited FROM plan_days
     WHERE plan_id = 'yearly' AND (is_credited = 1 OR (read_at IS NULL AND :readRowCount > 0))`,
    { readRowCount: readRows.length },
  );
  const isCovered = buildCoverageCheck(readRows.flatMap(parseRefs));
  const changes: CreditChanges = { coveredDayIndexes: [], uncoveredDayIndexes: [] };
  for (const row of yearlyRows) {
    const isDayCovered = parseRefs(row).every(isCovered);
    if (isDayCovered && !row.is_credited) changes.coveredDayIndexes.push(row.day_index);
    if (!isDayCovered && row.is_credited) changes.uncoveredDayIndexes.push(row.day_index);
  }
  return changes;
}

/** Grants and withdraws credit to match the opted-in readings. Days that the user marked are never changed. */
export async function updateYearlyCredit(transaction: SqlExecutor, now: Timestamp): Promise<void> {
  const { coveredDayIndexes, uncoveredDayIndexes } = await findCreditChanges(transaction);
  await transaction.run(
    `UPDATE plan_days
     SET read_at = iif(is_credited, NULL, ?), is_credited = NOT is_credited
     WHERE plan_id = 'yearly' AND day_index IN (SELECT value FROM json_each(?))`,
    [now, JSON.stringify([...coveredDayIndexes, ...uncoveredDayIndexes])],
  );
}

/** Deletes a plan. The yearly days that it helped to cover stay read, as if the user had marked them. */
export async function deletePlanKeepingCredit(transaction: SqlExecutor, planId: string): Promise<void> {
  await transaction.run('DELETE FROM plans WHERE id = ?', [planId]);
  const { uncoveredDayIndexes } = await findCreditChanges(transaction);
  await transaction.run(
    `UPDATE plan_days SET is_credited = 0
     WHERE plan_id = 'yearly' AND day_index IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(uncoveredDayIndexes)],
  );
}

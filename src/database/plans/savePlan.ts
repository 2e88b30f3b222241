import type { SqlExecutor } from '../../device/SqlDatabase';
import type { Timestamp } from '../../models/dates';
import type { Plan, PlanDay } from '../../models/Plan';
import { updateYearlyCredit } from './yearlyCredit';

export interface PlanContent extends Pick<Plan, 'id' | 'kind' | 'title'> {
  days: readonly Pick<PlanDay, 'date' | 'refs' | 'readAt'>[];
}

/** Inserts the plan, or replaces its title and days. Its `countsToYearly` setting is kept. */
export async function savePlan(
  transaction: SqlExecutor,
  { id, kind, title, days }: PlanContent,
  now: Timestamp,
): Promise<void> {
  const [firstDay] = days;
  if (!firstDay) throw new Error(`Invalid plan ${id}: days is empty`);
  await transaction.run(
    `INSERT INTO plans (id, kind, title, start_date, created_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, start_date = excluded.start_date`,
    [id, kind, title, firstDay.date, now],
  );
  await transaction.run('DELETE FROM plan_days WHERE plan_id = ?', [id]);
  await transaction.run(
    `INSERT INTO plan_days (plan_id, day_index, date, refs, read_at)
     SELECT ?, key, value ->> 'date', value -> 'refs', value ->> 'readAt' FROM json_each(?)`,
    [id, JSON.stringify(days)],
  );
  await updateYearlyCredit(transaction, now);
}

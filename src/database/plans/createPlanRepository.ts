import { buildPlanDays, BUNDLED_PLANS } from '../../domain/plans/bundledPlans';
import type { CalendarDate } from '../../models/dates';
import type { BundledPlanKind, Plan, PlanDayKey, PlanReading, PlanSummary } from '../../models/Plan';
import type { RepositoryContext } from '../RepositoryContext';
import { toPlanDay, toPlanFields, toPlanReading, type PlanDayRow, type PlanRow } from './planRows';
import { savePlan } from './savePlan';
import { deletePlanKeepingCredit, updateYearlyCredit } from './yearlyCredit';

export interface PlanRepository {
  listPlans(): Promise<PlanSummary[]>;
  getPlan(planId: string): Promise<Plan | null>;
  getReading(key: PlanDayKey): Promise<PlanReading | null>;
  /** The days of all plans that are dated `date`, read or not. */
  listReadingsOn(date: CalendarDate): Promise<PlanReading[]>;
  /** The unread days dated `date`, followed by the earliest unread day of each plan. */
  listNextReadings(date: CalendarDate): Promise<PlanReading[]>;
  /** Starts the plan on `startDate`. A plan that has already started keeps its progress and moves its dates. */
  setStartDate(kind: BundledPlanKind, startDate: CalendarDate): Promise<void>;
  /** Idempotent. A group's day is changed through `saveGroupPlan` instead. */
  setDayRead(kind: BundledPlanKind, dayIndex: number, isRead: boolean): Promise<void>;
  setCountsToYearly(planId: string, countsToYearly: boolean): Promise<void>;
  deletePlan(kind: BundledPlanKind): Promise<void>;
}

const SELECT_READINGS = 'SELECT * FROM plans JOIN plan_days ON plan_id = id';
const PLAN_ORDER = 'created_at, id';
// The plan of a group without access keeps its progress and options, since a later poll can restore the access.
const HAS_ACCESS = `id NOT IN (SELECT id FROM groups WHERE access <> 'member')`;

export function createPlanRepository({ database, clock }: RepositoryContext): PlanRepository {
  const getTimestamp = (): string => clock.getNow().toISOString();

  return {
    async listPlans() {
      const rows = await database.getAll<PlanRow & { day_count: number; read_day_count: number }>(
        `SELECT plans.*, count(*) AS day_count, count(read_at) AS read_day_count
         FROM plans JOIN plan_days ON plan_id = id
         GROUP BY id ORDER BY ${PLAN_ORDER}`,
      );
      return rows.map((row) => ({
        ...toPlanFields(row),
        dayCount: row.day_count,
        readDayCount: row.read_day_count,
      }));
    },

    async getPlan(planId) {
      const rows = await database.getAll<PlanRow & PlanDayRow>(
        `${SELECT_READINGS} WHERE id = ? ORDER BY day_index`,
        [planId],
      );
      return rows[0] ? { ...toPlanFields(rows[0]), days: rows.map(toPlanDay) } : null;
    },

    async getReading({ planId, dayIndex }) {
      const row = await database.getFirst<PlanRow & PlanDayRow>(
        `${SELECT_READINGS} WHERE id = ? AND day_index = ?`,
        [planId, dayIndex],
      );
      return row && toPlanReading(row);
    },

    async listReadingsOn(date) {
      const rows = await database.getAll<PlanRow & PlanDayRow>(
        `${SELECT_READINGS} WHERE date = ? AND ${HAS_ACCESS} ORDER BY ${PLAN_ORDER}, day_index`,
        [date],
      );
      return rows.map(toPlanReading);
    },

    async listNextReadings(date) {
      const rows = await database.getAll<PlanRow & PlanDayRow>(
        `${SELECT_READINGS}
         WHERE read_at IS NULL AND ${HAS_ACCESS} AND (
           date = :date
           OR (id, day_index) IN (
             SELECT plan_id, min(day_index) FROM plan_days WHERE read_at IS NULL GROUP BY plan_id
           )
         )
         ORDER BY date <> :date, ${PLAN_ORDER}, day_index`,
        { date },
      );
      return rows.map(toPlanReading);
    },

    setStartDate: (kind, startDate) =>
      database.runTransaction(async (transaction) => {
        const { changeCount } = await transaction.run('UPDATE plans SET start_date = ? WHERE id = ?', [
          startDate,
          kind,
        ]);
        if (changeCount > 0) {
          await transaction.run(
            `UPDATE plan_days SET date = date(?, day_index || ' days')
             WHERE plan_id = ?`,
            [startDate, kind],
          );
          return;
        }
        const days = buildPlanDays(kind, startDate);
        await savePlan(
          transaction,
          { id: kind, kind, title: BUNDLED_PLANS[kind].title, days },
          getTimestamp(),
        );
      }),

    setDayRead: (kind, dayIndex, isRead) =>
      database.runTransaction(async (transaction) => {
        const now = getTimestamp();
        await transaction.run(
          `UPDATE plan_days
           SET read_at = iif(:isRead, coalesce(read_at, :now), NULL), is_credited = 0
           WHERE plan_id = :kind AND day_index = :dayIndex`,
          { isRead: Number(isRead), now, kind, dayIndex },
        );
        await updateYearlyCredit(transaction, now);
      }),

    setCountsToYearly: (planId, countsToYearly) =>
      database.runTransaction(async (transaction) => {
        await transaction.run('UPDATE plans SET counts_to_yearly = ? WHERE id = ?', [
          Number(countsToYearly),
          planId,
        ]);
        await updateYearlyCredit(transaction, getTimestamp());
      }),

    deletePlan: (kind) =>
      database.runTransaction((transaction) => deletePlanKeepingCredit(transaction, kind)),
  };
}

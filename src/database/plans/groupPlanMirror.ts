import type { SqlExecutor } from '../../device/SqlDatabase';
import type { Timestamp } from '../../models/dates';
import { savePlan, type PlanContent } from './savePlan';
import { deletePlanKeepingCredit } from './yearlyCredit';

/** Mirrors a group into the plan tables. Each day's `readAt` is this member's own progress. */
export function saveGroupPlan(
  transaction: SqlExecutor,
  group: Omit<PlanContent, 'kind'>,
  now: Timestamp,
): Promise<void> {
  return savePlan(transaction, { ...group, kind: 'group' }, now);
}

export function deleteGroupPlan(transaction: SqlExecutor, groupId: string): Promise<void> {
  return deletePlanKeepingCredit(transaction, groupId);
}

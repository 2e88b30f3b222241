import { createPlanRepository, type PlanRepository } from '../src/database/plans/createPlanRepository';
import { saveGroupPlan } from '../src/database/plans/groupPlanMirror';
import { parseReferenceField } from '../src/domain/references/parseReferenceField';
import type { PlanDay } from '../src/models/Plan';
import { createTestContext, type TestContext } from './createTestContext';

export interface PlanFixture {
  context: TestContext;
  plans: PlanRepository;
  getDays(planId: string): Promise<PlanDay[]>;
  getReadIndexes(planId: string): Promise<number[]>;
  /** Mirrors a group with one day per key of `readStates`, which maps passages to whether they are read. */
  saveGroup(groupId: string, readStates: Record<string, boolean>): Promise<void>;
}

export async function createPlanFixture(): Promise<PlanFixture> {
  const context = await createTestContext();
  const plans = createPlanRepository(context);
  const getDays = async (planId: string): Promise<PlanDay[]> => (await plans.getPlan(planId))?.days ?? [];
  return {
    context,
    plans,
    getDays,
    getReadIndexes: async (planId) =>
      (await getDays(planId)).filter((day) => day.readAt).map((day) => day.index),
    saveGroup(groupId, readStates) {
      const now = context.clock.getNow().toISOString();
      const days = Object.entries(readStates).map(([passages, isRead]) => ({
        date: '2027-01-11',
        refs: parseReferenceField(passages),
        readAt: isRead ? now : null,
      }));
      return context.database.runTransaction((transaction) =>
        saveGroupPlan(transaction, { id: groupId, title: 'Tuesday group', days }, now),
      );
    },
  };
}

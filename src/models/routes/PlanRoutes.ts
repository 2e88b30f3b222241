import type { BundledPlanKind, PlanDayKey } from '../Plan';

export type PlanRoutes = {
  Plans: undefined;
  PlanDetail: { planId: string };
  PlanOptions: { kind: BundledPlanKind };
  PlanReading: PlanDayKey;
};

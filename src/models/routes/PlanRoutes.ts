export type PlanRoutes = {
  Plans: undefined;
  PlanDetail: { planId: string };
};

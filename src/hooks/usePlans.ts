import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createPlanRepository, type PlanRepository } from '../database/plans/createPlanRepository';
import { isBundledPlanId } from '../domain/plans/bundledPlans';
import type { CalendarDate } from '../models/dates';
import type { BundledPlanKind, Plan, PlanDayKey, PlanReading, PlanSummary } from '../models/Plan';
import { useGroupService } from './useGroupService';
import { useRepository } from './useRepository';

type PlanMutation<Variables> = UseMutationResult<void, Error, Variables>;

function usePlanQuery<Data>(
  key: unknown[],
  read: (plans: PlanRepository) => Promise<Data>,
): UseQueryResult<Data> {
  const plans = useRepository(createPlanRepository);
  return useQuery({ queryKey: ['plans', ...key], queryFn: () => read(plans), meta: { reads: ['plans'] } });
}

export function usePlanList(): UseQueryResult<PlanSummary[]> {
  return usePlanQuery(['list'], (plans) => plans.listPlans());
}

export function usePlan(planId: string): UseQueryResult<Plan | null> {
  return usePlanQuery(['detail', planId], (plans) => plans.getPlan(planId));
}

export function usePlanReading({ planId, dayIndex }: PlanDayKey): UseQueryResult<PlanReading | null> {
  return usePlanQuery(['reading', planId, dayIndex], (plans) => plans.getReading({ planId, dayIndex }));
}

export function usePlanReadingsOn(date: CalendarDate): UseQueryResult<PlanReading[]> {
  return usePlanQuery(['readingsOn', date], (plans) => plans.listReadingsOn(date));
}

export function useNextPlanReadings(date: CalendarDate): UseQueryResult<PlanReading[]> {
  return usePlanQuery(['nextReadings', date], (plans) => plans.listNextReadings(date));
}

/** Starts the plan, or moves its dates. */
export function useSetPlanStartDate(kind: BundledPlanKind): PlanMutation<CalendarDate> {
  const plans = useRepository(createPlanRepository);
  return useMutation({
    mutationFn: (startDate) => plans.setStartDate(kind, startDate),
    meta: { writes: ['plans'] },
  });
}

/** Idempotent, and without effect when the plan no longer exists. A group's day goes through the group queue. */
export function useSetPlanDayRead(): PlanMutation<PlanDayKey & { isRead: boolean }> {
  const plans = useRepository(createPlanRepository);
  const groupService = useGroupService();
  return useMutation({
    async mutationFn({ planId, dayIndex, isRead }) {
      if (isBundledPlanId(planId)) await plans.setDayRead(planId, dayIndex, isRead);
      else if (await plans.getReading({ planId, dayIndex })) {
        await groupService.setDayRead(planId, dayIndex, isRead);
      }
    },
    meta: { writes: ['plans', 'groups'] },
  });
}

export function useSetCountsToYearly(planId: string): PlanMutation<boolean> {
  const plans = useRepository(createPlanRepository);
  return useMutation({
    mutationFn: (countsToYearly) => plans.setCountsToYearly(planId, countsToYearly),
    meta: { writes: ['plans'] },
  });
}

export function useDeletePlan(): PlanMutation<BundledPlanKind> {
  const plans = useRepository(createPlanRepository);
  return useMutation({ mutationFn: plans.deletePlan, meta: { writes: ['plans', 'reminders'] } });
}

import type { ReactElement } from 'react';

import { usePlanList, useSetCountsToYearly } from '../../hooks/usePlans';
import { ListGroup } from '../ListGroup';
import { QueryView } from '../QueryView';
import { ReminderGroup } from '../reminders/ReminderGroup';
import { SwitchRow } from '../SwitchRow';

/** The options that every kind of plan has: its reminders, and counting toward the yearly plan. */
export function PlanOptionsCard({ planId }: { planId: string }): ReactElement {
  const setCountsToYearly = useSetCountsToYearly(planId);
  return (
    <QueryView query={usePlanList()} layout="inline">
      {(plans) => {
        const plan = plans.find(({ id }) => id === planId);
        if (!plan) return null;
        const hasYearlyPlan = plans.some(({ kind }) => kind === 'yearly');
        return (
          <>
            <ReminderGroup target={{ type: 'plan', id: planId }} />
            {plan.kind !== 'yearly' && (
              <ListGroup>
                <SwitchRow
                  icon="link"
                  title="Count toward Bible in a year"
                  subtitle={
                    hasYearlyPlan
                      ? 'A day there is marked once you’ve read all its chapters.'
                      : 'Takes effect when you start that plan.'
                  }
                  isOn={plan.countsToYearly}
                  onChange={(isOn) => setCountsToYearly.mutate(isOn)}
                />
              </ListGroup>
            )}
          </>
        );
      }}
    </QueryView>
  );
}

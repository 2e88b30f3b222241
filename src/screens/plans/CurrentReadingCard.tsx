import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { PlanProgressCard } from '../../components/plans/PlanProgressCard';
import { findDayGuide } from '../../domain/plans/bundledPlans';
import { formatPlanDay } from '../../domain/plans/formatPlanDay';
import { findCurrentDay } from '../../domain/plans/planSchedule';
import { formatReferences } from '../../domain/references/formatReferences';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalendarDate } from '../../models/dates';
import type { Plan } from '../../models/Plan';

export function CurrentReadingCard({
  plan,
  currentDate,
}: {
  plan: Plan;
  currentDate: CalendarDate;
}): ReactElement {
  const navigation = useAppNavigation();
  const progress = { dayCount: plan.days.length, readDayCount: plan.days.filter((day) => day.readAt).length };
  const day = findCurrentDay(plan.days, currentDate);

  if (!day) {
    return (
      <PlanProgressCard
        {...progress}
        label="Finished"
        title={plan.kind === 'yearly' ? 'You’ve read the whole Bible' : 'You’ve followed the whole story'}
        description="Well done. Any day can be opened again below."
      >
        <Button label="See the plans" variant="tonal" onPress={() => navigation.popTo('Plans')} />
      </PlanProgressCard>
    );
  }

  const planDay = { planId: plan.id, dayIndex: day.index };
  return (
    <PlanProgressCard
      {...progress}
      label={formatPlanDay(day, currentDate)}
      title={formatReferences(day.refs)}
      description={findDayGuide(planDay)?.introduction}
    >
      <ButtonRow
        buttons={[
          {
            label: 'Study',
            icon: 'clock',
            variant: 'tonal',
            onPress: () => navigation.navigate('StudySetup', { planDay, passages: day.refs }),
          },
          {
            label: day.readAt ? 'Read again' : 'Read now',
            icon: day.readAt ? 'check' : 'book-open',
            onPress: () => navigation.navigate('PlanReading', planDay),
          },
        ]}
      />
    </PlanProgressCard>
  );
}

import { useState, type ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { DayList } from '../../components/plans/DayList';
import { PlanDayRow } from '../../components/plans/PlanDayRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { findDayGuide } from '../../domain/plans/bundledPlans';
import { getUnreadDays } from '../../domain/plans/planSchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalendarDate } from '../../models/dates';
import type { Plan } from '../../models/Plan';
import { CurrentReadingCard } from './CurrentReadingCard';
import { useMarkDayRead } from './useMarkDayRead';

type DayFilter = 'unread' | 'all';

export function PlanDayList({ plan, currentDate }: { plan: Plan; currentDate: CalendarDate }): ReactElement {
  const navigation = useAppNavigation();
  const markDayRead = useMarkDayRead(plan.id);
  const unreadDays = getUnreadDays(plan.days, currentDate);
  const [filter, setFilter] = useState<DayFilter>(
    unreadDays.some((day) => day.date < currentDate) ? 'unread' : 'all',
  );
  const isFinished = plan.days.every((day) => day.readAt !== null);
  const days = filter === 'all' || isFinished ? plan.days : unreadDays;

  return (
    <DayList
      days={days}
      currentDay={days.find((day) => day.date === currentDate)}
      currentDate={currentDate}
      ListHeaderComponent={
        <Stack>
          <CurrentReadingCard plan={plan} currentDate={currentDate} />
          {isFinished ? (
            <SectionLabel>All days</SectionLabel>
          ) : (
            <SegmentedControl<DayFilter>
              label="Days to show"
              options={[
                {
                  value: 'unread',
                  label: unreadDays.length > 0 ? `Still to read (${unreadDays.length})` : 'Still to read',
                },
                { value: 'all', label: 'All days' },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <Notice
          icon="check-circle"
          title="You’re up to date"
          message="Nothing is waiting. Read ahead under All days if you like."
        />
      }
      renderItem={({ item: day }) => {
        const planDay = { planId: plan.id, dayIndex: day.index };
        return (
          <PlanDayRow
            day={day}
            currentDate={currentDate}
            subtitle={day.isCredited ? 'Read in another plan' : findDayGuide(planDay)?.title}
            isRead={day.readAt !== null}
            onPress={() => navigation.navigate('PlanReading', planDay)}
            onReadChange={(isRead) => markDayRead(day, isRead)}
          />
        );
      }}
    />
  );
}

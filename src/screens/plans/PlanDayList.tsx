import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';

import { FloatingButton } from '../../components/FloatingButton';
import { Notice } from '../../components/Notice';
import { PlanDayRow } from '../../components/plans/PlanDayRow';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { findDayGuide } from '../../domain/plans/bundledPlans';
import { getUnreadDays } from '../../domain/plans/planSchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalendarDate } from '../../models/dates';
import type { Plan, PlanDay } from '../../models/Plan';
import { CurrentReadingCard } from './CurrentReadingCard';
import { useMarkDayRead } from './useMarkDayRead';

type DayFilter = 'unread' | 'all';

export function PlanDayList({ plan, currentDate }: { plan: Plan; currentDate: CalendarDate }): ReactElement {
  const navigation = useAppNavigation();
  const markDayRead = useMarkDayRead(plan.id);
  const listRef = useRef<FlashListRef<PlanDay>>(null);
  const unreadDays = getUnreadDays(plan.days, currentDate);
  const [filter, setFilter] = useState<DayFilter>(
    unreadDays.some((day) => day.date < currentDate) ? 'unread' : 'all',
  );
  // Indexes, not items: the list reports them after a delay, by which time a marked row may be gone.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[] | null>(null);
  const isFinished = plan.days.every((day) => day.readAt !== null);
  const days = filter === 'all' || isFinished ? plan.days : unreadDays;
  const todayIndex = days.findIndex((day) => day.date === currentDate);
  const canJumpToToday = todayIndex >= 0 && visibleIndexes?.includes(todayIndex) === false;

  return (
    <>
      <ScreenList
        ref={listRef}
        data={days}
        keyExtractor={(day) => String(day.index)}
        hasFloatingButton
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIndexes(viewableItems.map(({ index }) => index))
        }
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
      {canJumpToToday && (
        <FloatingButton
          label="Today"
          accessibilityLabel="Jump to today"
          icon="calendar"
          onPress={() => void listRef.current?.scrollToIndex({ index: todayIndex, viewPosition: 0.5 })}
        />
      )}
    </>
  );
}

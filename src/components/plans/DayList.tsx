import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';

import type { CalendarDate } from '../../models/dates';
import type { PlanDay } from '../../models/Plan';
import { FloatingButton } from '../FloatingButton';
import { ScreenList } from '../ScreenList';

interface DayListProps<Day> extends Pick<
  FlashListProps<Day>,
  'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  days: readonly Day[];
  /** The item of `days` that a floating button scrolls to while its row is off screen. */
  currentDay: Day | undefined;
  currentDate: CalendarDate;
}

export function DayList<Day extends Pick<PlanDay, 'index' | 'date'>>({
  days,
  currentDay,
  currentDate,
  ...listProps
}: DayListProps<Day>): ReactElement {
  const listRef = useRef<FlashListRef<Day>>(null);
  // Indexes, not items: the list reports them after a delay, by which time a marked row may be gone.
  const [visibleRowIndexes, setVisibleRowIndexes] = useState<(number | null)[] | null>(null);
  const rowIndex = days.findIndex((day) => day === currentDay);
  const jumpLabel = currentDay && (currentDay.date === currentDate ? 'Today' : `Day ${currentDay.index + 1}`);

  return (
    <>
      <ScreenList
        {...listProps}
        ref={listRef}
        data={days}
        keyExtractor={(day) => String(day.index)}
        hasFloatingButton
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleRowIndexes(viewableItems.map(({ index }) => index))
        }
      />
      {jumpLabel !== undefined && visibleRowIndexes?.includes(rowIndex) === false && (
        <FloatingButton
          label={jumpLabel}
          accessibilityLabel={`Jump to ${jumpLabel.toLowerCase()}`}
          icon="calendar"
          onPress={() => void listRef.current?.scrollToIndex({ index: rowIndex, viewPosition: 0.5 })}
        />
      )}
    </>
  );
}

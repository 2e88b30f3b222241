import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { DateTimeSheet } from '../../components/modals/DateTimeSheet';
import { PlanDayRow } from '../../components/plans/PlanDayRow';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { parseCalendarDate, toCalendarDate } from '../../domain/dates/calendarDates';
import { formatRecentDate } from '../../domain/dates/formatDates';
import { moveDates } from '../../domain/groups/groupSchedules';
import { formatCount, joinCaption } from '../../domain/text/formatText';
import type { CalendarDate } from '../../models/dates';
import type { VerseRef } from '../../models/VerseRef';

interface PlanDateListProps {
  schedule: VerseRef[][];
  /** One for each item of `schedule`. */
  dates: CalendarDate[];
  currentDate: CalendarDate;
  onChange(dates: CalendarDate[]): void;
  /** The fields above the days. */
  children: ReactNode;
}

/** A plan's days, each of which opens a date picker. */
export function PlanDateList({
  schedule,
  dates,
  currentDate,
  onChange,
  children,
}: PlanDateListProps): ReactElement {
  const days = dates.map((date, index) => ({ index, date, refs: schedule[index] ?? [] }));
  const [openDay, setOpenDay] = useState<(typeof days)[number] | null>(null);
  const endLabel = `ends ${formatRecentDate(dates.at(-1) ?? currentDate, currentDate)}`;

  return (
    <>
      <ScreenList
        data={days}
        keyExtractor={(day) => String(day.index)}
        ListHeaderComponent={
          <Stack>
            {children}
            <Stack gap="xs">
              <SectionLabel>{joinCaption(formatCount(days.length, 'day'), endLabel)}</SectionLabel>
              <AppText variant="caption" color="textSecondary">
                Tap a day to move it and the days after it.
              </AppText>
            </Stack>
          </Stack>
        }
        renderItem={({ item: day }) => (
          <PlanDayRow day={day} currentDate={currentDate} onPress={() => setOpenDay(day)} />
        )}
      />
      {openDay && (
        <DateTimeSheet
          title={`Date of day ${openDay.index + 1}`}
          mode="date"
          initialValue={parseCalendarDate(openDay.date)}
          onConfirm={(value) => onChange(moveDates(dates, openDay.index, toCalendarDate(value)))}
          onClose={() => setOpenDay(null)}
        />
      )}
    </>
  );
}

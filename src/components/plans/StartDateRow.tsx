import { useState, type ReactElement } from 'react';

import { ListRow } from '../ListRow';
import { DateTimeSheet } from '../modals/DateTimeSheet';
import { parseCalendarDate, toCalendarDate } from '../../domain/dates/calendarDates';
import { formatRecentDate } from '../../domain/dates/formatDates';
import type { CalendarDate } from '../../models/dates';

interface StartDateRowProps {
  startDate: CalendarDate;
  currentDate: CalendarDate;
  onChange(startDate: CalendarDate): void;
}

export function StartDateRow({ startDate, currentDate, onChange }: StartDateRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar"
        title="Start date"
        subtitle={startDate === currentDate ? 'Today' : formatRecentDate(startDate, currentDate, 'long')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeSheet
          title="Start date"
          mode="date"
          initialValue={parseCalendarDate(startDate)}
          onConfirm={(value) => onChange(toCalendarDate(value))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

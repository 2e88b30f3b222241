import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { DateTimeSheet } from '../../components/modals/DateTimeSheet';
import { Sheet } from '../../components/modals/Sheet';
import { parseCalendarDate, toCalendarDate } from '../../domain/dates/calendarDates';
import { formatDate } from '../../domain/dates/formatDates';
import { addPeriods } from '../../domain/dates/calendarPeriods';
import { parseDateRange } from '../../domain/search/parseDateRange';
import type { CalendarDate, DateRange } from '../../models/dates';
import type { JournalFilters } from '../../models/JournalSearch';

const PRESETS = ['This week', 'Last week', 'Past 30 days', 'Last month', 'This year', 'Last year'];
const BOUND_LABELS = { startDate: 'From', endDate: 'To' };

interface DateFilterSheetProps {
  currentDate: CalendarDate;
  onSelect(filters: JournalFilters): void;
  onClose(): void;
}

/** Moves the other bound too when `date` would pass it. */
function setBound(range: DateRange, bound: keyof DateRange, date: CalendarDate): DateRange {
  const nextRange = { ...range, [bound]: date };
  return nextRange.startDate <= nextRange.endDate ? nextRange : { startDate: date, endDate: date };
}

export function DateFilterSheet({ currentDate, onSelect, onClose }: DateFilterSheetProps): ReactElement {
  const [range, setRange] = useState({
    startDate: addPeriods(currentDate, 'month', -3),
    endDate: currentDate,
  });
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  if (editedBound) {
    return (
      <DateTimeSheet
        title={BOUND_LABELS[editedBound]}
        mode="date"
        initialValue={parseCalendarDate(range[editedBound])}
        onConfirm={(date) => setRange(setBound(range, editedBound, toCalendarDate(date)))}
        onClose={() => setEditedBound(null)}
      />
    );
  }
  return (
    <Sheet title="Date" onClose={onClose}>
      <ChipRow isWrapping>
        {PRESETS.map((label) => {
          const dates = parseDateRange(label, currentDate);
          return dates && <Chip key={label} label={label} onPress={() => onSelect({ dates })} />;
        })}
      </ChipRow>
      <ListGroup label="Or choose the dates">
        {(['startDate', 'endDate'] as const).map((bound) => (
          <ListRow
            key={bound}
            icon="calendar"
            title={BOUND_LABELS[bound]}
            subtitle={formatDate(range[bound], 'medium')}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </ListGroup>
      <Button label="Show these dates" variant="tonal" onPress={() => onSelect({ dates: range })} />
    </Sheet>
  );
}

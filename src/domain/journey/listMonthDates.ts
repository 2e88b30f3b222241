import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { CalendarDate } from '../../models/dates';

export interface MonthDates {
  /** `Jan` */
  name: string;
  dates: CalendarDate[];
}

export function listMonthDates(year: number): MonthDates[] {
  return Array.from({ length: 12 }, (_, monthIndex) => {
    const firstDay = new Date(year, monthIndex, 1);
    const prefix = format(firstDay, 'yyyy-MM');
    return {
      name: format(firstDay, 'MMM'),
      dates: Array.from(
        { length: getDaysInMonth(firstDay) },
        (_, index) => `${prefix}-${String(index + 1).padStart(2, '0')}`,
      ),
    };
  });
}

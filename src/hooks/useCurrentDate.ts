import { useEffect, useState } from 'react';

import { addCalendarDays, parseCalendarDate, toCalendarDate } from '../domain/dates/calendarDates';
import type { CalendarDate } from '../models/dates';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

// Keeps a timer that fires early from reading the old date.
const MIDNIGHT_MARGIN_MS = 1000;

/** Today's local date, updated at midnight and on return to the foreground. Call it once a screen. */
export function useCurrentDate(): CalendarDate {
  const { clock } = useServices();
  const [observedAt, setObservedAt] = useState(() => clock.getNow());
  const currentDate = toCalendarDate(observedAt);

  useAppStateChange((appState) => {
    if (appState === 'active') setObservedAt(clock.getNow());
  });

  useEffect(() => {
    const midnight = parseCalendarDate(addCalendarDays(toCalendarDate(observedAt), 1));
    const delayMs = midnight.getTime() - observedAt.getTime() + MIDNIGHT_MARGIN_MS;
    const timer = setTimeout(() => setObservedAt(clock.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, observedAt]);

  return currentDate;
}

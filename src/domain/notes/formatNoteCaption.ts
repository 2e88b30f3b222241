import type { CalendarDate } from '../../models/dates';
import type { Note } from '../../models/Note';
import { formatRecentDate } from '../dates/formatDates';
import { joinCaption } from '../text/formatText';

/** `Pastor Okafor · Sun, Jan 3 · Hillside Chapel` */
export function formatNoteCaption(
  { speaker, date, church }: Pick<Note, 'speaker' | 'date'> & Partial<Pick<Note, 'church'>>,
  currentDate: CalendarDate,
): string {
  return joinCaption(speaker.trim(), formatRecentDate(date, currentDate, 'weekday'), church);
}

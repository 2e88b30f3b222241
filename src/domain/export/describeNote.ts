import type { Note } from '../../models/Note';
import { formatDate } from '../dates/formatDates';
import { joinCaption } from '../text/formatText';

/** Always has the year, since a shared note is read outside the journal. */
export function describeNote({ speaker, date, church }: Note): string {
  return joinCaption(speaker, formatDate(date, 'medium'), church);
}

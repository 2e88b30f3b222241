import type { Note } from '../../models/Note';
import { formatDate } from '../dates/formatDates';
import { joinCaption } from '../text/formatText';

export const LESSON_HEADING = 'What I’m taking away';

/** Always has the year, since a shared note is read outside the journal. */
export function describeNote({ speaker, date, church }: Note): string {
  return joinCaption(speaker, formatDate(date, 'medium'), church);
}

import { toCalendarDate } from '../../../domain/dates/calendarDates';
import { formatDate } from '../../../domain/dates/formatDates';
import { useLastBackupTime } from '../../../hooks/useBackup';

export function useLastBackupCaption(): string {
  const { data: lastBackupTime, isError } = useLastBackupTime();
  if (lastBackupTime === undefined) return isError ? 'Last backup unknown' : 'Checking…';
  if (lastBackupTime === null) return 'No backup yet';
  return `Last backup ${formatDate(toCalendarDate(lastBackupTime), 'medium')}`;
}

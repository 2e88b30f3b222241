import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { toCalendarDate } from '../../../domain/dates/calendarDates';
import { formatDate } from '../../../domain/dates/formatDates';
import { formatCount } from '../../../domain/text/formatText';
import type { BackupSummary } from '../../../models/Backup';

export function BackupSummaryGroup({ summary }: { summary: BackupSummary }): ReactElement {
  return (
    <ListGroup label={`Backup of ${formatDate(toCalendarDate(summary.createdAt), 'medium')}`}>
      <ListRow icon="edit-3" title={formatCount(summary.noteCount, 'note')} />
      <ListRow
        icon="heart"
        title={formatCount(summary.prayerCount, 'prayer')}
        subtitle="Any private ones are restored too"
      />
      {summary.highlightCount > 0 && (
        <ListRow icon="bookmark" title={formatCount(summary.highlightCount, 'highlight')} />
      )}
      {summary.reflectionCount > 0 && (
        <ListRow icon="feather" title={formatCount(summary.reflectionCount, 'reflection')} />
      )}
      {summary.planCount > 0 && (
        <ListRow icon="calendar" title={formatCount(summary.planCount, 'reading plan')} />
      )}
      {summary.groupCount > 0 && <ListRow icon="users" title={formatCount(summary.groupCount, 'group')} />}
    </ListGroup>
  );
}

import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { formatSchedule } from '../../domain/reminders/reminderSchedules';
import { joinCaption } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReminderList } from '../../hooks/useReminders';

export function WordOfDayRow(): ReactElement {
  const navigation = useAppNavigation();
  const schedules = useReminderList()
    .data?.filter(({ target }) => target.type === 'wordOfDay')
    .map((reminder) => formatSchedule(reminder));
  return (
    <ListRow
      icon="type"
      title="Word of the day"
      subtitle={schedules && (joinCaption(...schedules) || 'No reminder')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { NotificationPermissionNotice } from '../../components/reminders/NotificationPermissionNotice';
import { ReminderGroup } from '../../components/reminders/ReminderGroup';
import { ReminderSheet } from '../../components/reminders/ReminderSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { formatSchedule } from '../../domain/reminders/reminderSchedules';
import { useReminderList } from '../../hooks/useReminders';
import type { TitledReminder } from '../../models/Reminder';

const SECTIONS = [
  { type: 'prayer', label: 'Prayers', icon: 'heart', hint: 'Open a prayer to give it a reminder' },
  { type: 'plan', label: 'Reading plans', icon: 'calendar', hint: 'Open a plan to give it a reminder' },
] as const;

function ReminderSections({ reminders }: { reminders: TitledReminder[] }): ReactElement {
  const [editedReminder, setEditedReminder] = useState<TitledReminder | null>(null);
  return (
    <ScrollContent>
      {reminders.length > 0 && <NotificationPermissionNotice />}
      <ReminderGroup target={{ type: 'wordOfDay' }} label="Word of the day" hasPermissionNotice={false} />
      {SECTIONS.map(({ type, label, icon, hint }) => {
        const sectionReminders = reminders.filter((reminder) => reminder.target.type === type);
        return (
          <ListGroup key={type} label={label}>
            {sectionReminders.map((reminder) => (
              <ListRow
                key={reminder.id}
                icon={icon}
                title={reminder.title ?? label}
                subtitle={formatSchedule(reminder)}
                onPress={() => setEditedReminder(reminder)}
              />
            ))}
            {sectionReminders.length === 0 && (
              <ListRow icon={icon} tone="neutral" title="No reminders" subtitle={hint} />
            )}
          </ListGroup>
        );
      })}
      <AppText variant="caption" color="textSecondary">
        A reminder never names a private prayer, and is listed here only while private prayers are unlocked.
      </AppText>
      {editedReminder && (
        <ReminderSheet reminder={editedReminder} isNew={false} onClose={() => setEditedReminder(null)} />
      )}
    </ScrollContent>
  );
}

export function RemindersScreen(): ReactElement {
  const query = useReminderList();
  return (
    <Screen header={<ScreenHeader title="Reminders" />}>
      <QueryView query={query}>{(reminders) => <ReminderSections reminders={reminders} />}</QueryView>
    </Screen>
  );
}

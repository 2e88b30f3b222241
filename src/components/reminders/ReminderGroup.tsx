import { type ReactElement, useState } from 'react';

import { ALL_WEEKDAYS, formatSchedule } from '../../domain/reminders/reminderSchedules';
import { useReminderList } from '../../hooks/useReminders';
import { useServices } from '../../hooks/useServices';
import type { Reminder, ReminderTarget } from '../../models/Reminder';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { ReminderSheet } from './ReminderSheet';

const DEFAULT_SCHEDULE = { time: '07:00', weekdays: ALL_WEEKDAYS };

const INVITATIONS: Record<ReminderTarget['type'], string> = {
  prayer: 'A gentle nudge to pray',
  plan: 'A gentle nudge to read',
  wordOfDay: 'A Greek or Hebrew word each day',
};

function getTargetKey(target: ReminderTarget): string {
  return target.type === 'wordOfDay' ? target.type : `${target.type}/${target.id}`;
}

interface ReminderGroupProps {
  target: ReminderTarget;
  label?: string;
  /** False where the screen shows `NotificationPermissionNotice` itself. */
  hasPermissionNotice?: boolean;
}

/** A card with the reminders of one prayer, plan or Word of the day, and the sheet that edits them. */
export function ReminderGroup({
  target,
  label,
  hasPermissionNotice = true,
}: ReminderGroupProps): ReactElement {
  const { randomSource } = useServices();
  const query = useReminderList();
  const [editor, setEditor] = useState<{ reminder: Reminder; isNew: boolean } | null>(null);

  function addReminder(): void {
    setEditor({ reminder: { ...DEFAULT_SCHEDULE, id: randomSource.createId(), target }, isNew: true });
  }

  function renderReminders(allReminders: Reminder[]): ReactElement {
    const reminders = allReminders.filter(
      (reminder) => getTargetKey(reminder.target) === getTargetKey(target),
    );
    const hasReminder = reminders.length > 0;
    return (
      <>
        <ListGroup label={label}>
          {reminders.map((reminder) => (
            <ListRow
              key={reminder.id}
              icon="bell"
              title={formatSchedule(reminder)}
              subtitle="Reminder"
              onPress={() => setEditor({ reminder, isNew: false })}
            />
          ))}
          {hasReminder ? (
            <ListRow icon="plus" tone="neutral" title="Add another reminder" onPress={addReminder} />
          ) : (
            <ListRow
              icon="bell"
              title="Add a reminder"
              subtitle={INVITATIONS[target.type]}
              onPress={addReminder}
            />
          )}
        </ListGroup>
        {hasReminder && hasPermissionNotice && <NotificationPermissionNotice />}
      </>
    );
  }

  return (
    <>
      <QueryView query={query} layout="inline">
        {renderReminders}
      </QueryView>
      {editor && <ReminderSheet {...editor} onClose={() => setEditor(null)} />}
    </>
  );
}

import { type ReactElement, useState } from 'react';

import {
  formatTimeOfDay,
  formatWeekdays,
  toReferenceDate,
  toTimeOfDay,
} from '../../domain/reminders/reminderSchedules';
import { useRequestNotificationPermission } from '../../hooks/useNotificationPermission';
import { useDeleteReminder, useSaveReminder } from '../../hooks/useReminders';
import type { Reminder } from '../../models/Reminder';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { DateTimeSheet } from '../modals/DateTimeSheet';
import { Sheet } from '../modals/Sheet';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { WeekdayPicker } from './WeekdayPicker';

const LIMIT_MESSAGE =
  'Your phone can’t hold any more reminders. Choose a time that another reminder already uses, or remove one first.';

interface ReminderSheetProps {
  reminder: Reminder;
  isNew: boolean;
  onClose(): void;
}

export function ReminderSheet({ reminder, isNew, onClose }: ReminderSheetProps): ReactElement {
  const [time, setTime] = useState(reminder.time);
  const [weekdays, setWeekdays] = useState(reminder.weekdays);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const saveReminder = useSaveReminder();
  const deleteReminder = useDeleteReminder();
  const requestPermission = useRequestNotificationPermission();

  function saveSchedule(): void {
    saveReminder.mutate(
      { ...reminder, time, weekdays },
      {
        onSuccess: (result) => {
          if (result === 'limitExceeded') return;
          requestPermission.mutate();
          onClose();
        },
      },
    );
  }

  function removeReminder(): void {
    onClose();
    deleteReminder.mutate(reminder);
  }

  // Replaces the sheet: a screen reader cannot choose between two modal layers.
  if (isPickingTime) {
    return (
      <DateTimeSheet
        title="Remind me at"
        mode="time"
        initialValue={toReferenceDate(time)}
        onConfirm={(value) => setTime(toTimeOfDay(value))}
        onClose={() => setIsPickingTime(false)}
      />
    );
  }

  return (
    <Sheet title={isNew ? 'New reminder' : 'Edit reminder'} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="clock"
          title={formatTimeOfDay(time)}
          subtitle="Change the time"
          onPress={() => setIsPickingTime(true)}
        />
      </ListGroup>
      <Stack gap="xs">
        <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
        <AppText variant="caption" color="textSecondary" isCentered>
          {weekdays.length > 0 ? formatWeekdays(weekdays) : 'Choose at least one day'}
        </AppText>
      </Stack>
      {saveReminder.data === 'limitExceeded' && <Notice tone="error" message={LIMIT_MESSAGE} />}
      <Stack gap="xs">
        <Button
          label="Save reminder"
          isDisabled={weekdays.length === 0}
          isLoading={saveReminder.isPending}
          onPress={saveSchedule}
        />
        {!isNew && <Button label="Remove reminder" variant="quiet" onPress={removeReminder} />}
      </Stack>
    </Sheet>
  );
}

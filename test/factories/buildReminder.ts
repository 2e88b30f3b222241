import { randomUUID } from 'node:crypto';

import { ALL_WEEKDAYS } from '../../src/domain/reminders/reminderSchedules';
import type { TitledReminder } from '../../src/models/Reminder';

export function buildReminder(overrides: Partial<TitledReminder> = {}): TitledReminder {
  return {
    id: randomUUID(),
    target: { type: 'prayer', id: 'prayer-1' },
    time: '07:00',
    weekdays: ALL_WEEKDAYS,
    title: 'Mum’s recovery',
    ...overrides,
  };
}

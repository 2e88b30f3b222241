import { set } from 'date-fns/set';
import { SchedulableTriggerInputTypes, type SchedulableNotificationTriggerInput } from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationTrigger } from '../NotificationScheduler';
import { parseCalendarDate } from '../../domain/dates/calendarDates';

const { CALENDAR, DAILY, DATE, WEEKLY } = SchedulableTriggerInputTypes;

export function toExpoTrigger(
  trigger: NotificationTrigger,
  channelId: string,
): SchedulableNotificationTriggerInput {
  const { hour, minute } = trigger;
  if (trigger.type === 'daily') return { type: DAILY, hour, minute, channelId };
  // expo-notifications numbers Sunday as 1.
  if (trigger.type === 'weekly')
    return { type: WEEKLY, weekday: trigger.weekday + 1, hour, minute, channelId };

  const date = set(parseCalendarDate(trigger.date), { hours: hour, minutes: minute });
  if (Platform.OS !== 'ios') return { type: DATE, date, channelId };
  // A calendar trigger without a time zone follows the phone's; Android has no such trigger.
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour,
    minute,
  };
}

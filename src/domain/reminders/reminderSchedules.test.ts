import { ALL_WEEKDAYS, formatSchedule } from './reminderSchedules';

test.each([
  [ALL_WEEKDAYS, '07:00', 'Every day at 7:00 AM'],
  [[1, 2, 3, 4, 5], '12:30', 'Weekdays at 12:30 PM'],
  [[0, 6], '00:05', 'Weekends at 12:05 AM'],
  [[0], '02:30', 'Sundays at 2:30 AM'],
  [[1, 2, 3, 4], '06:45', 'Mon to Thu at 6:45 AM'],
  [[1, 3, 5], '21:00', 'Mon, Wed, Fri at 9:00 PM'],
])('formats weekdays %j at %s', (weekdays, time, expected) => {
  expect(formatSchedule({ weekdays, time })).toBe(expected);
});

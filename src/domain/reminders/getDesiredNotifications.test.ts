import fc from 'fast-check';

import { buildReminder } from '../../../test/factories/buildReminder';
import { switchTimeZone } from '../../../test/switchTimeZone';
import type { TitledReminder } from '../../models/Reminder';
import { getDesiredNotifications, getWordSlots } from './getDesiredNotifications';
import { canScheduleAll, mergeReminders } from './mergeReminders';
import { ALL_WEEKDAYS } from './reminderSchedules';

const MONDAY_MORNING = new Date('2027-01-11T09:00:00');
const WORD_REMINDER = buildReminder({ target: { type: 'wordOfDay' }, title: null });
const PRIVATE_REMINDER = buildReminder({ target: { type: 'prayer', id: 'private' }, title: null });
const PLAN_REMINDER = buildReminder({ target: { type: 'plan', id: 'yearly' }, title: 'Bible in a year' });

function getNotifications(
  reminders: TitledReminder[],
  { now = MONDAY_MORNING, isAppLockEnabled = false } = {},
): ReturnType<typeof getDesiredNotifications> {
  const wordsByDate = new Map(
    getWordSlots(reminders, now).map(({ date }) => [
      date,
      { strongId: `G${Number(date.slice(8))}`, language: 'Greek', translit: 'agápē', gloss: 'love' } as const,
    ]),
  );
  return getDesiredNotifications({ reminders, now, isAppLockEnabled, wordsByDate });
}

const arbitraryReminders = fc.array(
  fc
    .record({
      target: fc.constantFrom(WORD_REMINDER.target, PRIVATE_REMINDER.target, PLAN_REMINDER.target),
      time: fc.integer({ min: 10, max: 23 }).map((hour) => `${hour}:00`),
      weekdays: fc.oneof(fc.constant(ALL_WEEKDAYS), fc.subarray(ALL_WEEKDAYS, { minLength: 1 })),
    })
    .map(buildReminder),
  { maxLength: 30, size: 'max' },
);

test('merges daily reminders that share a time', () => {
  expect(getNotifications([buildReminder(), PLAN_REMINDER])).toMatchObject([
    { title: 'Time to read and pray', body: 'Mum’s recovery · Bible in a year', url: 'sheaf://today' },
  ]);
});

test('uses a weekly trigger per weekday', () => {
  expect(getNotifications([buildReminder({ weekdays: [0, 3] })]).map(({ trigger }) => trigger)).toEqual([
    { type: 'weekly', weekday: 0, hour: 7, minute: 0 },
    { type: 'weekly', weekday: 3, hour: 7, minute: 0 },
  ]);
});

test('a merged notification names only the reminders of its weekday', () => {
  const [sunday, monday] = getNotifications([PLAN_REMINDER, buildReminder({ weekdays: [0] })]);
  expect([sunday?.body, monday?.body]).toEqual(['Bible in a year · Mum’s recovery', 'Bible in a year']);
});

test('a private prayer does not change the text of a merged notification', () => {
  const reminders = ['A', 'B', 'C', 'D'].map((id) =>
    buildReminder({ target: { type: 'prayer', id }, title: id }),
  );
  expect(getNotifications([PRIVATE_REMINDER, ...reminders])).toMatchObject([
    { body: 'A · B · C and 1 more', url: 'sheaf://prayers' },
  ]);
});

test('the app lock withholds prayer titles but not plan titles', () => {
  expect(getNotifications([buildReminder(), PLAN_REMINDER], { isAppLockEnabled: true })).toMatchObject([
    { body: 'Bible in a year' },
  ]);
});

test('Word of the day fills the slots that repeating triggers leave', () => {
  const types = getNotifications([WORD_REMINDER, PLAN_REMINDER]).map(({ trigger }) => trigger.type);
  expect(types).toEqual(['daily', ...Array(63).fill('date')]);
});

test('Word of the day starts after now and carries the word of its date', () => {
  expect(getNotifications([WORD_REMINDER])[0]).toMatchObject({
    title: 'Word of the day: agápē',
    url: 'sheaf://word/G12',
    trigger: { date: '2027-01-12' },
  });
});

test('Word of the day follows its weekdays', () => {
  const slots = getWordSlots([{ ...WORD_REMINDER, time: '09:01', weekdays: [0, 1] }], MONDAY_MORNING);
  expect(slots.slice(0, 3).map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-17', '2027-01-18']);
});

describe.each(['America/New_York', 'Europe/London', 'Pacific/Auckland'])('in %s', (timeZone) => {
  switchTimeZone(timeZone);

  test('dated triggers keep their wall-clock time through a daylight saving change', () => {
    const notifications = getNotifications([WORD_REMINDER], { now: new Date('2027-03-01T09:00:00') });
    expect(new Set(notifications.map(({ trigger }) => `${trigger.hour}:${trigger.minute}`))).toEqual(
      new Set(['7:0']),
    );
    expect(notifications.at(-1)?.trigger).toMatchObject({ date: '2027-05-04' });
  });
});

test('every accepted reminder fires on each of its weekdays, within 64 uniquely identified requests', () => {
  fc.assert(
    fc.property(arbitraryReminders.filter(canScheduleAll), (reminders) => {
      const notifications = getNotifications(reminders);
      expect(notifications.length).toBeLessThanOrEqual(64);
      expect(new Set(notifications.map(({ id }) => id)).size).toBe(notifications.length);
      for (const { time, weekdays } of reminders.filter(({ target }) => target.type !== 'wordOfDay')) {
        for (const weekday of weekdays) {
          const matches = notifications.filter(
            ({ trigger }) =>
              `${trigger.hour}:00` === time &&
              (trigger.type === 'daily' || (trigger.type === 'weekly' && trigger.weekday === weekday)),
          );
          expect(matches).toHaveLength(1);
        }
      }
    }),
  );
});

test('removing a reminder never needs more slots', () => {
  fc.assert(
    fc.property(arbitraryReminders, (reminders) => {
      expect(mergeReminders(reminders.slice(1)).length).toBeLessThanOrEqual(mergeReminders(reminders).length);
    }),
  );
});

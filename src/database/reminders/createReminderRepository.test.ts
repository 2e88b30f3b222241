import { seedGroup } from '../../../test/backup/seedGroup';
import { createPrayerFixture, type PrayerFixture } from '../../../test/createPrayerFixture';
import { buildReminder } from '../../../test/factories/buildReminder';
import { createTestContext } from '../../../test/createTestContext';
import { createGroupRepository } from '../groups/createGroupRepository';
import { createReminderRepository } from './createReminderRepository';

async function createFixtureWithDailyReminders(reminderCount: number): Promise<PrayerFixture> {
  const fixture = await createPrayerFixture();
  await fixture.addPrayer('prayer-1');
  for (let index = 0; index < reminderCount; index++) {
    const time = `0${Math.floor(index / 10)}:0${index % 10}`;
    await fixture.reminders.saveReminder(buildReminder({ id: `reminder-${index}`, time }));
  }
  return fixture;
}

test('stores weekdays in ascending order without duplicates', async () => {
  const { prayers, reminders } = await createFixtureWithDailyReminders(0);
  await reminders.saveReminder(buildReminder({ weekdays: [5, 0, 5] }));
  expect(await prayers.listPrayers('active')).toMatchObject([
    { schedules: [{ time: '07:00', weekdays: [0, 5] }] },
  ]);
});

test.each([{ weekdays: [] }, { time: '24:00' }, { time: '7:00' }])('rejects %j', async (overrides) => {
  const { reminders } = await createFixtureWithDailyReminders(0);
  await expect(reminders.saveReminder(buildReminder(overrides))).rejects.toThrow('CHECK constraint');
});

test('refuses the 65th notification and writes nothing', async () => {
  const { reminders } = await createFixtureWithDailyReminders(64);
  expect(await reminders.saveReminder(buildReminder({ time: '20:00' }))).toBe('limitExceeded');
  expect(await reminders.listReminders()).toHaveLength(64);
});

test('accepts a reminder that shares a time at the limit', async () => {
  const { reminders } = await createFixtureWithDailyReminders(64);
  expect(await reminders.saveReminder(buildReminder({ time: '00:00' }))).toBe('saved');
});

test('accepts moving a reminder at the limit', async () => {
  const { reminders } = await createFixtureWithDailyReminders(64);
  expect(await reminders.saveReminder(buildReminder({ id: 'reminder-0', time: '20:00' }))).toBe('saved');
});

test.each([
  [57, 'saved'],
  [58, 'limitExceeded'],
])('with %d repeating notifications, saving Word of the day returns %s', async (reminderCount, expected) => {
  const { reminders } = await createFixtureWithDailyReminders(reminderCount);
  expect(await reminders.saveReminder(buildReminder({ target: { type: 'wordOfDay' } }))).toBe(expected);
});

test('titles a plan reminder with its plan', async () => {
  const { context, reminders } = await createFixtureWithDailyReminders(0);
  await context.database.run(
    `INSERT INTO plans (id, kind, title, start_date, created_at)
     VALUES ('yearly', 'yearly', 'Bible in a year', '2027-01-11', '')`,
  );
  await reminders.saveReminder(buildReminder({ target: { type: 'plan', id: 'yearly' } }));
  expect(await reminders.listReminders()).toMatchObject([{ title: 'Bible in a year' }]);
});

test.each([
  ['member', 1],
  ['removed', 0],
] as const)(
  "with group access '%s', schedules %i of that group's reminders",
  async (access, expectedCount) => {
    const context = await createTestContext();
    await seedGroup(context);
    const groups = createGroupRepository(context);
    const groupId = (await groups.listGroups())[0]!.id;
    const reminders = createReminderRepository(context);
    await reminders.saveReminder(buildReminder({ target: { type: 'plan', id: groupId } }));
    await groups.setAccess(groupId, access);
    expect(await reminders.listNotifiableReminders()).toHaveLength(expectedCount);
  },
);

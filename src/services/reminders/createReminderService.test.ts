import { createPrayerFixture, type PrayerFixture } from '../../../test/createPrayerFixture';
import { buildReminder } from '../../../test/factories/buildReminder';
import { FakeNotificationScheduler } from '../../../test/fakes/FakeNotificationScheduler';
import { createReminderService, type ReminderService } from './createReminderService';

const WORD = { strongId: 'G26', language: 'Greek', translit: 'agápē', gloss: 'love' } as const;

interface ServiceFixture extends PrayerFixture, ReminderService {
  scheduler: FakeNotificationScheduler;
  settings: { isAppLockEnabled: boolean };
}

/** A public prayer whose daily reminder is scheduled. */
async function createServiceFixture(): Promise<ServiceFixture> {
  const fixture = await createPrayerFixture();
  const scheduler = new FakeNotificationScheduler();
  scheduler.permission = 'granted';
  const settings = { isAppLockEnabled: false };
  const service = createReminderService({
    repository: fixture.reminders,
    scheduler,
    clock: fixture.context.clock,
    isAppLockEnabled: () => settings.isAppLockEnabled,
    getWordsByDate: async (dates) => new Map(dates.map((date) => [date, WORD])),
  });
  await fixture.addPrayer('prayer-1');
  await fixture.reminders.saveReminder(buildReminder());
  await service.reconcileNotifications();
  return { ...fixture, ...service, scheduler, settings };
}

test('schedules a public prayer with its title and link', async () => {
  const { scheduler } = await createServiceFixture();
  expect(scheduler.scheduled).toMatchObject([
    {
      body: 'Mum’s recovery',
      url: 'sheaf://prayer/prayer-1',
      trigger: { type: 'daily', hour: 7, minute: 0 },
    },
  ]);
});

test('schedules nothing again when nothing changed', async () => {
  const { scheduler, reconcileNotifications } = await createServiceFixture();
  scheduler.scheduleError = new Error('unexpected schedule call');
  await reconcileNotifications();
  expect(scheduler.scheduled).toHaveLength(1);
});

test('a prayer that became private gets generic text, even while unlocked', async () => {
  const { context, scheduler, addPrayer, reconcileNotifications } = await createServiceFixture();
  context.setPrivateUnlocked(true);
  await addPrayer('prayer-1', { isPrivate: true });
  await reconcileNotifications();
  expect(scheduler.scheduled).toMatchObject([{ title: 'Time to pray', body: 'Take a quiet moment.' }]);
});

test('a prayer that became private leaves the notification centre', async () => {
  const { scheduler, addPrayer, reconcileNotifications } = await createServiceFixture();
  scheduler.delivered = [...scheduler.scheduled];
  await addPrayer('prayer-1', { isPrivate: true });
  await reconcileNotifications();
  expect(scheduler.delivered).toEqual([]);
});

test('a scheduling failure leaves no private title pending', async () => {
  const { scheduler, addPrayer, reconcileNotifications } = await createServiceFixture();
  await addPrayer('prayer-1', { isPrivate: true });
  scheduler.scheduleError = new Error('scheduler unavailable');
  await expect(reconcileNotifications()).rejects.toThrow('scheduler unavailable');
  expect(scheduler.scheduled).toEqual([]);
});

test('turning the app lock on makes a public prayer generic', async () => {
  const { scheduler, settings, reconcileNotifications } = await createServiceFixture();
  settings.isAppLockEnabled = true;
  await reconcileNotifications();
  expect(scheduler.scheduled).toMatchObject([{ body: 'Take a quiet moment.' }]);
});

test.each<[string, (fixture: PrayerFixture) => Promise<void>]>([
  ['answering', ({ prayers }) => prayers.recordAnswer('prayer-1', { text: '', date: '2027-01-11' })],
  ['archiving', ({ prayers }) => prayers.archivePrayer('prayer-1')],
  ['deleting', ({ trash }) => trash.trashPrayer('prayer-1')],
])('%s a prayer cancels its notification', async (_name, endPrayer) => {
  const fixture = await createServiceFixture();
  await endPrayer(fixture);
  await fixture.reconcileNotifications();
  expect(fixture.scheduler.scheduled).toEqual([]);
});

test('schedules a saved reminder once the permission is granted', async () => {
  const { scheduler, reminders, reconcileNotifications } = await createServiceFixture();
  scheduler.permission = 'denied';
  await reminders.saveReminder(buildReminder({ time: '21:00' }));
  await reconcileNotifications();
  expect(scheduler.scheduled).toHaveLength(1);
  scheduler.permission = 'granted';
  await reconcileNotifications();
  expect(scheduler.scheduled).toHaveLength(2);
});

test('a new repeating reminder displaces the last dated notification', async () => {
  const { scheduler, reminders, reconcileNotifications } = await createServiceFixture();
  await reminders.saveReminder(buildReminder({ target: { type: 'wordOfDay' } }));
  await reconcileNotifications();
  await reminders.saveReminder(buildReminder({ time: '21:00' }));
  await Promise.all([reconcileNotifications(), reconcileNotifications()]);
  expect(scheduler.scheduled).toHaveLength(64);
  expect(scheduler.scheduled.filter(({ trigger }) => trigger.type === 'daily')).toHaveLength(2);
});

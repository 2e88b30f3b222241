import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildReminder } from '../../../test/factories/buildReminder';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pickDateTime } from '../../../test/pickDateTime';
import { pressControl } from '../../../test/pressControl';
import { renderScreen, setAppState } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import { createReminderRepository } from '../../database/reminders/createReminderRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';
import { getDailyContent } from '../../domain/daily/getDailyContent';
import { updateSettings } from '../../stores/settingsStore';

const ROUTE = { name: 'Reminders' } as const;

async function seedReminder(context: RepositoryContext, isPrivate = false) {
  await seedPrayer(context, { isPrivate });
  await createReminderRepository(context).saveReminder(buildReminder());
}

async function renderWithScheduledReminder() {
  const services = createTestServices();
  services.notificationScheduler.permission = 'granted';
  await renderScreen(ROUTE, { services, seed: seedReminder });
  await waitFor(() =>
    expect(services.notificationScheduler.scheduled).toMatchObject([{ body: 'Mum’s recovery' }]),
  );
  return services.notificationScheduler;
}

test('a first Word of the day reminder asks for the permission and schedules the next word', async () => {
  const { notificationScheduler } = (await renderScreen(ROUTE)).services;
  await pressControl(/^Add a reminder/);
  await pressControl('Save reminder');
  await waitFor(() => expect(notificationScheduler.scheduled).toHaveLength(64));
  expect(notificationScheduler.scheduled[0]).toMatchObject({
    url: `sheaf://word/${getDailyContent('2027-01-12').wordStrongId}`,
    trigger: { date: '2027-01-12', hour: 7 },
  });
});

test('changing the time and weekdays reschedules', async () => {
  const scheduler = await renderWithScheduledReminder();
  await pressControl('Mum’s recovery, Every day at 7:00 AM');
  await pressControl(/Change the time/);
  await pickDateTime(new Date(2027, 0, 11, 21, 30));
  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'])
    await pressControl(day, 'checkbox');
  await pressControl('Save reminder');
  await screen.findByText('Sundays at 9:30 PM');
  await waitFor(() =>
    expect(scheduler.scheduled).toMatchObject([
      { trigger: { type: 'weekly', weekday: 0, hour: 21, minute: 30 } },
    ]),
  );
});

test('removing a reminder cancels it, and Undo schedules it again', async () => {
  const scheduler = await renderWithScheduledReminder();
  await pressControl(/^Mum’s recovery/);
  await pressControl('Remove reminder');
  await waitFor(() => expect(scheduler.scheduled).toEqual([]));
  await pressControl('Undo');
  await waitFor(() => expect(scheduler.scheduled).toHaveLength(1));
});

test('turning the app lock on makes the notification generic', async () => {
  const scheduler = await renderWithScheduledReminder();
  await act(() => updateSettings({ appLock: true }));
  await waitFor(() => expect(scheduler.scheduled).toMatchObject([{ body: 'Take a quiet moment.' }]));
});

test('a denied permission shows how to turn it on, until it is granted in Settings', async () => {
  const services = createTestServices();
  services.notificationScheduler.permission = 'denied';
  await renderScreen(ROUTE, { services, seed: seedReminder });
  await screen.findByRole('button', { name: 'Open Settings' });
  await setAppState('background');
  services.notificationScheduler.permission = 'granted';
  await setAppState('active');
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  await waitFor(() => expect(services.notificationScheduler.scheduled).toHaveLength(1));
});

test('a reminder that cannot fit is refused with a message', async () => {
  await renderScreen(ROUTE, {
    seed: async (context) => {
      await seedPrayer(context);
      for (let hour = 10; hour < 20; hour++) {
        await createReminderRepository(context).saveReminder(
          buildReminder({ time: `${hour}:00`, weekdays: [0, 1, 2, 3, 4, 5] }),
        );
      }
    },
  });
  await pressControl(/^Add a reminder/);
  await pressControl('Save reminder');
  expect(await screen.findByText(/can’t hold any more reminders/)).toBeOnTheScreen();
});

test('a locked private prayer’s reminder is absent', async () => {
  await renderScreen(ROUTE, { seed: (context) => seedReminder(context, true) });
  expect(await screen.findAllByText('No reminders')).toHaveLength(2);
});

test.each(['Save reminder', 'Remove reminder'])(
  'a failure of %s is reported, and the reminder stays',
  async (action) => {
    const { context } = await renderScreen(ROUTE, { seed: seedReminder });
    await injectWriteFailure(context.database, 'reminders');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await pressControl(/^Mum’s recovery/);
    await pressControl('Saturday', 'checkbox');
    await pressControl(action);
    expect(await screen.findByText(/couldn’t be saved/, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(await createReminderRepository(context).listReminders()).toMatchObject([
      { weekdays: buildReminder().weekdays },
    ]);
  },
);

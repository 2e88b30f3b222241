import { screen } from '@testing-library/react-native';

import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import { createPrayerLogRepository } from '../../database/prayers/createPrayerLogRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';

test('a fresh install invites the first prayer', async () => {
  await renderScreen('Prayer');
  await pressControl('New prayer');
  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test('one tap logs today as prayed, and a second undoes it', async () => {
  await renderScreen('Prayer', { seed: seedPrayer });
  await pressControl('Pray: Mum’s recovery');
  expect(await screen.findByText('Prayed today')).toBeOnTheScreen();
  await pressControl('Prayed today: Mum’s recovery. Undo');
  expect(await screen.findByText('Added today')).toBeOnTheScreen();
});

test('a failed log is reported and not shown as prayed', async () => {
  const { context } = await renderScreen('Prayer', { seed: seedPrayer });
  await injectWriteFailure(context.database, 'prayer_logs');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await pressControl('Pray: Mum’s recovery');
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Prayed')).toBeNull();
});

test('an archived prayer stays reachable from an empty list, and can be reopened', async () => {
  await renderScreen('Prayer', {
    seed: async (context) => {
      await seedPrayer(context);
      await createPrayerRepository(context).archivePrayer('prayer-1');
    },
  });
  await pressControl('Archived prayers');
  await pressControl(/^Mum’s recovery, Archived/);
  await pressControl('Reopen');
  expect(await screen.findByRole('button', { name: 'I prayed today' })).toBeOnTheScreen();
});

test('praying through the list goes least recently prayed first and logs all but the skipped', async () => {
  const { context } = await renderScreen('Prayer', {
    seed: async (seedContext) => {
      for (const [title, day] of [
        ['Recent', '2027-01-10'],
        ['Stale', '2027-01-02'],
        ['Middle', '2027-01-05'],
      ] as const) {
        await seedPrayer(seedContext, { title }, title);
        await createPrayerLogRepository(seedContext).setPrayed(title, day, true);
      }
    },
  });
  await pressControl(/^Pray through your list/);
  for (const [title, action] of [
    ['Stale', 'Amen'],
    ['Middle', 'Skip'],
    ['Recent', 'Amen'],
  ] as const) {
    await screen.findByRole('heading', { name: title });
    await pressControl(action);
  }
  expect(await screen.findByText('You brought 2 prayers to God today.')).toBeOnTheScreen();
  expect((await createPrayerRepository(context).listPrayerQueue())[0]).toBe('Middle');
});

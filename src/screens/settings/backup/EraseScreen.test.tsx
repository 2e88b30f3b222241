import { screen, waitFor } from '@testing-library/react-native';

import { dumpJournal } from '../../../../test/backup/dumpJournal';
import { seedEveryTable } from '../../../../test/backup/seedEveryTable';
import { createTestServices } from '../../../../test/createTestServices';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderScreen';
import { settingsSchema } from '../../../models/Settings';
import { useSettingsStore } from '../../../stores/settingsStore';

test('erases the journal and everything that is stored outside it', async () => {
  const services = createTestServices();
  services.notificationScheduler.permission = 'granted';
  services.appBlocker.enableBlocking();
  await services.secureStorage.setItem('groupUserId', 'user-1');
  await renderScreen({ name: 'Erase' }, { services, seed: seedEveryTable, settings: { theme: 'dark' } });
  await waitFor(() => expect(services.notificationScheduler.scheduled).toHaveLength(1));

  await pressControl('Erase all data');
  await pressControl('Erase everything');
  await screen.findByText('Everything was erased from this phone.');

  expect(Object.values(await dumpJournal(services.journalDatabase)).flat()).toEqual([]);
  expect(useSettingsStore.getState()).toEqual(settingsSchema.parse({}));
  expect(services.secureStorage.items.size).toBe(0);
  expect(services.notificationScheduler.scheduled).toEqual([]);
  expect(services.appBlocker.selectedAppIds).toEqual([]);
});

test('keeps the journal when authentication fails', async () => {
  const { services } = await renderScreen({ name: 'Erase' }, { seed: seedEveryTable });
  services.authenticator.result = 'failed';
  await pressControl('Erase all data');
  await pressControl('Erase everything');
  expect(await screen.findByText(/couldn’t confirm that it’s you/)).toBeOnTheScreen();
  expect((await dumpJournal(services.journalDatabase)).notes).toHaveLength(3);
});

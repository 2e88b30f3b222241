import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { useSettingsStore } from '../../stores/settingsStore';

test('says that the file is the only backup, and that none exists yet', async () => {
  await renderScreen({ name: 'Settings' });
  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  expect(screen.getByText(/its only backup/)).toBeOnTheScreen();
});

test('changes the theme', async () => {
  await renderScreen({ name: 'Settings' });
  await pressControl(/^Appearance/);
  await pressControl('Sepia', 'radio');
  expect(
    await screen.findByLabelText('Appearance, Sepia', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('changes the Bible version', async () => {
  await renderScreen({ name: 'Settings' });
  await pressControl(/^Bible version/);
  await pressControl(/World English Bible/, 'radio');
  expect(await screen.findByRole('button', { name: 'Bible version, World English Bible' })).toBeOnTheScreen();
});

test('shows the version and the credits in About', async () => {
  await renderScreen({ name: 'Settings' }, { services: createTestServices({ appVersion: '2.3.4' }) });
  await pressControl(/^About/);
  expect(await screen.findByText(/Version 2\.3\.4/)).toBeOnTheScreen();
  expect(screen.getByText('Nave’s Topical Bible')).toBeOnTheScreen();
});

test('a paid tip is stored and thanked', async () => {
  await renderScreen({ name: 'Tip' });
  await pressControl('Leave a tip');
  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  expect(useSettingsStore.getState().tipDone).toBe(true);
});

test('a failed tip is reported and changes nothing', async () => {
  const { services } = await renderScreen({ name: 'Tip' });
  services.tipService.result = 'failed';
  await pressControl('Leave a tip');
  expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  expect(useSettingsStore.getState().tipDone).toBe(false);
});

test('a cancelled tip shows no failure and changes nothing', async () => {
  const { services } = await renderScreen({ name: 'Tip' });
  services.tipService.result = 'failed';
  await pressControl('Leave a tip');
  await screen.findByText(/didn’t go through/);
  services.tipService.result = 'cancelled';
  await pressControl('Leave a tip');
  await waitFor(() => {
    expect(screen.queryByText(/didn’t go through/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Leave a tip' })).toBeEnabled();
  });
  expect(useSettingsStore.getState().tipDone).toBe(false);
});

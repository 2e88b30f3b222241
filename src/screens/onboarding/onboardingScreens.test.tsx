import { act, screen } from '@testing-library/react-native';

import type { TestServices } from '../../../test/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { useSettingsStore } from '../../stores/settingsStore';

const findToday = () => screen.findByText('Lamentations 3:25 · KJV');

let services: TestServices;

beforeEach(async () => {
  ({ services } = await renderScreen('Today', { settings: { hasCompletedOnboarding: false } }));
  await pressControl('Get started');
});

it('states that a file is the only backup', async () => {
  expect(await screen.findByText('A backup file is the only backup')).toBeOnTheScreen();
});

it('opens Today without any system prompt when both steps are skipped', async () => {
  await pressControl('Not now');
  await pressControl('Maybe later');
  await findToday();
  expect(services.authenticator.promptMessages).toEqual([]);
  expect(services.notificationScheduler.permission).toBe('undetermined');
});

it('opens Today with the app lock and notifications on when both are accepted', async () => {
  await pressControl('Turn on app lock');
  await pressControl('Allow notifications');
  await findToday();
  expect(useSettingsStore.getState().appLock).toBe(true);
  expect(services.notificationScheduler.permission).toBe('granted');
});

it('opens Today when the notification permission is denied', async () => {
  services.notificationScheduler.permissionResponse = 'denied';
  await pressControl('Not now');
  await pressControl('Allow notifications');
  expect(await findToday()).toBeOnTheScreen();
});

it('leaves the app lock off on a phone without a passcode', async () => {
  services.authenticator.method = 'none';
  await pressControl('Turn on app lock');
  expect(await screen.findByText('This phone has no passcode')).toBeOnTheScreen();
  expect(useSettingsStore.getState().appLock).toBe(false);
});

it('can be completed after a group link opens above it', async () => {
  act(() => services.notificationScheduler.tapNotification('sheaf://join/ABC234'));
  await screen.findByRole('heading', { name: 'Groups' });
  await pressControl('Back');
  await pressControl('Not now');
  await pressControl('Maybe later');
  expect(await findToday()).toBeOnTheScreen();
});

it('returns from Restore to the welcome', async () => {
  await pressControl('Back');
  await pressControl('Restore from a backup');
  await screen.findByText('Bring your journal back');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

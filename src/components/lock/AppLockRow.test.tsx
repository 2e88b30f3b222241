import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { useSettingsStore } from '../../stores/settingsStore';

const ROUTE = { name: 'Settings' } as const;

async function switchAppLock(isOn: boolean) {
  fireEvent(await screen.findByLabelText('App lock'), 'valueChange', isOn);
}

test('turning the lock on authenticates once and leaves the app open', async () => {
  const { services } = await renderScreen(ROUTE);
  await switchAppLock(true);
  await waitFor(() => expect(useSettingsStore.getState().appLock).toBe(true));
  expect(services.authenticator.promptMessages).toEqual(['Turn on the app lock']);
  expect(screen.getByText('App lock')).toBeVisible();
});

test('the lock stays on when authentication fails', async () => {
  const { services } = await renderScreen(ROUTE, { settings: { appLock: true } });
  await screen.findByText('App lock');
  services.authenticator.result = 'failed';
  await switchAppLock(false);
  await screen.findByText(/couldn’t confirm that it’s you/);
  expect(useSettingsStore.getState().appLock).toBe(true);
});

test('without a passcode the lock stays off, and the row says why', async () => {
  const { services } = await renderScreen(ROUTE);
  services.authenticator.method = 'none';
  await switchAppLock(true);
  await screen.findByText('This phone has no passcode');
  expect(useSettingsStore.getState().appLock).toBe(false);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderScreen, setAppState } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import { APP_LOCK_TIMEOUT_MS } from '../../domain/lock/lockRules';

const LOCKED_OPTIONS = { settings: { appLock: true }, seed: seedPrayer };
const PROMPT_APP_STATE = Platform.OS === 'ios' ? 'inactive' : 'background';

function createRefusingServices() {
  const services = createTestServices();
  services.authenticator.result = 'cancelled';
  return services;
}

async function stayInBackground(services: TestServices, durationMs: number) {
  services.authenticator.result = 'cancelled';
  await setAppState('background');
  services.clock.advanceTime(durationMs);
  await setAppState('active');
}

async function unlockApp(services: TestServices) {
  await waitFor(() => expect(services.systemPromptTracker.isPromptOpen()).toBe(false));
  services.authenticator.result = 'ok';
  await waitFor(() => {
    const unlockButton = screen.queryByRole('button', { name: 'Unlock' });
    if (unlockButton) fireEvent.press(unlockButton);
    expect(screen.queryByText('Sheaf is locked')).toBeNull();
  });
}

test('a cold start mounts no content before the unlock', async () => {
  const { services } = await renderScreen('Prayer', {
    ...LOCKED_OPTIONS,
    services: createRefusingServices(),
  });
  await screen.findByText('Sheaf is locked');
  expect(screen.queryByText('Prayer', { includeHiddenElements: true })).toBeNull();
  await unlockApp(services);
  expect(await screen.findByText('Mum’s recovery')).toBeOnTheScreen();
});

test('unlocking the app leaves private prayers locked', async () => {
  await renderScreen('Prayer', LOCKED_OPTIONS);
  await pressControl('Private', 'radio');
  expect(await screen.findByText('Between you and God')).toBeOnTheScreen();
});

test('less than a minute in the background does not lock', async () => {
  const { services } = await renderScreen('Prayer', LOCKED_OPTIONS);
  await screen.findByText('Mum’s recovery');
  await stayInBackground(services, APP_LOCK_TIMEOUT_MS - 1);
  expect(screen.getByText('Mum’s recovery')).toBeVisible();
});

test('the lock hides an open sheet from sight and from screen readers', async () => {
  const { services } = await renderScreen(
    { name: 'PrayerDetail', params: { prayerId: 'prayer-1' } },
    LOCKED_OPTIONS,
  );
  await pressControl('More');
  await screen.findByText('Archive');
  await stayInBackground(services, APP_LOCK_TIMEOUT_MS);
  expect(screen.queryByText('Archive')).toBeNull();
  expect(screen.getByText('Archive', { includeHiddenElements: true })).not.toBeVisible();
});

test('an open editor is intact after the unlock', async () => {
  const { services } = await renderScreen({ name: 'PrayerEditor' }, LOCKED_OPTIONS);
  fireEvent.changeText(await screen.findByLabelText('Verse'), 'Psalm 4');
  await stayInBackground(services, APP_LOCK_TIMEOUT_MS);
  await screen.findByText('Sheaf is locked');
  await unlockApp(services);
  expect(screen.getByDisplayValue('Psalm 4')).toBeVisible();
});

test.each(['ok', 'cancelled'] as const)(
  'a slow prompt that ends with %s does not prompt again',
  async (result) => {
    const services = createRefusingServices();
    await renderScreen('Prayer', { ...LOCKED_OPTIONS, services });
    await waitFor(() => expect(services.authenticator.promptMessages).toHaveLength(1));
    let closePrompt = (): void => undefined;
    services.authenticator.onPrompt = () => new Promise((resolve) => (closePrompt = resolve));
    services.authenticator.result = result;
    await waitFor(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
      expect(services.systemPromptTracker.isPromptOpen()).toBe(true);
    });

    await setAppState(PROMPT_APP_STATE);
    services.clock.advanceTime(2 * APP_LOCK_TIMEOUT_MS);
    closePrompt();
    await setAppState('active');

    await screen.findByText(result === 'ok' ? 'Mum’s recovery' : 'Sheaf is locked');
    expect(services.authenticator.promptMessages).toHaveLength(2);
  },
);

test('two minutes in a file picker do not lock', async () => {
  const { services } = await renderScreen('Prayer', LOCKED_OPTIONS);
  await screen.findByText('Mum’s recovery');
  services.authenticator.result = 'cancelled';
  await services.systemPromptTracker.trackPrompt(async () => {
    await setAppState(PROMPT_APP_STATE);
    services.clock.advanceTime(2 * APP_LOCK_TIMEOUT_MS);
  });
  await setAppState('active');
  expect(screen.getByText('Mum’s recovery')).toBeVisible();
});

test('the app switcher shows no content while the app lock is on', async () => {
  const { services } = await renderScreen('Prayer', LOCKED_OPTIONS);
  await screen.findByText('Mum’s recovery');
  await setAppState('inactive');
  expect(screen.queryByText('Mum’s recovery')).toBeNull();
  expect(services.screenPrivacy.isContentHidden).toBe(true);
});

test('a notification tapped on a cold start opens its target after the unlock', async () => {
  const services = createRefusingServices();
  services.notificationScheduler.tapNotification('sheaf://prayer/prayer-1');
  await renderScreen('Notes', { ...LOCKED_OPTIONS, services });
  await unlockApp(services);
  expect(await screen.findByRole('heading', { name: 'Mum’s recovery' })).toBeOnTheScreen();
});

test('after the passcode is removed, the lock explains how to regain access', async () => {
  const services = createTestServices();
  services.authenticator.method = 'none';
  await renderScreen('Prayer', { ...LOCKED_OPTIONS, services });
  expect(await screen.findByText(/Nothing has been deleted/)).toBeOnTheScreen();
});

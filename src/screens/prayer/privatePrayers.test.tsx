import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { createTestServices } from '../../../test/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { cycleThroughBackground, findSecretTexts } from '../../../test/privacyChecks';
import { renderScreen, setAppState } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import type { RepositoryContext } from '../../database/RepositoryContext';

const PRAYER_PARAMS = { prayerId: 'secret' };

async function seedBothPrayers(context: RepositoryContext) {
  await seedPrayer(context);
  await seedPrayer(
    context,
    { title: 'Secret title', body: 'Secret body', themes: ['Secret theme'], isPrivate: true },
    'secret',
  );
}

async function turnOnPrivate() {
  const privateSwitch = await screen.findByLabelText('Private');
  await act(async () => fireEvent(privateSwitch, 'valueChange', true));
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Switch).at(-1)?.props.value).toBe(true));
}

async function unlockPrivateList() {
  await pressControl('Private', 'radio');
  await pressControl('Unlock');
  await screen.findByText('Secret title');
}

test('a locked private prayer is not counted in pray-through', async () => {
  await renderScreen({ name: 'PrayThrough' }, { seed: seedBothPrayers });
  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test.each(['PrayerDetail', 'PrayerEditor', 'PrayerAnswer'] as const)(
  '%s asks for the unlock first',
  async (name) => {
    await renderScreen({ name, params: PRAYER_PARAMS }, { seed: seedBothPrayers });
    await screen.findByText('This prayer is private');
    expect(findSecretTexts()).toEqual([]);
    await pressControl('Unlock');
    await waitFor(() =>
      expect(
        screen.queryByText('Secret title') ?? screen.queryByDisplayValue('Secret title'),
      ).toBeOnTheScreen(),
    );
  },
);

test('a tapped notification asks for the unlock first', async () => {
  const { services } = await renderScreen('Prayer', { seed: seedBothPrayers });
  act(() => services.notificationScheduler.tapNotification('sheaf://prayer/secret'));
  await screen.findByText('This prayer is private');
  expect(findSecretTexts()).toEqual([]);
});

test('a failed authentication leaves private prayers locked', async () => {
  const { services } = await renderScreen('Prayer', { seed: seedBothPrayers });
  services.authenticator.result = 'failed';
  await pressControl('Private', 'radio');
  await pressControl('Unlock');
  await screen.findByText(/couldn’t confirm that it’s you/);
  expect(findSecretTexts()).toEqual([]);
});

test('Lock now removes private prayers from the open screen and those beneath it', async () => {
  await renderScreen('Prayer', { seed: seedBothPrayers });
  await unlockPrivateList();
  await pressControl('Active', 'radio');
  await pressControl(/^Secret title, private/);
  await screen.findByText('Secret body');
  await pressControl('Lock now');
  await screen.findByText('This prayer is private');
  expect(findSecretTexts()).toEqual([]);
});

test('going to the background purges private prayers from a cached list that is not on screen', async () => {
  await renderScreen('Prayer', { seed: seedBothPrayers });
  await unlockPrivateList();
  await pressControl('Active', 'radio');
  await screen.findByText('Secret title');
  await pressControl('Answered', 'radio');
  await cycleThroughBackground();
  fireEvent.press(screen.getByRole('radio', { name: 'Active' }));
  expect(findSecretTexts()).toEqual([]);
  expect(await screen.findByText('Mum’s recovery')).toBeOnTheScreen();
});

test('the app switcher is blank from the unlock until the app returns locked', async () => {
  const { services } = await renderScreen('Prayer', { seed: seedBothPrayers });
  await unlockPrivateList();
  await setAppState('background');
  expect(services.screenPrivacy.isContentHidden).toBe(true);
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  await setAppState('active');
  expect(services.screenPrivacy.isContentHidden).toBe(false);
});

test('a private prayer being written is hidden by the lock and returns after the unlock', async () => {
  await renderScreen({ name: 'PrayerEditor' });
  await turnOnPrivate();
  await pressControl('Continue writing');
  fireEvent.changeText(screen.getByLabelText('Prayer'), 'Secret draft');
  await cycleThroughBackground();
  expect(findSecretTexts()).toEqual([]);
  await pressControl('Unlock');
  expect(await screen.findByDisplayValue('Secret draft')).toBeOnTheScreen();
});

test('an invalid verse is still in its field after the unlock', async () => {
  await renderScreen({ name: 'PrayerEditor', params: PRAYER_PARAMS }, { seed: seedBothPrayers });
  await pressControl('Unlock');
  fireEvent.changeText(await screen.findByLabelText('Verse'), 'Psalm 200');
  await cycleThroughBackground();
  await pressControl('Unlock');
  expect(await screen.findByDisplayValue('Psalm 200')).toBeOnTheScreen();
});

test('text that arrives during the system prompt is kept', async () => {
  const { services } = await renderScreen({ name: 'PrayerEditor' });
  services.authenticator.onPrompt = () =>
    fireEvent.changeText(screen.getByLabelText('Title'), 'Autocorrected');
  await turnOnPrivate();
  expect(screen.getByDisplayValue('Autocorrected')).toBeOnTheScreen();
});

test('turning Private on hides a saved prayer without Save', async () => {
  await renderScreen('Prayer', { seed: (context) => seedPrayer(context, { title: 'Secret title' }) });
  await pressControl(/^Secret title, /);
  await pressControl('Edit');
  await turnOnPrivate();
  await cycleThroughBackground();
  await waitFor(() => expect(findSecretTexts()).toEqual([]));
});

test.each(['PrayerEditor', 'PrayerAnswer'] as const)(
  'an open %s hides a prayer that another editor made private',
  async (name) => {
    const { services } = await renderScreen(
      { name, params: PRAYER_PARAMS },
      { seed: (context) => seedPrayer(context, { title: 'Secret title' }, 'secret') },
    );
    await waitFor(() => expect(findSecretTexts()).not.toEqual([]));
    act(() => services.notificationScheduler.tapNotification('sheaf://prayer/secret'));
    await pressControl('Edit');
    await turnOnPrivate();
    await pressControl('Save');
    await screen.findByText('Prayer saved');
    await cycleThroughBackground();
    await waitFor(() => expect(findSecretTexts()).toEqual([]));
  },
);

test('locking removes the Undo of a deleted private prayer', async () => {
  await renderScreen({ name: 'PrayerDetail', params: PRAYER_PARAMS }, { seed: seedBothPrayers });
  await pressControl('Unlock');
  await pressControl('More');
  await pressControl(/^Delete/);
  await screen.findByText('Prayer moved to the trash');
  await cycleThroughBackground();
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('without a passcode a prayer cannot be made private, and the editor says why', async () => {
  const { services } = await renderScreen({ name: 'PrayerEditor' });
  services.authenticator.method = 'none';
  fireEvent(await screen.findByLabelText('Private'), 'valueChange', true);
  expect(await screen.findByText('This phone has no passcode')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
});

test('after the passcode is removed, setting one again restores access', async () => {
  const services = createTestServices();
  services.authenticator.method = 'none';
  await renderScreen('Prayer', { services, seed: seedBothPrayers });
  await pressControl('Private', 'radio');
  await pressControl('Unlock');
  await screen.findByText(/Nothing has been deleted/);
  services.authenticator.method = 'passcode';
  await pressControl('Unlock');
  expect(await screen.findByText('Secret title')).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { createTestServices } from '../../../test/createTestServices';
import { pressControl } from '../../../test/pressControl';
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

/** Inspects the whole tree, so screens beneath the focused one and accessibility labels count too. */
function expectNoSecret() {
  const texts = screen.root
    .findAll((node) => typeof node.type === 'string')
    .flatMap(({ props }) => [props.children, props.value, props.accessibilityLabel].flat());
  expect(texts.filter((text) => typeof text === 'string' && text.includes('Secret'))).toEqual([]);
}

async function unlockPrivateList() {
  await pressControl('Private', 'radio');
  await pressControl('Unlock');
  await screen.findByText('Secret title');
}

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

test('a locked private prayer is absent from the list', async () => {
  await renderScreen('Prayer', { seed: seedBothPrayers });
  await screen.findByText('Mum’s recovery');
  expectNoSecret();
});

test('a locked private prayer is not counted in pray-through', async () => {
  await renderScreen({ name: 'PrayThrough' }, { seed: seedBothPrayers });
  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test.each(['PrayerDetail', 'PrayerEditor', 'PrayerAnswer'] as const)(
  '%s asks for the unlock first',
  async (name) => {
    await renderScreen({ name, params: PRAYER_PARAMS }, { seed: seedBothPrayers });
    await screen.findByText('This prayer is private');
    expectNoSecret();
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
  expectNoSecret();
});

test('a failed authentication leaves them locked', async () => {
  const { services } = await renderScreen('Prayer', { seed: seedBothPrayers });
  services.authenticator.result = 'failed';
  await pressControl('Private', 'radio');
  await pressControl('Unlock');
  await screen.findByText(/couldn’t confirm that it’s you/);
  expectNoSecret();
});

test('Lock now removes them from the open screen and those beneath it', async () => {
  await renderScreen('Prayer', { seed: seedBothPrayers });
  await unlockPrivateList();
  await pressControl('Active', 'radio');
  await pressControl(/^Secret title, private/);
  await screen.findByText('Secret body');
  await pressControl('Lock now');
  await screen.findByText('This prayer is private');
  expectNoSecret();
});

test('going to the background purges them from a cached list that is not on screen', async () => {
  await renderScreen('Prayer', { seed: seedBothPrayers });
  await unlockPrivateList();
  await pressControl('Active', 'radio');
  await screen.findByText('Secret title');
  await pressControl('Answered', 'radio');
  await leaveAndReturn();
  fireEvent.press(screen.getByRole('radio', { name: 'Active' }));
  expectNoSecret();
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
  fireEvent(await screen.findByLabelText('Private'), 'valueChange', true);
  await screen.findByText('Draft saved');
  fireEvent.changeText(screen.getByLabelText('Prayer'), 'Secret draft');
  await leaveAndReturn();
  expectNoSecret();
  await pressControl('Unlock');
  expect(await screen.findByDisplayValue('Secret draft')).toBeOnTheScreen();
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

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderScreen } from '../../test/renderScreen';
import { restartApp } from '../stores/launchStore';

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('sheaf://prayers');
});

test('opens the link that launched the app', async () => {
  await renderScreen('Notes');
  expect(await screen.findByRole('tab', { name: 'Prayer', selected: true })).toBeOnTheScreen();
});

test('does not open the launch link again after a restart', async () => {
  await renderScreen('Notes');
  await screen.findByRole('tab', { name: 'Prayer', selected: true });
  act(restartApp);
  expect(await screen.findByRole('tab', { selected: true })).toHaveAccessibleName('Today');
});

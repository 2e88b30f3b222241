import { fireEvent, render, screen } from '@testing-library/react-native';

import { createTestServices } from '../test/createTestServices';
import { renderScreen } from '../test/renderScreen';
import { App } from './App';

test.each(['Today', 'Notes', 'Bible', 'Prayer', 'Journey'])(
  'selects the %s tab when it is pressed',
  async (name) => {
    await renderScreen('Notes');
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  },
);

test('asks for an update when the journal has a newer schema', async () => {
  const services = createTestServices();
  await services.journalDatabase.execute('PRAGMA user_version = 9999');
  render(<App services={services} />);
  expect(await screen.findByText('Please update Sheaf')).toBeOnTheScreen();
});

test('starts on retry after the journal failed to open', async () => {
  const services = createTestServices();
  jest.spyOn(services.journalDatabase, 'getFirst').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App services={services} />);
  await screen.findByText('Your journal couldn’t be opened');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('button', { name: /Settings|Get started/ })).toBeOnTheScreen();
});

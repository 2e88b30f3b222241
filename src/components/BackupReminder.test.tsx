import { screen, waitFor } from '@testing-library/react-native';

import { saveTestNote } from '../../test/factories/saveTestNote';
import { FakeClock } from '../../test/fakes/FakeClock';
import { pressControl } from '../../test/pressControl';
import { renderScreen } from '../../test/renderScreen';

function renderNotesWithUnsavedChange(): Promise<unknown> {
  const clock = new FakeClock('2026-12-01T09:00');
  return renderScreen('Notes', {
    seed: (context) => saveTestNote({ ...context, clock }, { title: 'Advent' }),
  });
}

test('opens the backup form from Notes', async () => {
  await renderNotesWithUnsavedChange();
  await pressControl('Back up');
  expect(await screen.findByLabelText('Password again')).toBeOnTheScreen();
});

test('can be dismissed', async () => {
  await renderNotesWithUnsavedChange();
  await pressControl('Not now');
  await waitFor(() => expect(screen.queryByText(/only on this phone/)).not.toBeOnTheScreen());
  expect(screen.getByText('Advent')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { saveTestNote } from '../../../test/factories/saveTestNote';
import { pressControl } from '../../../test/pressControl';
import { renderScreen, setAppState } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import type { RepositoryContext } from '../../database/RepositoryContext';
import { createTrashRepository } from '../../database/trash/createTrashRepository';
import { dispatchLockEvent } from '../../stores/lockStore';

async function seedJournal(context: RepositoryContext) {
  const trash = createTrashRepository(context);
  await trash.trashItem({ kind: 'note', id: await saveTestNote(context, { title: 'Hope' }) });
  await seedPrayer(context, { title: 'Secret', isPrivate: true }, 'prayer');
  await trash.trashItem({ kind: 'prayer', id: 'prayer' });
}

beforeEach(() => renderScreen({ name: 'DeletedItems' }, { seed: seedJournal }));

test('leaves out a private prayer while locked', async () => {
  await screen.findByText('Note · 30 days left');
  expect(screen.queryByText('Secret')).toBeNull();
});

test('restores a note to the list', async () => {
  await pressControl('Restore Hope');
  await screen.findByText('The trash is empty');
  await pressControl('Back');
  expect(await screen.findByText('Hope')).toBeOnTheScreen();
});

test('empties the trash after a confirmation', async () => {
  await pressControl('Empty trash');
  await pressControl('Delete for good');
  expect(await screen.findByText('The trash is empty')).toBeOnTheScreen();
});

test('removes a private prayer from the open confirmation when it locks', async () => {
  await act(async () => dispatchLockEvent({ type: 'privateUnlocked' }));
  await screen.findByText('Secret');
  await pressControl('Empty trash');
  await screen.findByText('Delete 2 items for good?');
  await setAppState('background');
  await setAppState('active');
  expect(await screen.findByText('Delete 1 item for good?')).toBeOnTheScreen();
});

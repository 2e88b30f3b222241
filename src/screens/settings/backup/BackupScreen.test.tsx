import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BACKUP_PASSWORD } from '../../../../test/backup/backupPassword';
import { createTestPhone } from '../../../../test/backup/createTestPhone';
import { createTestServices } from '../../../../test/createTestServices';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderScreen';
import { seedPrayer } from '../../../../test/seedPrayer';

async function submitPasswords(
  action: 'Save' | 'Share',
  password = BACKUP_PASSWORD,
  repetition = password,
): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  fireEvent.changeText(screen.getByLabelText('Password again'), repetition);
  await pressControl(action);
}

test.each([
  ['a short password', 'short', 'short', 'Use at least 8 characters'],
  ['two different passwords', 'password one', 'password two', 'The two passwords don’t match'],
])('refuses %s', async (_title, password, repetition, expectedMessage) => {
  const { services } = await renderScreen({ name: 'Backup' });
  await submitPasswords('Save', password, repetition);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(services.fileService.savedFiles).toEqual([]);
});

test('shows the date in Settings after a save', async () => {
  await renderScreen({ name: 'Settings' });
  await pressControl(/^Back up/);
  await submitPasswords('Save');
  await pressControl('Done');
  expect(await screen.findByRole('button', { name: 'Back up, Last backup Jan 11, 2027' })).toBeOnTheScreen();
});

test('writes the settings and the group identity to the file', async () => {
  const { services } = await renderScreen({ name: 'Backup' }, { settings: { bibleVersion: 'WEB' } });
  await services.secureStorage.setItem('groupUserId', 'user-1');
  await submitPasswords('Save');
  await screen.findByText('Your backup is saved');
  const phone = await createTestPhone();
  const contents = await Promise.all(
    services.fileService.savedFiles.map(({ bytes }) => phone.openBackupFile(bytes)),
  );
  expect(contents).toMatchObject([{ settings: { bibleVersion: 'WEB' }, groupUserId: 'user-1' }]);
});

test('reports a failed write and keeps the password', async () => {
  const { services } = await renderScreen({ name: 'Backup' });
  services.fileService.error = new Error('No space left on device');
  await submitPasswords('Save');
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(BACKUP_PASSWORD);
});

test('records a shared backup that the user says was saved', async () => {
  const { services } = await renderScreen({ name: 'Backup' });
  await submitPasswords('Share');
  await pressControl('Yes, it’s saved');
  await screen.findByText('Your backup is saved');
  await renderScreen({ name: 'Settings' }, { services });
  expect(await screen.findByText('Last backup Jan 11, 2027')).toBeOnTheScreen();
});

test('does not record a shared backup that was not saved', async () => {
  const { services } = await renderScreen({ name: 'Backup' });
  await submitPasswords('Share');
  await pressControl('No, not yet');
  await renderScreen({ name: 'Settings' }, { services });
  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
});

test('removes the shared copy on the next launch', async () => {
  const { services } = await renderScreen({ name: 'Backup' });
  await submitPasswords('Share');
  await waitFor(() => expect(services.fileService.temporaryFileNames).toHaveLength(1));
  await renderScreen('Notes', { services });
  expect(services.fileService.temporaryFileNames).toEqual([]);
});

test('explains that private prayers need a passcode first', async () => {
  const services = createTestServices();
  services.authenticator.method = 'none';
  await renderScreen(
    { name: 'Backup' },
    { services, seed: (context) => seedPrayer(context, { isPrivate: true }) },
  );
  expect(await screen.findByText('This phone needs a passcode')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

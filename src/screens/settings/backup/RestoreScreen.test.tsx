import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BACKUP_PASSWORD } from '../../../../test/backup/backupPassword';
import { createTestPhone, ignoreProgress } from '../../../../test/backup/createTestPhone';
import { seedEveryTable } from '../../../../test/backup/seedEveryTable';
import { createTestServices, type TestServices } from '../../../../test/createTestServices';
import { injectWriteFailure } from '../../../../test/injectWriteFailure';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderScreen';
import { createBackupRepository } from '../../../database/backup/createBackupRepository';
import { useSettingsStore } from '../../../stores/settingsStore';

let file: Uint8Array<ArrayBuffer>;
let services: TestServices;

beforeAll(async () => {
  const source = await createTestPhone();
  await seedEveryTable(source);
  source.externalStateStore.state = { settings: { bibleVersion: 'WEB' }, groupUserId: 'restored-user' };
  file = await source.createBackupFile();
});

beforeEach(() => {
  services = createTestServices();
  services.fileService.fileToPick = { name: 'Sheaf.sheaf', content: file };
});

async function openBackup(password = BACKUP_PASSWORD): Promise<void> {
  await renderScreen({ name: 'Restore' }, { services });
  await pressControl('Choose a file');
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await pressControl('Open backup');
}

async function confirmRestore(): Promise<void> {
  await pressControl('Restore this backup');
  await pressControl('Replace and restore');
}

test.each([
  ['another kind of file', () => '{"title": "Sermon"}', /isn’t a Sheaf backup/],
  ['a truncated file', () => file.slice(0, -1), /cut short/],
  ['a newer format', () => file.slice().fill(2, 8, 9), /newer version/],
  ['too many iterations', () => file.slice().fill(255, 9, 13), /too long to unlock/],
  ['a size past the limit', () => file.slice().fill(255, 41, 45), /larger than 256 MB/],
])('explains %s before asking for a password', async (_title, getContent, expectedMessage) => {
  services.fileService.fileToPick = { name: 'file', content: getContent() };
  await renderScreen({ name: 'Restore' }, { services });
  await pressControl('Choose a file');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows "Wrong password"', async () => {
  await openBackup('not the password');
  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

test('shows what the file holds', async () => {
  await openBackup();
  expect(await screen.findByText('2 notes')).toBeOnTheScreen();
  expect(screen.getByText('2 prayers')).toBeOnTheScreen();
});

test('warns before restoring private prayers onto a phone without a passcode', async () => {
  services.authenticator.method = 'none';
  await openBackup();
  expect(await screen.findByText(/stay hidden until you set a passcode/)).toBeOnTheScreen();
});

test('applies the settings and the group identity', async () => {
  await openBackup();
  await confirmRestore();
  await screen.findByText('Your journal is restored.');
  expect(useSettingsStore.getState().bibleVersion).toBe('WEB');
  expect(services.secureStorage.items.get('groupUserId')).toBe('restored-user');
});

test('schedules the restored reminders', async () => {
  services.notificationScheduler.permission = 'granted';
  await openBackup();
  await confirmRestore();
  await waitFor(() =>
    expect(services.notificationScheduler.scheduled).toMatchObject([{ url: 'sheaf://prayer/active' }]),
  );
});

test('clears the group queue', async () => {
  const action = {
    id: 'queued-action',
    groupId: 'group',
    queuedAt: '2027-01-01T00:00:00.000Z',
    change: { type: 'leave' },
    failure: null,
  };
  await AsyncStorage.setItem('sheaf.groupQueue', JSON.stringify([action]));
  await openBackup();
  await confirmRestore();
  await screen.findByText('Your journal is restored.');
  expect(await AsyncStorage.getItem('sheaf.groupQueue')).toBe('[]');
});

test('reports a full disk and keeps the settings', async () => {
  await openBackup();
  await injectWriteFailure(services.journalDatabase, 'prayers');
  await confirmRestore();
  expect(await screen.findByText(/nothing has changed/)).toBeOnTheScreen();
  expect(useSettingsStore.getState().bibleVersion).toBe('KJV');
});

test('a launch completes a restore that was interrupted after its transaction', async () => {
  const replacement = {
    tables: {},
    settings: { theme: 'sepia', hasCompletedOnboarding: true },
    groupUserId: 'restored-user',
    createdAt: null,
  };
  await renderScreen('Notes', {
    services,
    seed: (context) => createBackupRepository(context).replaceJournal(replacement, ignoreProgress),
  });
  expect(useSettingsStore.getState().theme).toBe('sepia');
  expect(services.secureStorage.items.get('groupUserId')).toBe('restored-user');
});

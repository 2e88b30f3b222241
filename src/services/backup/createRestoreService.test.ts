import { BACKUP_PASSWORD } from '../../../test/backup/backupPassword';
import { createTestPhone, type TestPhone } from '../../../test/backup/createTestPhone';
import { dumpJournal } from '../../../test/backup/dumpJournal';
import { seedEveryTable } from '../../../test/backup/seedEveryTable';
import { buildStudyOptions } from '../../../test/factories/buildStudyOptions';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { webCrypto } from '../../../test/fakes/webCrypto';
import { createStudyRepository } from '../../database/study/createStudyRepository';
import { summarizeBackup } from '../../domain/backup/summarizeBackup';
import type { BackupContent } from '../../models/Backup';
import { encryptBackup } from './backupCipher';
import { encodeContent } from './backupCodec';

let source: TestPhone;
let file: Uint8Array<ArrayBuffer>;
let target: TestPhone;

beforeAll(async () => {
  source = await createTestPhone();
  await seedEveryTable(source);
  source.externalStateStore.state = { settings: { appLock: true, theme: 'sepia' }, groupUserId: 'user-1' };
  file = await source.createBackupFile();
});

beforeEach(async () => {
  target = await createTestPhone();
  await saveTestNote(target, { title: 'Replaced' });
});

async function modifyFile(modifyContent: (content: BackupContent) => unknown): Promise<typeof file> {
  const content = await source.openBackupFile(file);
  modifyContent(content);
  return encryptBackup(webCrypto, await encodeContent(content), BACKUP_PASSWORD);
}

function findIndexedTitles(word: string): Promise<unknown[]> {
  return target.database.getAll('SELECT title FROM search_words(?)', [word]);
}

test('the source journal has a row in every copied table', async () => {
  const tables = Object.entries(await dumpJournal(source.database));
  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
});

test('replaces every table with the backup’s rows', async () => {
  await target.restoreBackupFile(file);
  expect(await dumpJournal(target.database)).toEqual(await dumpJournal(source.database));
});

test('restores the settings and the group identity', async () => {
  await target.restoreBackupFile(file);
  expect(target.externalStateStore.state).toEqual({
    settings: { appLock: true, theme: 'sepia', hasCompletedOnboarding: true },
    groupUserId: 'user-1',
  });
});

test('turns the app lock off on a phone without a passcode', async () => {
  target.authenticator.method = 'none';
  await target.restoreBackupFile(file);
  expect(target.externalStateStore.isAppLockEnabled()).toBe(false);
});

test('takes the backup’s time as the last backup time', async () => {
  target.clock.setTime('2028-01-01T00:00');
  await target.restoreBackupFile(file);
  expect(await target.statusRepository.getLastBackupTime()).toBe(source.clock.getNow().toISOString());
});

test('rebuilds the search index', async () => {
  await target.restoreBackupFile(file);
  expect(await findIndexedTitles('perseverance')).toEqual([{ title: 'Peace with God' }]);
  expect(await findIndexedTitles('replaced')).toEqual([]);
});

test('abandons a session that was active in the backup', async () => {
  const study = createStudyRepository(target);
  const { id } = await study.startSession(buildStudyOptions());
  await target.restoreBackupFile(await target.createBackupFile());
  expect(await study.getSession(id)).toMatchObject({ state: 'abandoned' });
});

test('summarises what the file holds, without the trash', async () => {
  expect(summarizeBackup(await target.openBackupFile(file))).toMatchObject({
    noteCount: 2,
    prayerCount: 3,
    hasPrivatePrayers: true,
    highlightCount: 1,
    reflectionCount: 1,
    planCount: 1,
    groupCount: 1,
  });
});

test('rejects a wrong password and changes nothing', async () => {
  const expectedDump = await dumpJournal(target.database);
  const opening = target.openBackup({ fileName: 'backup.sheaf', bytes: file }, 'not the password');
  await expect(opening).rejects.toMatchObject({ reason: 'wrongPassword' });
  expect(await dumpJournal(target.database)).toEqual(expectedDump);
});

test.each<[string, (content: BackupContent) => unknown, string]>([
  ['a newer schema', (content) => (content.schemaVersion += 1), 'newerVersion'],
  ['a missing table', ({ tables }) => delete tables.prayers, 'damaged'],
  ['an unknown table', ({ tables }) => (tables.sqlite_schema = { columns: ['sql'], rows: [] }), 'damaged'],
  ['an unknown column', ({ tables }) => tables.notes?.columns.splice(0, 1, 'id") --'), 'damaged'],
])('rejects a backup with %s', async (_title, modifyContent, reason) => {
  await expect(target.openBackupFile(await modifyFile(modifyContent))).rejects.toMatchObject({ reason });
});

test('changes nothing when a row violates a constraint', async () => {
  const expectedDump = await dumpJournal(target.database);
  const invalidFile = await modifyFile(({ tables }) => tables.groups?.rows.pop());
  await expect(target.restoreBackupFile(invalidFile)).rejects.toThrow('FOREIGN KEY');
  expect(await dumpJournal(target.database)).toEqual(expectedDump);
});

test('erases every record, the settings and the identity', async () => {
  await target.restoreBackupFile(file);
  await target.eraseJournal();
  expect(Object.values(await dumpJournal(target.database)).flat()).toEqual([]);
  expect(target.externalStateStore.state).toEqual({ settings: {}, groupUserId: null });
});

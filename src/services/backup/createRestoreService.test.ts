import { BACKUP_PASSWORD } from '../../../test/backup/backupPassword';
import { createTestPhone, type TestPhone } from '../../../test/backup/createTestPhone';
import { dumpJournal } from '../../../test/backup/dumpJournal';
import { seedEveryTable } from '../../../test/backup/seedEveryTable';
import { buildStudyOptions } from '../../../test/factories/buildStudyOptions';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { webCrypto } from '../../../test/fakes/webCrypto';
import { getColumnFormat } from '../../database/backup/columnFormats';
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

test('summarises what the file holds, without the trash or a count of private prayers', async () => {
  expect(summarizeBackup(await target.openBackupFile(file))).toMatchObject({
    noteCount: 2,
    prayerCount: 2,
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

test.each([
  ['notes', 'date', '2027-02-30'],
  ['notes', 'themes', '["Hope"'],
  ['notes', 'passages', '[{"book":67,"chapter":1,"verseStart":1}]'],
  ['note_drafts', 'content', '{}'],
  ['note_strokes', 'points', '7'],
  ['prayers', 'created_at', 'yesterday'],
  ['prayer_logs', 'day', ''],
  ['reminders', 'weekdays', '[7]'],
  ['highlights', 'color', 'orange'],
  ['highlights', 'verse', 'three'],
])('refuses a backup whose %s.%s is %j, and changes nothing', async (tableName, column, value) => {
  const expectedDump = await dumpJournal(target.database);
  const invalidFile = await modifyFile(({ tables }) =>
    tables[tableName]?.rows[0]?.splice(tables[tableName].columns.indexOf(column), 1, value),
  );
  await expect(target.restoreBackupFile(invalidFile)).rejects.toMatchObject({ reason: 'damaged' });
  expect(await dumpJournal(target.database)).toEqual(expectedDump);
});

test('every column that holds a date or JSON has a format', async () => {
  const { tables } = await source.openBackupFile(file);
  const uncheckedColumns = Object.entries(tables).flatMap(([tableName, { columns, rows }]) =>
    columns
      .filter((_column, index) =>
        rows.some((row) => /^(\[[[{"\d]|\{"|\d{4}-\d\d-\d\d)/.test(String(row[index]))),
      )
      .filter((column) => !getColumnFormat(tableName, column))
      .map((column) => `${tableName}.${column}`),
  );
  expect(uncheckedColumns).toEqual([]);
});

test('restores a backup that predates a table and a column', async () => {
  const olderFile = await modifyFile((content) => {
    content.schemaVersion -= 1;
    delete content.tables.follow_ups;
  });
  await target.database.execute("ALTER TABLE series ADD COLUMN color TEXT NOT NULL DEFAULT 'teal'");
  await target.restoreBackupFile(olderFile);
  expect(await target.database.getAll('SELECT title, color FROM series')).toEqual([
    { title: 'Romans', color: 'teal' },
  ]);
});

test('refuses a row that violates a foreign key, and changes nothing', async () => {
  const expectedDump = await dumpJournal(target.database);
  const invalidFile = await modifyFile(({ tables }) => tables.groups?.rows.pop());
  await expect(target.restoreBackupFile(invalidFile)).rejects.toMatchObject({ reason: 'damaged' });
  expect(await dumpJournal(target.database)).toEqual(expectedDump);
});

test('erases every record, the settings and the identity', async () => {
  await target.restoreBackupFile(file);
  await target.eraseJournal();
  expect(Object.values(await dumpJournal(target.database)).flat()).toEqual([]);
  expect(target.externalStateStore.state).toEqual({ settings: {}, groupUserId: null });
});

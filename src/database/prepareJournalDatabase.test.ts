import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from '../../test/createTestDatabase';
import { NewerSchemaError, prepareJournalDatabase } from './prepareJournalDatabase';

const firstMigration = { name: 'first', sql: 'CREATE TABLE items (name TEXT)' };
const secondMigration = { name: 'second', sql: 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 7' };

let filePath: string;
beforeEach(() => {
  filePath = path.join(mkdtempSync(path.join(tmpdir(), 'sheaf-')), 'journal.db');
});
afterEach(() => rmSync(path.dirname(filePath), { recursive: true }));

test.each([
  ['journal_mode', 'wal'],
  ['foreign_keys', 1],
])('sets PRAGMA %s to %s', async (name, expectedValue) => {
  const database = createTestDatabase(filePath);
  await prepareJournalDatabase(database);
  expect(await database.getFirst(`PRAGMA ${name}`)).toEqual({ [name]: expectedValue });
});

test('applies only pending migrations and keeps existing rows', async () => {
  const database = createTestDatabase();
  await prepareJournalDatabase(database, [firstMigration]);
  await database.run("INSERT INTO items VALUES ('kept')");
  await prepareJournalDatabase(database, [firstMigration, secondMigration]);
  expect(await database.getAll('SELECT * FROM items')).toEqual([{ name: 'kept', size: 7 }]);
});

test('rolls back a failed migration so that it can run again', async () => {
  const database = createTestDatabase();
  const failingMigration = { name: 'second', sql: `${secondMigration.sql}; SELECT missing_function()` };
  await expect(prepareJournalDatabase(database, [firstMigration, failingMigration])).rejects.toThrow(
    'Migration 2 (second) failed',
  );
  await prepareJournalDatabase(database, [firstMigration, secondMigration]);
  expect(await database.getFirst('PRAGMA user_version')).toEqual({ user_version: 2 });
});

test('rejects a newer schema without changing the file', async () => {
  await createTestDatabase(filePath).execute('PRAGMA user_version = 2');
  const originalBytes = readFileSync(filePath);
  await expect(prepareJournalDatabase(createTestDatabase(filePath), [firstMigration])).rejects.toThrow(
    NewerSchemaError,
  );
  expect(readFileSync(filePath)).toEqual(originalBytes);
});

test('rejects a corrupt file without changing it', async () => {
  const corruptContent = 'not a database'.repeat(100);
  writeFileSync(filePath, corruptContent);
  await expect(prepareJournalDatabase(createTestDatabase(filePath))).rejects.toThrow('not a database');
  expect(readFileSync(filePath, 'utf8')).toBe(corruptContent);
});

import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestPhone, ignoreProgress, type TestPhone } from '../../../test/backup/createTestPhone';
import { dumpJournal } from '../../../test/backup/dumpJournal';
import { seedEveryTable } from '../../../test/backup/seedEveryTable';
import { createTestDatabase, openTestConnection } from '../../../test/createTestDatabase';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { createSqlDatabase } from '../../device/createSqlDatabase';
import type { BackupContent, ExternalState } from '../../models/Backup';

let temporaryDirectory: string;
let journalDirectory: string;
let beforeStatement: () => void;
let phone: TestPhone;
let content: BackupContent;
let outcomeNames: Map<string, string>;

async function serializeState({ database, externalStateStore }: TestPhone): Promise<string> {
  return JSON.stringify([await dumpJournal(database), externalStateStore.state]);
}

/** Completes a pending restore as a launch does, and names the resulting state. */
async function getOutcomeAfterLaunch(launchedPhone: TestPhone): Promise<string> {
  await launchedPhone.applyPendingState();
  return outcomeNames.get(await serializeState(launchedPhone)) ?? 'mixed';
}

function createObservedPhone(): Promise<TestPhone> {
  const database = createSqlDatabase(async () => {
    const connection = await openTestConnection(path.join(journalDirectory, 'journal.db'));
    const observe = async <Result>(runStatement: () => Promise<Result>): Promise<Result> => {
      beforeStatement();
      return runStatement();
    };
    return {
      execute: (sql) => observe(() => connection.execute(sql)),
      run: (sql, params) => observe(() => connection.run(sql, params)),
      getAll: (sql, params) => observe(() => connection.getAll(sql, params)),
    };
  });
  return createTestPhone(database);
}

beforeEach(async () => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-restore-'));
  journalDirectory = path.join(temporaryDirectory, 'journal');
  mkdirSync(journalDirectory);
  beforeStatement = () => undefined;
  phone = await createObservedPhone();
  await saveTestNote(phone, { title: 'Zebulun' });

  const source = await createTestPhone();
  await seedEveryTable(source);
  source.externalStateStore.state = {
    settings: { appLock: true, hasCompletedOnboarding: true },
    groupUserId: 'user-1',
  };
  content = await source.openBackupFile(await source.createBackupFile());
  outcomeNames = new Map([
    [await serializeState(phone), 'old'],
    [await serializeState(source), 'restored'],
  ]);
});

afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

test('process termination before any statement leaves the data wholly old or wholly restored', async () => {
  const crashImages: { directory: string; state: ExternalState }[] = [];
  beforeStatement = () => {
    const directory = path.join(temporaryDirectory, String(crashImages.length));
    cpSync(journalDirectory, directory, { recursive: true });
    crashImages.push({ directory, state: phone.externalStateStore.state });
  };
  await phone.restoreBackup(content, ignoreProgress);

  const outcomes = new Set<string>();
  for (const { directory, state } of crashImages) {
    const launchedPhone = await createTestPhone(createTestDatabase(path.join(directory, 'journal.db')));
    launchedPhone.externalStateStore.state = state;
    outcomes.add(await getOutcomeAfterLaunch(launchedPhone));
  }
  expect([...outcomes]).toEqual(['old', 'restored']);
});

test('a failure of any statement up to the commit leaves the data wholly old', async () => {
  let outcome = 'old';
  let failure: unknown;
  for (let failingIndex = 0; outcome === 'old'; failingIndex++) {
    let statementIndex = 0;
    beforeStatement = () => {
      if (statementIndex++ === failingIndex) throw new Error('database or disk is full');
    };
    failure = await phone.restoreBackup(content, ignoreProgress).catch((error: unknown) => error);
    expect(failure).toBeInstanceOf(Error);
    outcome = await getOutcomeAfterLaunch(phone);
  }
  expect({ outcome, failure }).toMatchObject({
    outcome: 'restored',
    failure: { reason: 'externalStatePending' },
  });
});

test('a failure to apply the settings is completed by the next launch', async () => {
  phone.externalStateStore.writeError = new Error('No space left on device');
  await expect(phone.restoreBackup(content, ignoreProgress)).rejects.toMatchObject({
    reason: 'externalStatePending',
  });
  phone.externalStateStore.writeError = null;
  expect(await getOutcomeAfterLaunch(phone)).toBe('restored');
});

test('a later launch does not apply a completed restore again', async () => {
  await phone.restoreBackup(content, ignoreProgress);
  phone.externalStateStore.state = { settings: { theme: 'dark' }, groupUserId: null };
  await phone.applyPendingState();
  expect(phone.externalStateStore.state.settings).toEqual({ theme: 'dark' });
});

test('an erase leaves none of the journal’s text in the database files', async () => {
  const readFiles = (): string =>
    readdirSync(journalDirectory)
      .map((name) => readFileSync(path.join(journalDirectory, name), 'latin1'))
      .join('');
  expect(/ebulun/.test(readFiles())).toBe(true);
  await phone.eraseJournal();
  expect(/ebulun/.test(readFiles())).toBe(false);
});

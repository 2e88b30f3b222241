import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestPhone, type TestPhone } from '../../../test/backup/createTestPhone';
import { dumpJournal } from '../../../test/backup/dumpJournal';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { createNoteListRepository } from '../../database/notes/createNoteListRepository';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures');

let temporaryDirectory: string;
let upgradedPhone: TestPhone;

beforeEach(async () => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-fixture-'));
  const journalPath = path.join(temporaryDirectory, 'journal.db');
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'journal-v1.db'), journalPath);
  upgradedPhone = await createTestPhone(createTestDatabase(journalPath));
});

afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

test('lists the notes and the draft of the version 1 journal', async () => {
  const { notes } = await createNoteListRepository(upgradedPhone).listNotes(null);
  expect(notes.map((note) => note.title).sort()).toEqual(['Alive to God', 'Peace with God', 'Unfinished']);
});

test('restores the version 1 backup to the rows of the migrated version 1 journal', async () => {
  const phone = await createTestPhone();
  await phone.restoreBackupFile(
    new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, 'backup-v1.sheaf'))),
  );
  expect(await dumpJournal(phone.database)).toEqual(await dumpJournal(upgradedPhone.database));
});

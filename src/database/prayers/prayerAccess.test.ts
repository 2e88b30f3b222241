import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { type PrayerSources, PUBLIC_PRAYER_SOURCES, readAccessiblePrayers } from './prayerAccess';

const SOURCE_DIRECTORY = path.join(__dirname, '..', '..');

const ALLOWED_PATH_PREFIXES = [
  'database/migrations/',
  'database/prayers/',
  // Backup, restore and erase handle every row, after their own authentication.
  'database/backup/',
  // Counts the rows of a decrypted backup file, and has no access to the journal.
  'domain/backup/summarizeBackup.ts',
];

const TABLE_REFERENCE =
  /\b(?:FROM|JOIN|INTO|UPDATE)\s+(?:\w+(?:\s+AS\s+\w+)?\s*,\s*)*"?prayers\b|\bprayer_(?:logs|refs|themes|drafts|answer_drafts)\b/;

const LIVE_SOURCE_NAMES = ['prayers', 'logs', 'refs', 'themes', 'drafts'] as const;

async function createPrivateJournal(): Promise<TestContext> {
  const context = await createTestContext();
  await context.database.execute(`
    INSERT INTO prayers VALUES
      ('live', 'Secret', NULL, '[]', 1, 'active', '2027-01-11', NULL, '', '', '', NULL, '', ''),
      ('trashed', 'Secret', NULL, '[]', 1, 'active', '2027-01-11', NULL, '', '', '', '2027', '', '');
    INSERT INTO prayer_logs SELECT id, date FROM prayers;
    INSERT INTO prayer_refs SELECT id, 19, 23, 1, 1, 'passage' FROM prayers;
    INSERT INTO prayer_themes SELECT id, 'hope', 'Hope' FROM prayers;
    INSERT INTO prayer_drafts VALUES ('live', 1, '', '{}');
  `);
  return context;
}

function selectRows(context: TestContext, sourceName: keyof PrayerSources): Promise<unknown[]> {
  return readAccessiblePrayers(context, (sources) =>
    context.database.getAll(`SELECT * FROM ${sources[sourceName]}`),
  );
}

describe.each([...LIVE_SOURCE_NAMES, 'trash'] as const)('source %s', (sourceName) => {
  test('has no private row while locked', async () => {
    expect(await selectRows(await createPrivateJournal(), sourceName)).toEqual([]);
  });

  test('has the private row while unlocked', async () => {
    const context = await createPrivateJournal();
    context.setPrivateUnlocked(true);
    expect(await selectRows(context, sourceName)).toHaveLength(1);
  });

  test('has no private row in its public form while unlocked', async () => {
    const context = await createPrivateJournal();
    context.setPrivateUnlocked(true);
    expect(await context.database.getAll(`SELECT * FROM ${PUBLIC_PRAYER_SOURCES[sourceName]}`)).toEqual([]);
  });
});

test('discards private rows when the lock engages while the query is in flight', async () => {
  const context = await createPrivateJournal();
  context.setPrivateUnlocked(true);
  const pendingRows = selectRows(context, 'prayers');
  context.setPrivateUnlocked(false);
  expect(await pendingRows).toEqual([]);
});

test('no source file outside the allow-list names a prayer table', () => {
  const offendingPaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((filePath) => filePath.split(path.sep).join('/'))
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .filter((filePath) => !ALLOWED_PATH_PREFIXES.some((prefix) => filePath.startsWith(prefix)))
    .filter((filePath) => TABLE_REFERENCE.test(readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8')));
  expect(offendingPaths).toEqual([]);
});

test.each(['SELECT * FROM prayers', 'FROM notes AS note, prayers', 'JOIN\n  prayers', 'prayer_themes'])(
  'the allow-list check detects %j',
  (sql) => {
    expect(sql).toMatch(TABLE_REFERENCE);
  },
);

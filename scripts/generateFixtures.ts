// Writes a backup and a journal with every kind of record. Run with `npx tsx scripts/generateFixtures.ts v2`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { settingsSchema } from '../src/models/Settings';
import { createTestPhone } from '../test/backup/createTestPhone';
import { seedEveryTable } from '../test/backup/seedEveryTable';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'test', 'fixtures');

async function generateFixtures(version = ''): Promise<void> {
  if (!/^v\d+$/.test(version)) throw new Error(`Invalid version "${version}": expected a name such as v2`);
  const phone = await createTestPhone();
  await seedEveryTable(phone);
  phone.externalStateStore.state = {
    settings: settingsSchema.parse({
      bibleVersion: 'WEB',
      groupDisplayName: 'Miriam',
      hasCompletedOnboarding: true,
    }),
    groupUserId: phone.createId(),
  };
  // Both writes refuse an existing file: a released fixture must never change.
  writeFileSync(path.join(OUTPUT_DIRECTORY, `backup-${version}.sheaf`), await phone.createBackupFile(), {
    flag: 'wx',
  });
  await phone.database.run('VACUUM INTO ?', [path.join(OUTPUT_DIRECTORY, `journal-${version}.db`)]);
}

void generateFixtures(process.argv[2]);

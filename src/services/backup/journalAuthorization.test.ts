import { BACKUP_PASSWORD } from '../../../test/backup/backupPassword';
import { createTestPhone, ignoreProgress, type TestPhone } from '../../../test/backup/createTestPhone';
import { dumpJournal } from '../../../test/backup/dumpJournal';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';
import { createPrayerDraftRepository } from '../../database/prayers/createPrayerDraftRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';
import { createPrayerTrashRepository } from '../../database/prayers/createPrayerTrashRepository';

type PhoneOperation = (phone: TestPhone) => Promise<unknown>;

const PRIVATE_CONTENT = buildPrayerContent({ isPrivate: true });
const EMPTY_BACKUP = {
  schemaVersion: 1,
  appVersion: '1.0.0',
  createdAt: '2027-01-01T00:00:00.000Z',
  settings: {},
  groupUserId: null,
  tables: {},
};

const savePrivatePrayer: PhoneOperation = (phone) =>
  createPrayerRepository(phone).savePrayer('id', PRIVATE_CONTENT);

test.each<[string, PhoneOperation]>([
  ['the app lock', async (phone) => (phone.externalStateStore.state.settings.appLock = true)],
  ['a private prayer', savePrivatePrayer],
  ['a private draft', (phone) => createPrayerDraftRepository(phone).saveDraft('id', PRIVATE_CONTENT)],
  [
    'a trashed private prayer',
    async (phone) => {
      await savePrivatePrayer(phone);
      await createPrayerTrashRepository(phone).trashPrayer('id');
    },
  ],
])('%s requires authentication, also while private prayers are unlocked', async (_title, protectJournal) => {
  const phone = await createTestPhone();
  phone.setPrivateUnlocked(true);
  await protectJournal(phone);
  phone.authenticator.result = 'failed';
  await expect(phone.eraseJournal()).rejects.toMatchObject({ reason: 'authenticationFailed' });
});

describe.each<[string, PhoneOperation]>([
  ['saveBackup', (phone) => phone.saveBackup(BACKUP_PASSWORD, ignoreProgress)],
  ['shareBackup', (phone) => phone.shareBackup(BACKUP_PASSWORD, ignoreProgress)],
  ['restoreBackup', (phone) => phone.restoreBackup(EMPTY_BACKUP, ignoreProgress)],
  ['eraseJournal', (phone) => phone.eraseJournal()],
])('%s', (_title, runOperation) => {
  test('writes and changes nothing when the prompt is cancelled', async () => {
    const phone = await createTestPhone();
    await savePrivatePrayer(phone);
    const expectedDump = await dumpJournal(phone.database);
    phone.authenticator.result = 'cancelled';
    expect(await runOperation(phone)).toBeFalsy();
    expect([...phone.fileService.savedFiles, ...phone.fileService.sharedFiles]).toEqual([]);
    expect(await dumpJournal(phone.database)).toEqual(expectedDump);
  });

  test('rejects on a protected journal without a passcode', async () => {
    const phone = await createTestPhone();
    await savePrivatePrayer(phone);
    phone.authenticator.method = 'none';
    await expect(runOperation(phone)).rejects.toMatchObject({ reason: 'noPasscode' });
  });

  test('needs no passcode on an unprotected journal', async () => {
    const phone = await createTestPhone();
    phone.authenticator.method = 'none';
    expect(await runOperation(phone)).toBeTruthy();
  });
});

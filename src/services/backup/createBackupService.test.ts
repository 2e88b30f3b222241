import { BACKUP_PASSWORD } from '../../../test/backup/backupPassword';
import { createTestPhone, ignoreProgress } from '../../../test/backup/createTestPhone';
import { seedEveryTable } from '../../../test/backup/seedEveryTable';

test('records the date once the saved file reads back unchanged', async () => {
  const phone = await createTestPhone();
  const backup = await phone.saveBackup(BACKUP_PASSWORD, ignoreProgress);
  expect(backup?.fileName).toBe('Sheaf-2027-01-11-090000.sheaf');
  expect(await phone.statusRepository.getLastBackupTime()).toBe(phone.clock.getNow().toISOString());
});

test('records no date when the saved file reads back truncated', async () => {
  const phone = await createTestPhone();
  phone.fileService.saveOutcome = 'truncated';
  await expect(phone.saveBackup(BACKUP_PASSWORD, ignoreProgress)).rejects.toMatchObject({
    reason: 'readBackMismatch',
  });
  expect(await phone.statusRepository.getLastBackupTime()).toBeNull();
});

test('records no date when the directory picker is cancelled', async () => {
  const phone = await createTestPhone();
  phone.fileService.saveOutcome = 'cancelled';
  expect(await phone.saveBackup(BACKUP_PASSWORD, ignoreProgress)).toBeNull();
  expect(await phone.statusRepository.getLastBackupTime()).toBeNull();
});

test('records no date for a shared file', async () => {
  const phone = await createTestPhone();
  await phone.shareBackup(BACKUP_PASSWORD, ignoreProgress);
  expect(phone.fileService.sharedFiles).toHaveLength(1);
  expect(await phone.statusRepository.getLastBackupTime()).toBeNull();
});

test('rejects a password of 7 characters', async () => {
  const phone = await createTestPhone();
  await expect(phone.saveBackup('1234567', ignoreProgress)).rejects.toThrow('at least 8 characters');
});

test('reports progress that rises to 1', async () => {
  const phone = await createTestPhone();
  await seedEveryTable(phone);
  const fractions: number[] = [];
  await phone.saveBackup(BACKUP_PASSWORD, (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

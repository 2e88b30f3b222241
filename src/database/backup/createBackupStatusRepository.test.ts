import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { seedPrayer } from '../../../test/seedPrayer';
import { createBackupStatusRepository, type BackupStatusRepository } from './createBackupStatusRepository';

let context: TestContext;
let repository: BackupStatusRepository;

beforeEach(async () => {
  context = await createTestContext();
  repository = createBackupStatusRepository(context);
});

async function saveNoteAt(time: string, id?: string): Promise<string> {
  context.clock.setTime(time);
  return saveTestNote(context, { id, title: time });
}

function isReminderDueAt(time: string): Promise<boolean> {
  context.clock.setTime(time);
  return repository.isReminderDue();
}

test('is never due for an empty journal', async () => {
  expect(await isReminderDueAt('2030-01-01T09:00')).toBe(false);
});

test('becomes due 30 days after the first unsaved change', async () => {
  await saveNoteAt('2027-01-01T09:00');
  expect(await isReminderDueAt('2027-01-31T08:59')).toBe(false);
  expect(await isReminderDueAt('2027-01-31T09:00')).toBe(true);
});

test('is not due when nothing changed after the last backup', async () => {
  await saveNoteAt('2027-01-01T09:00');
  await repository.recordBackup(context.clock.getNow().toISOString());
  expect(await isReminderDueAt('2028-01-01T09:00')).toBe(false);
});

test('counts from an edit made after the last backup', async () => {
  const noteId = await saveNoteAt('2027-01-01T09:00');
  await repository.recordBackup(context.clock.getNow().toISOString());
  await saveNoteAt('2027-06-01T09:00', noteId);
  expect(await isReminderDueAt('2027-06-30T09:00')).toBe(false);
  expect(await isReminderDueAt('2027-07-01T09:00')).toBe(true);
});

test('stays dismissed until a later change is 30 days old', async () => {
  await saveNoteAt('2027-01-01T09:00');
  context.clock.setTime('2027-02-01T09:00');
  await repository.dismissReminder();
  expect(await isReminderDueAt('2027-05-01T09:00')).toBe(false);
  await saveNoteAt('2027-06-01T09:00');
  expect(await isReminderDueAt('2027-07-01T09:00')).toBe(true);
});

test('counts a private prayer only while unlocked', async () => {
  await seedPrayer(context, { isPrivate: true });
  expect(await isReminderDueAt('2028-01-01T09:00')).toBe(false);
  context.setPrivateUnlocked(true);
  expect(await isReminderDueAt('2028-01-01T09:00')).toBe(true);
});

import { createPrayerFixture, type PrayerFixture } from '../../../test/createPrayerFixture';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';
import { buildReminder } from '../../../test/factories/buildReminder';

type Operation = [name: string, run: (fixture: PrayerFixture) => Promise<unknown>];

const SECRET_CONTENT = buildPrayerContent({ title: 'Secret', themes: ['Shame'], isPrivate: true });
const SECRET_REMINDER = buildReminder({ target: { type: 'prayer', id: 'active' } });
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

/** One private prayer in each state, unlocked. */
async function createPrivateFixture(): Promise<PrayerFixture> {
  const fixture = await createPrayerFixture();
  fixture.context.setPrivateUnlocked(true);
  for (const id of ['active', 'answered', 'archived', 'trashed']) await fixture.addPrayer(id, SECRET_CONTENT);
  await fixture.logs.setPrayed('active', '2027-01-11', true);
  await fixture.reminders.saveReminder(SECRET_REMINDER);
  await fixture.prayers.recordAnswer('answered', { text: 'Secret', date: '2027-01-11' });
  await fixture.prayers.archivePrayer('archived');
  await fixture.trash.trashPrayer('trashed');
  await fixture.drafts.saveDraft('draft', SECRET_CONTENT);
  await fixture.drafts.saveAnswerDraft('active', { text: 'Secret', date: '2027-01-11' });
  return fixture;
}

test.each<Operation>([
  ['the active list', ({ prayers }) => prayers.listPrayers('active')],
  ['the answered list', ({ prayers }) => prayers.listPrayers('answered')],
  ['the archived list', ({ prayers }) => prayers.listPrayers('archived')],
  ['the private list', ({ prayers }) => prayers.listPrayers('private')],
  ['the archive link', ({ prayers }) => prayers.hasArchivedPrayers()],
  ['the pray-through queue', ({ prayers }) => prayers.listPrayerQueue()],
  ['the theme suggestion list', ({ prayers }) => prayers.listThemeSuggestions()],
  ['the calendar', ({ logs }) => logs.listPrayedDays('active', JANUARY)],
  ['the draft list', ({ drafts }) => drafts.listDrafts()],
  ['the answer draft', ({ drafts }) => drafts.findAnswerDraft('active')],
  ['the trash', ({ trash }) => trash.listTrashedPrayers()],
  ['the reminder list', ({ reminders }) => reminders.listReminders()],
])('while locked, %s is that of an empty journal', async (_name, read) => {
  const emptyResult = await read(await createPrayerFixture());
  const fixture = await createPrivateFixture();
  expect(await read(fixture)).not.toEqual(emptyResult);
  fixture.context.setPrivateUnlocked(false);
  expect(await read(fixture)).toEqual(emptyResult);
});

test('while locked, a lookup by id returns no content', async () => {
  const { context, prayers } = await createPrivateFixture();
  context.setPrivateUnlocked(false);
  expect(await prayers.findPrayer('active')).toEqual({ status: 'locked' });
});

test.each<Operation>([
  ['making it non-private', ({ prayers }) => prayers.savePrayer('active', buildPrayerContent())],
  ['answering it', ({ prayers }) => prayers.recordAnswer('active', { text: '', date: '2027-01-11' })],
  ['archiving it', ({ prayers }) => prayers.archivePrayer('active')],
  ['reopening it', ({ prayers }) => prayers.reopenPrayer('answered')],
  ['logging a day', ({ logs }) => logs.setPrayed('active', '2027-01-10', true)],
  ['adding a reminder', ({ reminders }) => reminders.saveReminder({ ...SECRET_REMINDER, id: 'second' })],
  ['discarding its draft', ({ drafts }) => drafts.discardDraft('draft')],
  ['trashing it', ({ trash }) => trash.trashPrayer('active')],
  ['restoring it', ({ trash }) => trash.restorePrayer('trashed')],
  ['deleting it', ({ trash }) => trash.deletePrayer('trashed')],
])('while a private prayer is locked, %s is rejected', async (_name, write) => {
  const fixture = await createPrivateFixture();
  fixture.context.setPrivateUnlocked(false);
  await expect(write(fixture)).rejects.toThrow('private prayers are locked');
});

import { createPrayerFixture } from '../../../test/createPrayerFixture';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';

const PUBLIC_CONTENT = buildPrayerContent();
const PRIVATE_CONTENT = buildPrayerContent({ isPrivate: true });

test('lists the draft of a prayer that was never saved', async () => {
  const { drafts } = await createPrayerFixture();
  await drafts.saveDraft('first', PUBLIC_CONTENT);
  expect(await drafts.listDrafts()).toEqual([{ prayerId: 'first', content: PUBLIC_CONTENT }]);
});

test('saving the prayer deletes its draft', async () => {
  const { drafts, addPrayer } = await createPrayerFixture();
  await drafts.saveDraft('first', PUBLIC_CONTENT);
  await addPrayer('first');
  expect(await drafts.findDraft('first')).toEqual({ status: 'missing' });
});

test('omits the draft of a trashed prayer', async () => {
  const { drafts, trash, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await drafts.saveDraft('first', PUBLIC_CONTENT);
  await trash.trashPrayer('first');
  expect(await drafts.listDrafts()).toEqual([]);
});

test('a private draft written while locked returns after the unlock', async () => {
  const { context, drafts } = await createPrayerFixture();
  await drafts.saveDraft('first', PRIVATE_CONTENT);
  expect(await drafts.findDraft('first')).toEqual({ status: 'locked' });
  context.setPrivateUnlocked(true);
  expect(await drafts.findDraft('first')).toEqual({ status: 'found', value: PRIVATE_CONTENT });
});

test('the draft of a private prayer stays hidden when its private flag is cleared', async () => {
  const { context, drafts, addPrayer } = await createPrayerFixture();
  await addPrayer('first', PRIVATE_CONTENT);
  context.setPrivateUnlocked(true);
  await drafts.saveDraft('first', PUBLIC_CONTENT);
  context.setPrivateUnlocked(false);
  expect(await drafts.listDrafts()).toEqual([]);
});

test('a private draft cannot become public while locked', async () => {
  const { drafts } = await createPrayerFixture();
  await drafts.saveDraft('first', PRIVATE_CONTENT);
  await drafts.saveDraft('first', PUBLIC_CONTENT);
  expect(await drafts.listDrafts()).toEqual([]);
});

test('saving a public prayer while locked cannot delete its private draft', async () => {
  const { drafts, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await drafts.saveDraft('first', PRIVATE_CONTENT);
  await expect(addPrayer('first')).rejects.toThrow('private prayers are locked');
});

test('clearing the title and body deletes the draft', async () => {
  const { drafts } = await createPrayerFixture();
  await drafts.saveDraft('first', PUBLIC_CONTENT);
  await drafts.saveDraft('first', { ...PUBLIC_CONTENT, title: '', body: ' ' });
  expect(await drafts.listDrafts()).toEqual([]);
});

test('recording an answer deletes its draft', async () => {
  const { prayers, drafts, addPrayer } = await createPrayerFixture();
  const answer = { text: 'Home again', date: '2027-01-11' };
  await addPrayer('first');
  await drafts.saveAnswerDraft('first', answer);
  expect(await drafts.findAnswerDraft('first')).toEqual(answer);
  await prayers.recordAnswer('first', answer);
  expect(await drafts.findAnswerDraft('first')).toBeNull();
});

test('making a prayer private makes its draft private', async () => {
  const { context, prayers, drafts, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await drafts.saveDraft('first', PUBLIC_CONTENT);
  await prayers.makePrayerPrivate('first');
  expect(await drafts.listDrafts()).toEqual([]);
  context.setPrivateUnlocked(true);
  expect(await drafts.listDrafts()).toEqual([{ prayerId: 'first', content: PRIVATE_CONTENT }]);
});

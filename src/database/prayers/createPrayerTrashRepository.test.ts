import { createPrayerFixture } from '../../../test/createPrayerFixture';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';

test('a trashed prayer appears only in the trash', async () => {
  const { prayers, trash, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await trash.trashPrayer('first');
  expect(await prayers.listPrayers('active')).toEqual([]);
  expect(await prayers.findPrayer('first')).toEqual({ status: 'missing' });
  expect(await trash.listTrashedPrayers()).toMatchObject([{ id: 'first', title: 'Mum’s recovery' }]);
});

test('restoring keeps the prayed days', async () => {
  const { prayers, logs, trash, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await logs.setPrayed('first', '2027-01-11', true);
  await trash.trashPrayer('first');
  await trash.restorePrayer('first');
  expect(await prayers.listPrayers('active')).toMatchObject([{ prayedDayCount: 1 }]);
});

test('permanent deletion removes the draft too', async () => {
  const { drafts, trash, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await drafts.saveDraft('first', buildPrayerContent());
  await trash.trashPrayer('first');
  await trash.deletePrayer('first');
  expect(await trash.listTrashedPrayers()).toEqual([]);
  expect(await drafts.findDraft('first')).toEqual({ status: 'missing' });
});

test('permanent deletion ignores a prayer that is not in the trash', async () => {
  const { prayers, trash, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await trash.deletePrayer('first');
  expect(await prayers.listPrayers('active')).toHaveLength(1);
});

test('purges only the prayers trashed before the cutoff', async () => {
  const { context, trash, addPrayer } = await createPrayerFixture();
  for (const prayerId of ['expired', 'retained']) {
    await addPrayer(prayerId);
    await trash.trashPrayer(prayerId);
  }
  await trash.purgePrayers(context.clock.getNow().toISOString());
  expect(await trash.listTrashedPrayers()).toMatchObject([{ id: 'retained' }]);
});

import { createPrayerFixture } from '../../../test/createPrayerFixture';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

test('logging a day twice counts it once', async () => {
  const { prayers, logs, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await logs.setPrayed('first', '2027-01-11', true);
  await logs.setPrayed('first', '2027-01-11', true);
  expect(await prayers.listPrayers('active')).toMatchObject([
    { prayedDayCount: 1, lastPrayedDate: '2027-01-11' },
  ]);
});

test('unmarking a day leaves the other days', async () => {
  const { logs, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  for (const day of ['2026-12-31', '2027-01-01', '2027-01-02']) await logs.setPrayed('first', day, true);
  await logs.setPrayed('first', '2027-01-02', false);
  expect(await logs.listPrayedDays('first', JANUARY)).toEqual(['2027-01-01']);
});

test('rejects a future day', async () => {
  const { logs, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await expect(logs.setPrayed('first', '2027-01-12', true)).rejects.toThrow('in the future');
});

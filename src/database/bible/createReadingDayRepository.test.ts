import { createTestContext } from '../../../test/createTestContext';
import { createReadingDayRepository } from './createReadingDayRepository';

test('sums the reading time of a chapter per local date', async () => {
  const context = await createTestContext();
  const repository = createReadingDayRepository(context);
  const chapterRef = { book: 43, chapter: 3 };
  context.clock.setTime('2027-01-11T23:59:00');
  await repository.addReadingTime(chapterRef, 30);
  await repository.addReadingTime(chapterRef, 30);
  context.clock.setTime('2027-01-12T00:00:00');
  await repository.addReadingTime(chapterRef, 30);

  expect(
    await context.database.getAll('SELECT day, duration_seconds FROM reading_days ORDER BY day'),
  ).toEqual([
    { day: '2027-01-11', duration_seconds: 60 },
    { day: '2027-01-12', duration_seconds: 30 },
  ]);
});

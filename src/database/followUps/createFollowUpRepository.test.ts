import { createPrayerFixture, type PrayerFixture } from '../../../test/createPrayerFixture';
import { buildNoteContent } from '../../../test/factories/buildNoteContent';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';
import { buildStudyOptions } from '../../../test/factories/buildStudyOptions';
import { switchTimeZone, TEST_TIME_ZONES } from '../../../test/switchTimeZone';
import { addCalendarDays, toCalendarDate } from '../../domain/dates/calendarDates';
import { createNoteRepository } from '../notes/createNoteRepository';
import { createNoteTrashRepository } from '../notes/createNoteTrashRepository';
import { createStudyRepository } from '../study/createStudyRepository';
import { createFollowUpRepository, type FollowUpRepository } from './createFollowUpRepository';

const PRAYER_KEY = { kind: 'prayer', id: 'prayer-1' } as const;

let fixture: PrayerFixture;
let followUps: FollowUpRepository;

beforeEach(async () => {
  fixture = await createPrayerFixture();
  followUps = createFollowUpRepository(fixture.context);
});

async function saveLesson(noteId: string, lessonText = 'Hope is learned.'): Promise<void> {
  const date = toCalendarDate(fixture.context.clock.getNow());
  await createNoteRepository(fixture.context).saveNote(noteId, buildNoteContent({ date, lessonText }));
}

/** Advances the clock by `dayCount` calendar days and returns the id of that day's item. */
async function getIdAfter(dayCount: number): Promise<string | null> {
  const { clock } = fixture.context;
  clock.setTime(`${addCalendarDays(toCalendarDate(clock.getNow()), dayCount)}T09:00:00`);
  return (await followUps.getDailyFollowUp())?.id ?? null;
}

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  switchTimeZone(timeZone);

  // Each week holds February 29 or a daylight saving change of one of the zones.
  it.each(['2027-03-10', '2027-03-24', '2027-04-01', '2027-08-30', '2027-11-03', '2028-02-25'])(
    'offers a prayer of %s from the first minute of the seventh day',
    async (date) => {
      const { clock } = fixture.context;
      clock.setTime(`${date}T23:59:00`);
      await fixture.addPrayer('prayer-1');
      clock.setTime(`${addCalendarDays(date, 6)}T23:59:00`);
      expect(await followUps.getDailyFollowUp()).toBeNull();
      clock.setTime(`${addCalendarDays(date, 7)}T00:00:00`);
      expect(await followUps.getDailyFollowUp()).toMatchObject({ id: 'prayer-1', date });
    },
  );
});

describe('eligibility', () => {
  it('offers the lesson of a note', async () => {
    await saveLesson('note-1');
    await getIdAfter(7);
    expect(await followUps.getDailyFollowUp()).toEqual({
      kind: 'note',
      id: 'note-1',
      text: 'Hope is learned.',
      date: '2027-01-11',
    });
  });

  it('offers a study reflection', async () => {
    const study = createStudyRepository(fixture.context);
    const { id } = await study.startSession(buildStudyOptions());
    await study.applyEvent(id, { type: 'finishReading' });
    await study.applyEvent(id, { type: 'saveReflection', text: 'Grace comes first.' });
    await study.applyEvent(id, { type: 'finishPrayer' });
    expect(await getIdAfter(7)).toBe(id);
  });

  it('skips a note without a lesson', async () => {
    await saveLesson('note-1', '');
    expect(await getIdAfter(7)).toBeNull();
  });

  it('skips a trashed note', async () => {
    await saveLesson('note-1');
    await createNoteTrashRepository(fixture.context).trashNote('note-1');
    expect(await getIdAfter(7)).toBeNull();
  });

  it('skips a lesson for 7 days after an edit', async () => {
    await saveLesson('note-1');
    await getIdAfter(5);
    await saveLesson('note-1');
    expect([await getIdAfter(6), await getIdAfter(1)]).toEqual([null, 'note-1']);
  });

  it('skips a prayer for 7 days after it is prayed', async () => {
    await fixture.addPrayer('prayer-1');
    await getIdAfter(5);
    await fixture.logs.setPrayed('prayer-1', '2027-01-16', true);
    expect([await getIdAfter(6), await getIdAfter(1)]).toEqual([null, 'prayer-1']);
  });

  it.each<[string, () => Promise<void>]>([
    ['answered', () => fixture.prayers.recordAnswer('prayer-1', { text: 'Home.', date: '2027-01-11' })],
    ['archived', () => fixture.prayers.archivePrayer('prayer-1')],
    ['trashed', () => fixture.trash.trashPrayer('prayer-1')],
  ])('skips a prayer that is %s', async (_status, changePrayer) => {
    await fixture.addPrayer('prayer-1');
    await changePrayer();
    expect(await getIdAfter(7)).toBeNull();
  });

  it('never chooses a private prayer, even while unlocked', async () => {
    fixture.context.setPrivateUnlocked(true);
    await fixture.addPrayer('prayer-1', { isPrivate: true });
    expect(await getIdAfter(7)).toBeNull();
  });
});

describe('rotation', () => {
  it('shows the least recently shown item first', async () => {
    for (const prayerId of ['a', 'b', 'c']) await fixture.addPrayer(prayerId);
    const shownIds = [await getIdAfter(7), await getIdAfter(1), await getIdAfter(1), await getIdAfter(1)];
    expect(shownIds).toEqual(['c', 'b', 'a', 'c']);
  });

  it('alternates lessons and prayers that were never shown', async () => {
    await fixture.addPrayer('prayer-1');
    await getIdAfter(1);
    await saveLesson('note-1');
    await getIdAfter(1);
    await saveLesson('note-2');
    expect([await getIdAfter(7), await getIdAfter(1), await getIdAfter(1)]).toEqual([
      'note-2',
      'prayer-1',
      'note-1',
    ]);
  });
});

describe('after an item is chosen', () => {
  beforeEach(async () => {
    await fixture.addPrayer('prayer-2');
    await fixture.addPrayer('prayer-1');
    await getIdAfter(7);
  });

  async function countDaysUntilShown(): Promise<number | null> {
    for (let dayCount = 1; dayCount <= 30; dayCount += 1) {
      if ((await getIdAfter(1)) === PRAYER_KEY.id) return dayCount;
    }
    return null;
  }

  it('keeps the choice for the rest of the day, also once it is opened', async () => {
    await followUps.recordOpened(PRAYER_KEY);
    expect(await getIdAfter(0)).toBe('prayer-1');
  });

  it('skips an opened item for 7 days', async () => {
    await followUps.recordOpened(PRAYER_KEY);
    expect(await countDaysUntilShown()).toBe(7);
  });

  it('skips a snoozed item for 14 days', async () => {
    await followUps.setDismissal(PRAYER_KEY, 'snoozed');
    expect(await countDaysUntilShown()).toBe(14);
  });

  it('never shows a muted item again', async () => {
    await followUps.setDismissal(PRAYER_KEY, 'muted');
    expect(await countDaysUntilShown()).toBeNull();
  });

  it.each(['snoozed', 'muted'] as const)(
    'shows no second item on the day that it is %s',
    async (dismissal) => {
      await followUps.setDismissal(PRAYER_KEY, dismissal);
      expect(await getIdAfter(0)).toBeNull();
    },
  );

  it('shows the item again when its dismissal is undone', async () => {
    await followUps.setDismissal(PRAYER_KEY, 'muted');
    await followUps.setDismissal(PRAYER_KEY, null);
    expect(await getIdAfter(0)).toBe('prayer-1');
  });

  it('shows no second item on the day that it is deleted', async () => {
    await fixture.trash.trashPrayer('prayer-1');
    await fixture.trash.deletePrayer('prayer-1');
    expect(await getIdAfter(0)).toBeNull();
  });

  it('hides the prayer from the moment that it becomes private', async () => {
    fixture.context.setPrivateUnlocked(true);
    await fixture.prayers.savePrayer('prayer-1', buildPrayerContent({ isPrivate: true }));
    expect([await getIdAfter(0), await countDaysUntilShown()]).toEqual([null, null]);
  });
});

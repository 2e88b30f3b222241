import { createJourneyFixture, type JourneyFixture } from '../../../test/createJourneyFixture';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { switchTimeZone, TEST_TIME_ZONES } from '../../../test/switchTimeZone';
import type { StudyEvent } from '../../domain/study/studyStateMachine';
import type { Journey } from '../../models/Journey';
import { createNoteTrashRepository } from '../notes/createNoteTrashRepository';
import { createPlanRepository } from '../plans/createPlanRepository';
import {
  createJourneyRepository,
  JOURNEY_PAGE_SIZE,
  type JourneyRepository,
} from './createJourneyRepository';

const CURRENT_DATE = '2027-01-13';
const REFLECTION_EVENTS: StudyEvent[] = [
  { type: 'finishReading' },
  { type: 'saveReflection', text: 'Hope is learned.' },
];

let fixture: JourneyFixture;
let repository: JourneyRepository;

beforeEach(async () => {
  fixture = await createJourneyFixture();
  repository = createJourneyRepository(fixture.context);
});

function getJourney(): Promise<Journey> {
  return repository.getJourney(CURRENT_DATE);
}

async function listMarkedDates(mark: 'hasRead' | 'hasPrayed'): Promise<string[]> {
  return (await getJourney()).week.filter((day) => day[mark]).map((day) => day.date);
}

describe('the week', () => {
  it('runs from Sunday to Saturday', async () => {
    const dates = (await getJourney()).week.map((day) => day.date);

    expect([dates.length, dates[0], dates[6]]).toEqual([7, '2027-01-10', '2027-01-16']);
  });

  it('marks a day with time in a chapter as read, in this week only', async () => {
    await fixture.readChapters('2027-01-09', 'John 1');
    await fixture.readChapters('2027-01-10', 'John 2');

    expect(await listMarkedDates('hasRead')).toEqual(['2027-01-10']);
  });

  it('marks a day with a study session as read, unless it was abandoned without a reflection', async () => {
    await fixture.runStudySession('2027-01-10', [{ type: 'abandon' }]);
    await fixture.runStudySession('2027-01-11', [...REFLECTION_EVENTS, { type: 'abandon' }]);

    expect(await listMarkedDates('hasRead')).toEqual(['2027-01-11']);
  });

  describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
    switchTimeZone(timeZone);

    it('marks the local dates on which plan days were read', async () => {
      const plans = createPlanRepository(fixture.context);
      await plans.setStartDate('starter', '2027-01-01');
      const readTimes = ['2027-01-09T23:59', '2027-01-10T00:00', '2027-01-12T23:59'];
      for (const [dayIndex, readTime] of readTimes.entries()) {
        fixture.context.clock.setTime(readTime);
        await plans.setDayRead('starter', dayIndex, true);
      }

      expect(await listMarkedDates('hasRead')).toEqual(['2027-01-10', '2027-01-12']);
    });
  });

  it('marks logged prayers and the prayer time of a study session as prayed', async () => {
    await fixture.addPrayer('prayer-1');
    await fixture.logs.setPrayed('prayer-1', '2027-01-10', true);
    await fixture.runStudySession('2027-01-12', [...REFLECTION_EVENTS, { type: 'finishPrayer' }]);

    expect(await listMarkedDates('hasPrayed')).toEqual(['2027-01-10', '2027-01-12']);
  });
});

describe('themes', () => {
  it('counts notes and prayers together, ignoring case, most used first', async () => {
    await saveTestNote(fixture.context, { themes: ['Grace', 'Hope'] });
    await fixture.addPrayer('prayer-1', { themes: ['hope'] });

    expect((await getJourney()).themes).toEqual([
      { label: 'Hope', count: 2 },
      { label: 'Grace', count: 1 },
    ]);
  });
});

describe('lessons', () => {
  it('has the three newest of notes and reflections, and the total', async () => {
    for (const date of ['2027-01-03', '2027-01-10', '2026-12-27']) {
      await saveTestNote(fixture.context, { date, lessonText: `Lesson of ${date}` });
    }
    await saveTestNote(fixture.context, { date: '2027-01-11', title: 'Without a lesson' });
    await fixture.runStudySession('2027-01-05', REFLECTION_EVENTS);

    expect(await getJourney()).toMatchObject({
      lessons: [{ text: 'Lesson of 2027-01-10' }, { kind: 'reflection' }, { text: 'Lesson of 2027-01-03' }],
      lessonCount: 4,
    });
  });

  it('pages through lessons that share a date and time without a gap or repeat', async () => {
    const noteIds: string[] = [];
    for (let index = 0; index <= JOURNEY_PAGE_SIZE; index++) {
      noteIds.push(await saveTestNote(fixture.context, { lessonText: `Lesson ${index}` }));
    }
    const firstPage = await repository.listLessons();
    const secondPage = await repository.listLessons(firstPage.at(-1));

    expect([...firstPage, ...secondPage].map((lesson) => lesson.id).sort()).toEqual(noteIds.sort());
  });
});

describe('answered prayers', () => {
  it('lists the most recently answered first, and continues after a given one', async () => {
    fixture.context.clock.setTime('2027-01-01T09:00');
    for (const prayerId of ['later', 'earlier', 'unanswered']) await fixture.addPrayer(prayerId);
    fixture.context.clock.setTime('2027-01-13T09:00');
    await fixture.prayers.recordAnswer('later', { text: '', date: '2027-01-12' });
    await fixture.prayers.recordAnswer('earlier', { text: '', date: '2027-01-02' });
    const prayers = await repository.listAnsweredPrayers();

    expect(prayers).toMatchObject([{ id: 'later' }, { id: 'earlier' }]);
    expect(await repository.listAnsweredPrayers(prayers[0])).toMatchObject([{ id: 'earlier' }]);
  });
});

describe('review years', () => {
  it('lists the earlier years that have activity', async () => {
    await saveTestNote(fixture.context, { date: '2023-05-07', title: 'Note' });
    await fixture.readChapters('2025-12-31', 'John 1');
    await fixture.readChapters('2027-01-01', 'John 2');

    expect((await getJourney()).reviewYears).toEqual([2025, 2023]);
  });
});

describe('excluded records', () => {
  it('is unchanged by a trashed note and a trashed prayer', async () => {
    const emptyJourney = await getJourney();
    const noteId = await saveTestNote(fixture.context, {
      date: '2026-03-01',
      themes: ['Grace'],
      lessonText: 'A lesson',
    });
    await fixture.addPrayer('prayer-1', { themes: ['Hope'] });
    await fixture.logs.setPrayed('prayer-1', '2027-01-11', true);
    await createNoteTrashRepository(fixture.context).trashNote(noteId);
    await fixture.trash.trashPrayer('prayer-1');

    expect(await getJourney()).toEqual(emptyJourney);
  });

  it.each(['2027-01-12', '2026-06-01'])('is unchanged by a locked private prayer of %s', async (date) => {
    const emptyJourney = await getJourney();
    await fixture.addAnsweredPrivatePrayer(date);

    expect(await getJourney()).toEqual(emptyJourney);
    expect(await repository.listAnsweredPrayers()).toEqual([]);
  });

  it('includes a private prayer while unlocked', async () => {
    await fixture.addAnsweredPrivatePrayer('2027-01-12');
    fixture.context.setPrivateUnlocked(true);

    expect(await getJourney()).toMatchObject({
      themes: [{ label: 'Reconciliation' }],
      answeredPrayerCount: 1,
    });
    expect(await listMarkedDates('hasPrayed')).toEqual(['2027-01-12']);
  });
});

import { openAssetDatabase } from '../../../test/createTestDatabase';
import { STARTER_PLAN_DAYS } from '../../data/plans/starterPlanDays';
import { createScriptureRepository } from '../../database/bible/createScriptureRepository';
import type { BundledPlanKind } from '../../models/Plan';
import { getNextChapter, isWholeChapter } from '../references/verseRefs';
import { BUNDLED_PLANS, getBundledSchedule } from './bundledPlans';

const scripture = createScriptureRepository(openAssetDatabase('scripture.db'));

function countWordsPerDay(kind: BundledPlanKind): Promise<number[]> {
  return Promise.all(
    getBundledSchedule(kind).map(async (refs) => {
      const verses = await scripture.getVerses('KJV', refs);
      return verses.flatMap((verse) => verse.text.split(' ')).length;
    }),
  );
}

const getMean = (values: number[]): number => values.reduce((sum, value) => sum + value) / values.length;

describe('yearly schedule', () => {
  const schedule = getBundledSchedule('yearly');

  it('has 365 days', () => {
    expect(schedule).toHaveLength(365);
  });

  it('covers all 1,189 chapters once, whole and in canonical order', () => {
    const refs = schedule.flat();
    expect(refs.filter(isWholeChapter)).toHaveLength(1189);
    expect(refs.map(getNextChapter)).toEqual([
      ...refs.slice(1).map(({ book, chapter }) => ({ book, chapter })),
      null,
    ]);
  });

  it('keeps every day within 35% of the mean word count', async () => {
    const wordCounts = await countWordsPerDay('yearly');
    const mean = getMean(wordCounts);
    expect(wordCounts.filter((count) => Math.abs(count - mean) > mean * 0.35)).toEqual([]);
  });
});

describe('starter schedule', () => {
  it('has 30 days whose passages all parse', () => {
    const refCounts = getBundledSchedule('starter').map((refs) => refs.length);
    expect(refCounts).toHaveLength(30);
    expect(refCounts).toEqual(STARTER_PLAN_DAYS.map((day) => day.passages.split(';').length));
  });

  it.each(['title', 'introduction'] as const)('gives each day its own %s', (field) => {
    expect(new Set(STARTER_PLAN_DAYS.map((day) => day[field])).size).toBe(30);
  });
});

it.each(['starter', 'yearly'] as const)('states the mean reading time of the %s plan', async (kind) => {
  expect(Math.round(getMean(await countWordsPerDay(kind)) / 180)).toBe(BUNDLED_PLANS[kind].minutesPerDay);
});

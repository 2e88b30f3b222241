import { createPlanFixture, type PlanFixture } from '../../../test/createPlanFixture';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { switchTimeZone, TEST_TIME_ZONES } from '../../../test/switchTimeZone';
import { getBundledSchedule } from '../../domain/plans/bundledPlans';
import { getResumeStartDate, getUnreadDays } from '../../domain/plans/planSchedule';

let fixture: PlanFixture;
let plans: PlanFixture['plans'];

beforeEach(async () => {
  fixture = await createPlanFixture();
  plans = fixture.plans;
});

const getDates = async (planId: string): Promise<string[]> =>
  (await fixture.getDays(planId)).map((day) => day.date);

const buildUtcDates = (startDate: string, dayCount: number): string[] =>
  Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.parse(startDate) + index * 86_400_000).toISOString().slice(0, 10),
  );

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  switchTimeZone(timeZone);

  it('assigns consecutive dates across daylight saving changes and February 29', async () => {
    await plans.setStartDate('yearly', '2027-06-01');
    expect(await getDates('yearly')).toEqual(buildUtcDates('2027-06-01', 365));
  });

  it('assigns consecutive dates after the start date moves', async () => {
    await plans.setStartDate('yearly', '2027-01-01');
    await plans.setStartDate('yearly', '2028-02-27');
    expect(await getDates('yearly')).toEqual(buildUtcDates('2028-02-27', 365));
  });
});

it('stores the bundled schedule when a plan starts', async () => {
  await plans.setStartDate('starter', '2027-01-11');
  expect((await fixture.getDays('starter')).map((day) => day.refs)).toEqual(getBundledSchedule('starter'));
});

it('keeps progress when the start date moves', async () => {
  await plans.setStartDate('starter', '2027-01-01');
  await plans.setDayRead('starter', 2, true);
  await plans.setStartDate('starter', '2027-02-01');
  expect(await plans.listPlans()).toMatchObject([{ startDate: '2027-02-01', dayCount: 30, readDayCount: 1 }]);
});

it('stores no plan when writing its days fails', async () => {
  await injectWriteFailure(fixture.context.database, 'plan_days');
  await expect(plans.setStartDate('yearly', '2027-01-11')).rejects.toThrow('disk is full');
  expect(await fixture.context.database.getAll('SELECT * FROM plans')).toEqual([]);
});

it('keeps the first readAt when a day is marked again', async () => {
  await plans.setStartDate('starter', '2027-01-11');
  await plans.setDayRead('starter', 0, true);
  const expectedReadAt = fixture.context.clock.getNow().toISOString();
  fixture.context.clock.advanceTime(60_000);
  await plans.setDayRead('starter', 0, true);
  expect((await plans.getReading({ planId: 'starter', dayIndex: 0 }))?.day.readAt).toBe(expectedReadAt);
});

it('lists the readings of every plan on a date', async () => {
  await plans.setStartDate('yearly', '2027-01-01');
  await plans.setStartDate('starter', '2027-01-12');
  await fixture.saveGroup('group-1', { 'Mark 1': false });
  const readings = await plans.listReadingsOn('2027-01-11');
  expect(readings.map(({ plan, day }) => [plan.id, day.index]).sort()).toEqual([
    ['group-1', 0],
    ['yearly', 10],
  ]);
});

it('lists the earliest unread day of each unfinished plan', async () => {
  await plans.setStartDate('starter', '2027-01-01');
  await plans.setDayRead('starter', 0, true);
  await plans.setDayRead('starter', 2, true);
  await fixture.saveGroup('group-1', { 'Mark 1': true });
  expect(await plans.listNextReadings('2027-01-03')).toMatchObject([
    { plan: { id: 'starter' }, day: { index: 1 } },
  ]);
});

it('lists the unread day of the given date ahead of the earliest unread day', async () => {
  await plans.setStartDate('starter', '2027-01-01');
  expect(await plans.listNextReadings('2027-01-03')).toMatchObject([
    { day: { index: 2 } },
    { day: { index: 0 } },
  ]);
});

it('deletes the reminders of a deleted plan', async () => {
  const { database } = fixture.context;
  await plans.setStartDate('starter', '2027-01-11');
  await database.run(
    `INSERT INTO reminders (id, target_type, target_id, time, weekdays) VALUES ('1', 'plan', 'starter', '07:00', '[1]')`,
  );
  await plans.deletePlan('starter');
  expect(await database.getAll('SELECT * FROM reminders')).toEqual([]);
});

describe('a plan that started three days ago', () => {
  beforeEach(() => plans.setStartDate('yearly', '2027-01-08'));

  it('has 4 unread days', async () => {
    expect(getUnreadDays(await fixture.getDays('yearly'), '2027-01-11')).toHaveLength(4);
  });

  it('has 3 unread days once the current day is read', async () => {
    await plans.setDayRead('yearly', 3, true);
    expect(getUnreadDays(await fixture.getDays('yearly'), '2027-01-11')).toHaveLength(3);
  });

  it('resumes with its earliest unread day on the current date', async () => {
    await plans.setDayRead('yearly', 0, true);
    expect(getResumeStartDate(await fixture.getDays('yearly'), '2027-01-11')).toBe('2027-01-10');
  });

  it('has no resume date when every earlier day is read', async () => {
    for (const dayIndex of [0, 1, 2]) await plans.setDayRead('yearly', dayIndex, true);
    expect(getResumeStartDate(await fixture.getDays('yearly'), '2027-01-11')).toBeNull();
  });
});

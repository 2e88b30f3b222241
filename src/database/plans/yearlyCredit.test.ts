import { createPlanFixture, type PlanFixture } from '../../../test/createPlanFixture';
import { formatReferences } from '../../domain/references/formatReferences';
import { deleteGroupPlan } from './groupPlanMirror';

const STARTER_GENESIS_1 = 1;
const STARTER_GENESIS_3 = 2;

let fixture: PlanFixture;
let plans: PlanFixture['plans'];

beforeEach(async () => {
  fixture = await createPlanFixture();
  plans = fixture.plans;
  await plans.setStartDate('yearly', '2027-01-11');
});

async function joinCountedGroup(groupId: string, readStates: Record<string, boolean>): Promise<void> {
  await fixture.saveGroup(groupId, readStates);
  await plans.setCountsToYearly(groupId, true);
}

const getReadYearlyDays = async (): Promise<string[]> =>
  (await fixture.getDays('yearly')).filter((day) => day.readAt).map((day) => formatReferences(day.refs));

it('gives no credit by default', async () => {
  await fixture.saveGroup('group-1', { 'Genesis 1-3': true });
  expect(await getReadYearlyDays()).toEqual([]);
});

it('credits earlier readings on opting in', async () => {
  await joinCountedGroup('group-1', { 'Genesis 1-4': true });
  expect(await getReadYearlyDays()).toEqual(['Genesis 1–3']);
});

it('credits earlier readings when the yearly plan starts', async () => {
  await plans.deletePlan('yearly');
  await joinCountedGroup('group-1', { 'Genesis 1-3': true });
  await plans.setStartDate('yearly', '2027-01-11');
  expect(await getReadYearlyDays()).toEqual(['Genesis 1–3']);
});

it('gives no credit while one verse is uncovered', async () => {
  await joinCountedGroup('group-1', { 'Genesis 1-2': true, 'Genesis 3:1-23': true });
  expect(await getReadYearlyDays()).toEqual([]);
});

it('combines partial chapters from several plans', async () => {
  await plans.setStartDate('starter', '2027-01-11');
  await plans.setCountsToYearly('starter', true);
  await joinCountedGroup('group-1', { 'Genesis 2:1-10': true, 'Genesis 2:11-25': true });
  await plans.setDayRead('starter', STARTER_GENESIS_1, true);
  await plans.setDayRead('starter', STARTER_GENESIS_3, true);
  expect(await getReadYearlyDays()).toEqual(['Genesis 1–3']);
});

it('withdraws only the credit of the unmarked reading', async () => {
  await joinCountedGroup('group-1', { 'Genesis 1-3': true, 'Genesis 4-7': true });
  await fixture.saveGroup('group-1', { 'Genesis 1-3': true, 'Genesis 4-7': false });
  expect(await getReadYearlyDays()).toEqual(['Genesis 1–3']);
});

it('keeps credit that another reading also gives', async () => {
  await joinCountedGroup('group-1', { 'Genesis 1-3': true });
  await joinCountedGroup('group-2', { 'Genesis 1-3': true });
  await fixture.saveGroup('group-1', { 'Genesis 1-3': false });
  expect(await getReadYearlyDays()).toEqual(['Genesis 1–3']);
});

it('never unmarks a day that the user marked', async () => {
  await plans.setDayRead('yearly', 0, true);
  await joinCountedGroup('group-1', { 'Genesis 1-3': true });
  await fixture.saveGroup('group-1', { 'Genesis 1-3': false });
  expect(await getReadYearlyDays()).toEqual(['Genesis 1–3']);
});

it('falls back to credit when the user unmarks a covered day', async () => {
  await plans.setDayRead('yearly', 0, true);
  await joinCountedGroup('group-1', { 'Genesis 1-3': true });
  await plans.setDayRead('yearly', 0, false);
  expect((await fixture.getDays('yearly'))[0]?.isCredited).toBe(true);
});

it('withdraws credit on opting out', async () => {
  await joinCountedGroup('group-1', { 'Genesis 1-3': true });
  await plans.setCountsToYearly('group-1', false);
  expect(await getReadYearlyDays()).toEqual([]);
});

it('keeps credited days read after the user leaves the group', async () => {
  await joinCountedGroup('group-1', { 'Genesis 1-3': true });
  await fixture.context.database.runTransaction((transaction) => deleteGroupPlan(transaction, 'group-1'));
  await plans.setDayRead('yearly', 100, true);
  expect(await fixture.getReadIndexes('yearly')).toEqual([0, 100]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { buildStudyOptions } from '../../../test/factories/buildStudyOptions';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pressControl } from '../../../test/pressControl';
import { renderScreen, setAppState } from '../../../test/renderScreen';
import { createPlanRepository } from '../../database/plans/createPlanRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';
import { createStudyRepository } from '../../database/study/createStudyRepository';
import type { StudyOptions } from '../../models/StudySession';

const MINUTE_MS = 60_000;

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
  services.appBlocker.enableBlocking();
});

async function renderSession(options: Partial<StudyOptions> = {}): Promise<RepositoryContext> {
  const seed = async (context: RepositoryContext): Promise<void> => {
    await createPlanRepository(context).setStartDate('starter', '2027-01-11');
    await createStudyRepository(context).startSession(
      buildStudyOptions({ shouldBlockApps: true, ...options }),
    );
  };
  const { context } = await renderScreen({ name: 'StudySession' }, { services, seed });
  await screen.findByRole('button', { name: 'Reflect now' });
  return context;
}

async function writeReflection(text: string): Promise<void> {
  await pressControl('Reflect now');
  fireEvent.changeText(await screen.findByLabelText('Your reflection'), text);
}

test('shows the passage with the remaining time', async () => {
  await renderSession();
  expect(await screen.findByText(/Therefore being justified by faith/)).toBeOnTheScreen();
  expect(screen.getByText('15 min left')).toBeOnTheScreen();
});

test('asks for the reflection when the limit passed in the background', async () => {
  await renderSession();
  await setAppState('background');
  services.clock.advanceTime(15 * MINUTE_MS);
  await setAppState('active');
  expect(await screen.findByLabelText('Your reflection')).toBeOnTheScreen();
});

test('refuses a blank reflection and keeps blocking', async () => {
  await renderSession();
  await writeReflection('  ');
  await pressControl('Save reflection');
  expect(await screen.findByText(/Write a few words first/)).toBeOnTheScreen();
  expect(services.appBlocker.blockedUntil).not.toBeNull();
});

test('starts the prayer timer and unblocks when the reflection is saved', async () => {
  await renderSession();
  await writeReflection('Hope');
  await pressControl('Save reflection');
  expect(await screen.findByLabelText('0:00 in prayer')).toBeOnTheScreen();
  expect(services.appBlocker.blockedUntil).toBeNull();
});

test('restores the draft after process termination', async () => {
  await renderSession();
  await writeReflection('Half a thought');
  await screen.findByText('Draft saved');
  await renderScreen({ name: 'StudySession' }, { services });
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('keeps the text and says so when the reflection cannot be saved', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await renderSession();
  await writeReflection('Hope');
  await screen.findByText('Draft saved');
  await injectWriteFailure(services.journalDatabase, 'study_sessions');
  await pressControl('Save reflection');
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hope')).toBeOnTheScreen();
});

test('marks the plan day read on Amen', async () => {
  const planDay = { planId: 'starter', dayIndex: 0 };
  const context = await renderSession({ planDay });
  await writeReflection('Hope');
  await pressControl('Save reflection');
  await pressControl('Amen');
  await screen.findByText('Go in peace');
  expect((await createPlanRepository(context).getReading(planDay))?.day.readAt).toEqual(expect.any(String));
});

test('offers to finish, and not to leave the timer running, on Close during prayer', async () => {
  await renderSession();
  await writeReflection('Hope');
  await pressControl('Save reflection');
  await screen.findByRole('button', { name: 'Amen' });
  await pressControl('Close');
  await screen.findByRole('button', { name: /^Finish study/ });
  expect(screen.queryByRole('button', { name: /^Come back later/ })).not.toBeOnTheScreen();
});

test('stays in prayer and says so when the plan day cannot be marked', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const context = await renderSession({ planDay: { planId: 'starter', dayIndex: 0 } });
  await writeReflection('Hope');
  await pressControl('Save reflection');
  await injectWriteFailure(services.journalDatabase, 'plan_days');
  await pressControl('Amen');
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect((await createStudyRepository(context).getActiveSession())?.state).toBe('praying');
});

test('offers a prayer on the passage', async () => {
  await renderSession();
  await writeReflection('Hope');
  await pressControl('Save reflection');
  await pressControl('Add a prayer on this passage');
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('unblocks and keeps the draft when abandoned', async () => {
  await renderSession();
  await writeReflection('Half a thought');
  await pressControl('Close');
  await pressControl(/^Abandon study/);
  await pressControl('Read your reflection');
  expect(await screen.findByText('Half a thought')).toBeOnTheScreen();
  expect(services.appBlocker.blockedUntil).toBeNull();
});

test('unblocks on a launch 12 hours later', async () => {
  await renderSession();
  services.clock.advanceTime(720 * MINUTE_MS);
  await renderScreen('Notes', { services });
  await waitFor(() => expect(services.appBlocker.blockedUntil).toBeNull());
});

test.each([
  ['denied', /doesn’t have permission to block apps/],
  ['unavailable', /can’t block apps/],
] as const)('runs with a notice when permission is %s', async (permission, expectedNotice) => {
  services.appBlocker.permission = permission;
  await renderSession();
  expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { createPlanRepository } from '../../database/plans/createPlanRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';

const YEARLY_DETAIL = { name: 'PlanDetail', params: { planId: 'yearly' } } as const;
const STARTER_DETAIL = { name: 'PlanDetail', params: { planId: 'starter' } } as const;
const STARTER_OPTIONS = { name: 'PlanOptions', params: { kind: 'starter' } } as const;

const findDayCheckbox = (dayNumber: number) =>
  screen.findByRole('checkbox', { name: `Day ${dayNumber} read` });

async function startPlans(context: RepositoryContext): Promise<void> {
  await createPlanRepository(context).setStartDate('yearly', '2027-01-08');
  await createPlanRepository(context).setStartDate('starter', '2027-01-08');
}

async function readStarterDaysFrom(context: RepositoryContext, firstDayIndex: number): Promise<void> {
  await startPlans(context);
  for (let dayIndex = firstDayIndex; dayIndex < 30; dayIndex += 1)
    await createPlanRepository(context).setDayRead('starter', dayIndex, true);
}

describe('plan page', () => {
  it('starts a plan on the current date', async () => {
    await renderScreen({ name: 'Plans' });
    await pressControl(/^First 30 days/);
    await pressControl('Start this plan');
    expect(await screen.findByText('0 of 30 days read')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Day 1 · Today, Luke 15/ })).toBeOnTheScreen();
  });

  it('lists 3 unread days once the current day of 4 is marked', async () => {
    await renderScreen(YEARLY_DETAIL, { seed: startPlans });
    await screen.findByRole('radio', { name: 'Still to read (4)', checked: true });
    fireEvent.press(await findDayCheckbox(4));
    await screen.findByRole('radio', { name: 'Still to read (3)' });
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('restores a marked day on Undo', async () => {
    await renderScreen(YEARLY_DETAIL, { seed: startPlans });
    fireEvent.press(await findDayCheckbox(1));
    await screen.findByText('1 of 365 days read');
    await pressControl('Undo');
    expect(await screen.findByText('0 of 365 days read')).toBeOnTheScreen();
  });

  it('reports a failed write and leaves the day unread', async () => {
    const { context } = await renderScreen(YEARLY_DETAIL, { seed: startPlans });
    await injectWriteFailure(context.database, 'plan_days');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    fireEvent.press(await findDayCheckbox(1));
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(await findDayCheckbox(1)).not.toBeChecked();
  });

  it('explains a credited day instead of unmarking it', async () => {
    await renderScreen(YEARLY_DETAIL, {
      async seed(context) {
        await createPlanRepository(context).setStartDate('yearly', '2027-01-11');
        await context.database.run('UPDATE plan_days SET read_at = ?, is_credited = 1 WHERE day_index = 0', [
          context.clock.getNow().toISOString(),
        ]);
      },
    });
    fireEvent.press(await findDayCheckbox(1));
    expect(await screen.findByText('This day counts because you read it in another plan.')).toBeOnTheScreen();
    expect(await findDayCheckbox(1)).toBeChecked();
  });

  it('congratulates on a finished plan', async () => {
    await renderScreen(STARTER_DETAIL, { seed: (context) => readStarterDaysFrom(context, 0) });
    expect(await screen.findByText('You’ve followed the whole story')).toBeOnTheScreen();
  });

  it('lists every day once the last unread one is marked', async () => {
    await renderScreen(STARTER_DETAIL, { seed: (context) => readStarterDaysFrom(context, 1) });
    fireEvent.press(await findDayCheckbox(1));
    expect(await findDayCheckbox(2)).toBeChecked();
  });
});

describe('reading a day', () => {
  it('marks the day at the end of its last passage', async () => {
    await renderScreen(STARTER_DETAIL, { seed: startPlans });
    await pressControl('Read now');
    await pressControl('Continue to Genesis 15:1–6');
    await pressControl('Mark as read');
    expect(await screen.findByText('1 of 30 days read')).toBeOnTheScreen();
  });

  it('unmarks a day that is read', async () => {
    await renderScreen(
      { name: 'PlanReading', params: { planId: 'starter', dayIndex: 0 } },
      {
        async seed(context) {
          await startPlans(context);
          await createPlanRepository(context).setDayRead('starter', 0, true);
        },
      },
    );
    await pressControl('Mark as unread');
    expect(await screen.findByRole('button', { name: 'Mark as read' })).toBeOnTheScreen();
  });

  it('offers no unmarking for a day that another plan credited', async () => {
    const starterLukeIndexes = [21, 22];
    await renderScreen(
      { name: 'PlanReading', params: { planId: 'yearly', dayIndex: 311 } },
      {
        async seed(context) {
          const plans = createPlanRepository(context);
          await startPlans(context);
          await plans.setCountsToYearly('starter', true);
          for (const dayIndex of starterLukeIndexes) await plans.setDayRead('starter', dayIndex, true);
        },
      },
    );
    await pressControl('Continue to Luke 24');
    expect(await screen.findByText('You read this in another plan.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark as unread' })).toBeNull();
  });

  it('explains that a deleted plan has ended', async () => {
    await renderScreen({ name: 'PlanReading', params: { planId: 'starter', dayIndex: 0 } });
    expect(await screen.findByText('This plan has ended')).toBeOnTheScreen();
  });
});

describe('plan options', () => {
  it('moves the start date to resume at the first unread day', async () => {
    await renderScreen(STARTER_OPTIONS, { seed: startPlans });
    await pressControl('Pick up where I left off, Makes today day 1');
    expect(await screen.findByRole('button', { name: 'Start date, Today' })).toBeOnTheScreen();
  });

  it('schedules a reminder that opens the plan', async () => {
    const { services } = await renderScreen(STARTER_OPTIONS, { seed: startPlans });
    await pressControl(/^Add a reminder/);
    await pressControl(/^Save/);
    await waitFor(() =>
      expect(services.notificationScheduler.scheduled).toMatchObject([{ url: 'sheaf://plan/starter' }]),
    );
  });

  it('opts in to counting toward the year', async () => {
    const { context } = await renderScreen(STARTER_OPTIONS, { seed: startPlans });
    fireEvent(await screen.findByLabelText('Count toward Bible in a year'), 'valueChange', true);
    await waitFor(async () =>
      expect((await createPlanRepository(context).getPlan('starter'))?.countsToYearly).toBe(true),
    );
  });

  it('ends a plan after confirmation', async () => {
    await renderScreen(YEARLY_DETAIL, { seed: startPlans });
    await pressControl('Plan options');
    await pressControl('End this plan');
    await pressControl('End plan');
    expect(await screen.findByRole('button', { name: 'Start this plan' })).toBeOnTheScreen();
  });
});

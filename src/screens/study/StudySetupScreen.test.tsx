import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { createTestServices } from '../../../test/createTestServices';
import { buildStudyOptions } from '../../../test/factories/buildStudyOptions';
import { saveTestReflection } from '../../../test/factories/saveTestReflection';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { createPlanRepository } from '../../database/plans/createPlanRepository';
import { createStudyRepository } from '../../database/study/createStudyRepository';

describe('setup', () => {
  test('starts a session with the chosen duration and the requested passage', async () => {
    const { passages } = buildStudyOptions();
    const { context } = await renderScreen({ name: 'StudySetup', params: { passages } });
    await pressControl('No limit', 'radio');
    await pressControl('Begin');
    await screen.findByText('0 min');
    expect(await createStudyRepository(context).getActiveSession()).toMatchObject({
      minutes: null,
      passages,
    });
  });

  test('selects the next plan day by default', async () => {
    const { context } = await renderScreen(
      { name: 'StudySetup' },
      { seed: (seedContext) => createPlanRepository(seedContext).setStartDate('starter', '2027-01-11') },
    );
    await pressControl('Begin');
    await screen.findByText('15 min left');
    const session = await createStudyRepository(context).getActiveSession();
    expect(session?.planDay).toEqual({ planId: 'starter', dayIndex: 0 });
  });

  test("selects the current date's plan day ahead of an earlier unread one", async () => {
    await renderScreen(
      { name: 'StudySetup' },
      { seed: (context) => createPlanRepository(context).setStartDate('starter', '2027-01-09') },
    );
    expect(await screen.findByRole('radio', { name: /Day 3$/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Day 1$/ })).not.toBeChecked();
  });

  test('offers to resume an active session instead of a second one', async () => {
    await renderScreen(
      { name: 'StudySetup' },
      { seed: (context) => createStudyRepository(context).startSession(buildStudyOptions()) },
    );
    await pressControl('Resume study');
    expect(await screen.findByText('15 min left')).toBeOnTheScreen();
  });
});

describe('apps to block', () => {
  test('stores the apps chosen from the list, after asking for permission', async () => {
    const { services } = await renderScreen({ name: 'BlockedApps' });
    await pressControl('Allow blocking');
    fireEvent(await screen.findByLabelText('Social'), 'valueChange', true);
    await screen.findByText('1 app chosen');
    expect(services.appBlocker.selectedAppIds).toEqual(['com.example.social']);
  });

  test('shows the count chosen in the system picker', async () => {
    const services = createTestServices();
    const { appBlocker } = services;
    function FakePicker({ onDismiss }: { onDismiss(): void }): null {
      useEffect(() => {
        appBlocker.enableBlocking();
        onDismiss();
      }, [onDismiss]);
      return null;
    }
    appBlocker.permission = 'granted';
    appBlocker.appPicker = { kind: 'system', Picker: FakePicker };
    await renderScreen({ name: 'BlockedApps' }, { services });
    await pressControl('Choose apps');
    expect(await screen.findByText('2 chosen')).toBeOnTheScreen();
  });

  test('explains a refused permission', async () => {
    const services = createTestServices();
    services.appBlocker.permissionResponse = 'denied';
    await renderScreen({ name: 'BlockedApps' }, { services });
    await pressControl('Allow blocking');
    expect(await screen.findByText(/Your studies run without blocking/)).toBeOnTheScreen();
  });
});

describe('a past reflection', () => {
  async function openReflection(): ReturnType<typeof renderScreen> {
    const result = await renderScreen(
      { name: 'ReflectionList' },
      { seed: (context) => saveTestReflection(context, 'First words') },
    );
    await pressControl(/Romans 5:1–11/);
    return result;
  }

  test('can be edited', async () => {
    const { context } = await openReflection();
    await pressControl('Edit reflection');
    fireEvent.changeText(await screen.findByLabelText('Your reflection'), 'Second words');
    await pressControl('Done');
    await waitFor(() => expect(screen.queryByLabelText('Your reflection')).toBeNull());
    expect((await createStudyRepository(context).getLatestSession())?.reflection).toBe('Second words');
  });

  test('is deleted after a confirmation', async () => {
    await openReflection();
    await pressControl('Delete reflection');
    await pressControl('Delete');
    expect(await screen.findByText('Your reflections gather here')).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';

import { setUpGroupScreens } from '../../test/groupApi/setUpGroupScreens';
import { pressControl } from '../../test/pressControl';
import { setAppState } from '../../test/renderScreen';
import { APP_LOCK_TIMEOUT_MS } from '../domain/lock/lockRules';
import { getGroupService } from '../services/groups/getGroupService';
import { updateSettings } from '../stores/settingsStore';

const fixture = setUpGroupScreens('creator');

let pollCount: number;
let pollDurationMs: number;

async function countPollsDuring(durationMs: number): Promise<number> {
  const initialCount = pollCount;
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  return pollCount - initialCount;
}

beforeEach(async () => {
  pollCount = 0;
  pollDurationMs = 0;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  // Real requests don't follow the fake clock.
  getGroupService(fixture.services).pollGroup = async () => {
    pollCount += 1;
    if (pollDurationMs > 0) await new Promise((resolve) => setTimeout(resolve, pollDurationMs));
    return true;
  };
  await fixture.renderGroupScreen('GroupDay');
  await screen.findByText('No posts yet');
});

afterEach(() => jest.useRealTimers());

test('polls every 3 s while a group screen is open', async () => {
  expect(await countPollsDuring(30_000)).toBe(10);
});

test('starts no poll while the previous one is in flight', async () => {
  pollDurationMs = 60_000;
  expect(await countPollsDuring(30_000)).toBe(1);
});

test('stops in the background, and polls at once on return', async () => {
  await setAppState('background');
  expect(await countPollsDuring(30_000)).toBe(0);
  const backgroundCount = pollCount;
  await setAppState('active');
  expect(pollCount).toBe(backgroundCount + 1);
});

test('stops while another screen covers the group', async () => {
  await pressControl('Open Mark 1');
  expect(await countPollsDuring(30_000)).toBe(0);
});

test('stops while the app lock covers the group', async () => {
  await act(() => updateSettings({ appLock: true }));
  fixture.services.authenticator.result = 'cancelled';
  await setAppState('background');
  fixture.services.clock.advanceTime(APP_LOCK_TIMEOUT_MS + 1);
  const backgroundCount = pollCount;
  await setAppState('active');
  await screen.findByText('Sheaf is locked');
  await countPollsDuring(30_000);
  expect(pollCount).toBe(backgroundCount);
});

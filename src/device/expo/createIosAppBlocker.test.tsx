import type { DeviceActivitySchedule } from 'react-native-device-activity';

import { SystemPromptTracker } from '../SystemPromptTracker';
import { createIosAppBlocker } from './createIosAppBlocker';

let mockState: { isAuthorized: boolean; isShieldActive: boolean; schedule: DeviceActivitySchedule | null };

function mockRequireAuthorization(): void {
  if (!mockState.isAuthorized) throw new Error('unauthorized');
}

jest.mock('react-native-device-activity', () => ({
  requestAuthorization: async () => mockRequireAuthorization(),
  startMonitoring: async (_name: string, schedule: DeviceActivitySchedule) => {
    mockRequireAuthorization();
    mockState.schedule = schedule;
  },
  stopMonitoring: () => (mockState.schedule = null),
  blockSelection: () => (mockState.isShieldActive = true),
  resetBlocks: () => (mockState.isShieldActive = false),
}));

const EXPIRY_TIME = new Date(2027, 11, 31, 21, 5);
const blocker = createIosAppBlocker(new SystemPromptTracker());

beforeEach(() => {
  mockState = { isAuthorized: true, isShieldActive: false, schedule: null };
});

test('blocks, with an interval that starts at the expiry time', async () => {
  await blocker.startBlocking(EXPIRY_TIME);
  expect(mockState).toMatchObject({
    isShieldActive: true,
    schedule: { intervalStart: { year: 2027, month: 12, day: 31, hour: 21, minute: 5 }, repeats: false },
  });
});

test('blocks nothing when the expiry cannot be scheduled', async () => {
  mockState.isAuthorized = false;
  await expect(blocker.startBlocking(EXPIRY_TIME)).rejects.toThrow('unauthorized');
  expect(mockState.isShieldActive).toBe(false);
});

test('removes the shield and the schedule', async () => {
  await blocker.startBlocking(EXPIRY_TIME);
  await blocker.stopBlocking();
  expect(mockState).toMatchObject({ isShieldActive: false, schedule: null });
});

test('reports a refused prompt as denied', async () => {
  mockState.isAuthorized = false;
  expect(await blocker.requestPermission()).toBe('denied');
});

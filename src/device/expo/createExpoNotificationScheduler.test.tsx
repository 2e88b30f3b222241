import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { FakeClock } from '../../../test/fakes/FakeClock';
import type { NotificationRequest, NotificationScheduler } from '../NotificationScheduler';
import { SystemPromptTracker } from '../SystemPromptTracker';
import { createExpoNotificationScheduler } from './createExpoNotificationScheduler';

const mockPendingRequests = new Map<string | undefined, Notifications.NotificationRequestInput>();
let mockLaunchResponse: object | null;

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' },
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  scheduleNotificationAsync: async (request: Notifications.NotificationRequestInput) =>
    mockPendingRequests.set(request.identifier, request),
  getAllScheduledNotificationsAsync: async () => [...mockPendingRequests.values()],
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  getLastNotificationResponse: () => mockLaunchResponse,
  clearLastNotificationResponse: () => (mockLaunchResponse = null),
}));

const SUNDAY_REQUEST: NotificationRequest = {
  id: 'reminder',
  title: 'Time to pray',
  body: 'A quiet moment',
  url: 'sheaf://prayers',
  trigger: { type: 'weekly', weekday: 0, hour: 7, minute: 0 },
};

let scheduler: NotificationScheduler;

beforeEach(() => {
  mockPendingRequests.clear();
  scheduler = createExpoNotificationScheduler(new SystemPromptTracker(), new FakeClock());
});

test('numbers Sunday as 1', async () => {
  await scheduler.schedule(SUNDAY_REQUEST);
  expect(mockPendingRequests.get('reminder')?.trigger).toMatchObject({ type: 'weekly', weekday: 1, hour: 7 });
});

test('schedules a dated notification at the local wall-clock time', async () => {
  await scheduler.schedule({
    ...SUNDAY_REQUEST,
    trigger: { type: 'date', date: '2027-03-14', hour: 7, minute: 30 },
  });
  expect(mockPendingRequests.get('reminder')?.trigger).toEqual(
    Platform.OS === 'ios'
      ? { type: 'calendar', year: 2027, month: 3, day: 14, hour: 7, minute: 30 }
      : { type: 'date', date: new Date(2027, 2, 14, 7, 30), channelId: 'reminders' },
  );
});

test('lists a request as it was scheduled', async () => {
  await scheduler.schedule(SUNDAY_REQUEST);
  expect(await scheduler.getScheduled()).toEqual([SUNDAY_REQUEST]);
});

test('reports the tap that launched the app to the first subscriber only', async () => {
  await scheduler.schedule(SUNDAY_REQUEST);
  mockLaunchResponse = { notification: { request: mockPendingRequests.get('reminder') } };
  const urls: string[] = [];
  scheduler.subscribeToTaps((url) => urls.push(url))();
  scheduler.subscribeToTaps((url) => urls.push(url))();
  expect(urls).toEqual(['sheaf://prayers']);
});

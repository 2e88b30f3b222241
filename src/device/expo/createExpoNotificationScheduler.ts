import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from '../Clock';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
} from '../NotificationScheduler';
import type { SystemPromptTracker } from '../SystemPromptTracker';
import { toExpoTrigger } from './toExpoTrigger';

const CHANNEL_ID = 'reminders';

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** The system reports triggers in a format per platform, so each notification carries its own request. */
function readRequest({ content }: Notifications.NotificationRequest): NotificationRequest {
  return JSON.parse(String(content.data?.requestJson));
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleRequest(request: NotificationRequest): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: request.id,
    content: {
      title: request.title,
      body: request.body,
      sound: true,
      data: { requestJson: JSON.stringify(request) },
    },
    trigger: toExpoTrigger(request.trigger, CHANNEL_ID),
  });
}

function subscribeToTaps(listener: (url: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(readRequest(response.notification.request).url);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoNotificationScheduler(
  promptTracker: SystemPromptTracker,
  clock: Clock,
): NotificationScheduler {
  let alarmTimezoneOffset: number | undefined;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel();
      const status = await promptTracker.trackPrompt(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
      return status.granted ? 'granted' : 'denied';
    },
    async getScheduled() {
      const requests = (await Notifications.getAllScheduledNotificationsAsync()).map(readRequest);
      // An Android alarm is an instant, and a force stop drops it: set each again after a launch or travel.
      const timezoneOffset = clock.getNow().getTimezoneOffset();
      if (Platform.OS === 'android' && timezoneOffset !== alarmTimezoneOffset) {
        for (const request of requests) await scheduleRequest(request);
        alarmTimezoneOffset = timezoneOffset;
      }
      return requests;
    },
    schedule: scheduleRequest,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}

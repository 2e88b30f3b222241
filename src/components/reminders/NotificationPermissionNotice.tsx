import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../hooks/useNotificationPermission';
import { reportError } from '../../services/reportError';
import { Notice } from '../Notice';

async function openSystemSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch (error) {
    reportError(error, 'Open your phone’s Settings, choose Sheaf, then Notifications.');
  }
}

/** Says how to turn notifications on. Renders nothing once they are allowed. */
export function NotificationPermissionNotice(): ReactElement | null {
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Notice
      tone="accent"
      icon="bell-off"
      title="Notifications are off"
      message={
        isDenied
          ? 'To get reminders, open your phone’s Settings, choose Sheaf, then turn on Notifications.'
          : 'Reminders can only reach you once Sheaf may send notifications.'
      }
      actions={[
        isDenied
          ? { label: 'Open Settings', onPress: () => void openSystemSettings() }
          : { label: 'Allow notifications', onPress: () => requestPermission.mutate() },
      ]}
    />
  );
}

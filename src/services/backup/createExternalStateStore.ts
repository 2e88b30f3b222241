import type { AppServices } from '../../device/AppServices';
import { settingsSchema } from '../../models/Settings';
import { dispatchLockEvent } from '../../stores/lockStore';
import { resetReaderState } from '../../stores/readerStore';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { getGroupService } from '../groups/getGroupService';
import type { ExternalStateStore } from './BackupDependencies';

export function createExternalStateStore(services: AppServices): ExternalStateStore {
  const { appBlocker, notificationScheduler } = services;
  const groupService = getGroupService(services);

  // The launch that follows schedules the restored reminders.
  async function clearNotifications(): Promise<void> {
    for (const { id } of await notificationScheduler.getScheduled()) await notificationScheduler.cancel(id);
    await notificationScheduler.dismissDelivered();
  }

  return {
    readState: async () => ({
      settings: useSettingsStore.getState(),
      groupUserId: await groupService.getUserId(),
    }),

    async replaceState(state) {
      const settings = settingsSchema.parse(state.settings);
      dispatchLockEvent({ type: 'privateLocked' });
      await clearNotifications();
      await appBlocker.stopBlocking();
      // The selection names this phone's apps, so it is not in a backup: only an erase clears it.
      if (!settings.hasCompletedOnboarding) await appBlocker.clearSelection();
      await groupService.resetGroups(state.groupUserId);
      await resetReaderState();
      await updateSettings(settings);
    },

    isAppLockEnabled: () => useSettingsStore.getState().appLock,
  };
}

import { useEffect, useState } from 'react';

import { createLexiconRepository } from '../database/lexicon/createLexiconRepository';
import { createReminderRepository } from '../database/reminders/createReminderRepository';
import type { AppServices } from '../device/AppServices';
import { createRepositoryContext } from '../services/createRepositoryContext';
import { createReminderService, type ReminderService } from '../services/reminders/createReminderService';
import { loadDailyWords } from '../services/reminders/loadDailyWords';
import { reportError } from '../services/reportError';
import { useSettingsStore } from '../stores/settingsStore';
import { useAppStateChange } from './useAppStateChange';
import { useNotificationPermission } from './useNotificationPermission';
import { useNotifiableReminders } from './useReminders';
import { useServices } from './useServices';

function createAppReminderService(services: AppServices): ReminderService {
  return createReminderService({
    repository: createReminderRepository(createRepositoryContext(services)),
    scheduler: services.notificationScheduler,
    clock: services.clock,
    isAppLockEnabled: () => useSettingsStore.getState().appLock,
    getWordsByDate: (dates) => loadDailyWords(createLexiconRepository(services.lexiconDatabase), dates),
  });
}

function startReconciliation(service: ReminderService): void {
  service
    .reconcileNotifications()
    .catch((error) =>
      reportError(error, 'Your reminders couldn’t be updated. Sheaf will try again next time you open it.'),
    );
}

/** Reconciles the system's notifications on launch, on foreground and whenever an input changes. Mount it once. */
export function useNotificationReconciliation(): void {
  const services = useServices();
  const [service] = useState(() => createAppReminderService(services));
  const { data: reminders } = useNotifiableReminders();
  const permission = useNotificationPermission();
  const isAppLockEnabled = useSettingsStore((settings) => settings.appLock);

  // The service reads these inputs itself; they are listed to rerun the effect.
  useEffect(() => startReconciliation(service), [service, reminders, permission, isAppLockEnabled]);

  useAppStateChange((appState) => {
    if (appState === 'active') startReconciliation(service);
  });
}
